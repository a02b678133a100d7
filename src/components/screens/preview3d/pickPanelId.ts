import type { RootState } from '@react-three/fiber';
import type { Point } from '../../../utils/geometry/buildPanelOutline';
import type { PanelView } from '../../../utils/panelMap/panelColors';
import type { SceneModel } from '../../../utils/scene/buildSceneModel';

export const PANEL_MESH_NAMES: Record<PanelView, string> = {
  current: 'current-panels',
  proposed: 'proposed-panels',
};

/** The nearest panel of `view` under `point`, which is in dp from the top left of the canvas. */
export function pickPanelId(
  { scene, camera, raycaster, pointer, size }: RootState,
  model: SceneModel,
  view: PanelView,
  point: Point,
): string | undefined {
  const mesh = scene.getObjectByName(PANEL_MESH_NAMES[view]);
  if (!mesh) return undefined;
  pointer.set((2 * point.x) / size.width - 1, 1 - (2 * point.y) / size.height);
  raycaster.setFromCamera(pointer, camera);
  const faceIndex = raycaster.intersectObject(mesh)[0]?.faceIndex;
  return typeof faceIndex === 'number' ? model.facePanelIds[faceIndex] : undefined;
}
