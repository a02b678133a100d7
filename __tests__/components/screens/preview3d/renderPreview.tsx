import type { RootState } from '@react-three/fiber';
import { create } from '@react-three/test-renderer';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Box3, type BufferAttribute, Color, type Mesh, SRGBColorSpace, Vector3 } from 'three';
import { CANVAS_SETTINGS } from '../../../../src/components/nativeViews/canvasSettings';
import type { CanvasProps } from '../../../../src/components/nativeViews/NativeViews';
import { PANEL_MESH_NAMES } from '../../../../src/components/screens/preview3d/pickPanelId';
import type { Point } from '../../../../src/utils/geometry/buildPanelOutline';
import type { Job } from '../../../../src/utils/model/job';
import type { PanelView } from '../../../../src/utils/panelMap/panelColors';
import { renderProject } from '../../../support/renderApp';
import { pressButton, settleUpdates } from '../../../support/userActions';

const CANVAS_SIZE = { width: 360, height: 540 };
const RECTANGLE_VERTEX_COUNT = 4;

function TestCanvas() {
  return <View testID="canvas" />;
}

/** Opens the 3D preview of `job` in the whole App. */
export async function renderPreview(job: Job, Canvas = TestCanvas) {
  await renderProject(job, { Canvas });
  await pressButton('3D preview');
  if (job.panels.length === 0) return;
  const sceneView = await screen.findByRole('img', { name: /^3D view/ });
  fireEvent(sceneView, 'layout', { nativeEvent: { layout: CANVAS_SIZE } });
  await settleUpdates();
}

function getColorName(color: Color) {
  const { h: hue, s: saturation } = color.getHSL({ h: 0, s: 0, l: 0 }, SRGBColorSpace);
  if (saturation < 0.3) return 'grey';
  return ['red', 'green', 'blue', 'red'][Math.round(hue * 3)];
}

/** The color and canvas position of each panel in `mesh`. Every panel must be a rectangle. */
function listDrawnPanels(mesh: Mesh) {
  const { color, position } = mesh.geometry.attributes as Record<string, BufferAttribute>;
  return Array.from({ length: position.count / RECTANGLE_VERTEX_COUNT }, (_, panelIndex) => {
    const startIndex = panelIndex * RECTANGLE_VERTEX_COUNT;
    const coordinates = position.array.slice(
      startIndex * 3,
      (startIndex + RECTANGLE_VERTEX_COUNT) * 3,
    );
    const { x, y } = mesh.localToWorld(
      new Box3().setFromArray(coordinates).getCenter(new Vector3()),
    );
    return {
      color: getColorName(new Color().fromBufferAttribute(color, startIndex)),
      center: { x: CANVAS_SIZE.width / 2 + x, y: CANVAS_SIZE.height / 2 - y },
    };
  });
}

/** Mounts the canvas's current children in fiber's test renderer and lists the visible panels. */
export async function readScene() {
  const { children, onCreated } = screen.UNSAFE_getByType(TestCanvas).props as CanvasProps;
  const renderer = await create(children, {
    ...CANVAS_SETTINGS,
    ...CANVAS_SIZE,
    frameloop: 'never',
    onCreated,
  });
  const scene = renderer.scene.instance as RootState['scene'];
  scene.updateMatrixWorld();

  function listVisiblePanels(view: PanelView) {
    const meshes: Mesh[] = [];
    scene.traverseVisible((object) => {
      if (object.name === PANEL_MESH_NAMES[view]) meshes.push(object as Mesh);
    });
    return meshes.flatMap(listDrawnPanels);
  }
  return { current: listVisiblePanels('current'), proposed: listVisiblePanels('proposed') };
}

export async function tapScene(point: Point) {
  act(() => fireGestureHandler(getByGestureTestId('scene-tap'), [point]));
  await settleUpdates();
}

export function dragScene(translationX: number) {
  const events = [{ translationX: 0 }, { translationX: 0 }, { translationX }, { translationX }];
  fireGestureHandler(getByGestureTestId('scene-orbit'), events);
}

export function pinchScene({ x: focalX, y: focalY }: Point, endScale: number) {
  const events = [1, endScale, endScale].map((scale) => ({ focalX, focalY, scale }));
  fireGestureHandler(getByGestureTestId('scene-pinch'), events);
}
