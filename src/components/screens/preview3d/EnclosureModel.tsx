import { useThree } from '@react-three/fiber';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import type { DoubleSide, Group } from 'three';
import { FRAME_COLOR } from '../../../utils/panelMap/panelColors';
import type { SceneModel } from '../../../utils/scene/buildSceneModel';
import { getModelTransform } from '../../../utils/scene/modelTransform';
import type { Size, Viewport } from '../../../utils/scene/viewports';
import { ClippingPlanes } from './ClippingPlanes';
import type { CameraStore } from './createCameraStore';
import { ModelGeometry } from './ModelGeometry';
import { PANEL_MESH_NAMES } from './pickPanelId';

type Props = {
  model: SceneModel;
  cameraStore: CameraStore;
  viewport: Viewport;
  canvasSize: Size;
  deckColor: string;
  isVisible: boolean;
};

/** three draws the back faces of a translucent material first, which sorts a convex enclosure. */
const DOUBLE_SIDE: typeof DoubleSide = 2;

export function EnclosureModel(props: Props): ReactElement {
  const { model, cameraStore, viewport, canvasSize } = props;
  const invalidate = useThree((state) => state.invalidate);
  const placementRef = useRef<Group>(null);
  const rotationRef = useRef<Group>(null);

  useLayoutEffect(() => {
    function applyCamera(): void {
      const camera = cameraStore.getCamera();
      const transform = getModelTransform(model.projectedSize, camera, viewport, canvasSize);
      rotationRef.current?.rotation.set(...transform.rotation);
      placementRef.current?.scale.set(...transform.scale);
      placementRef.current?.position.set(...transform.position);
      invalidate();
    }
    applyCamera();
    return cameraStore.subscribeToChanges(applyCamera);
  }, [model, cameraStore, viewport, canvasSize, invalidate]);

  const clippingPlanes = <ClippingPlanes viewport={viewport} canvasSize={canvasSize} />;
  return (
    <group ref={placementRef} visible={props.isVisible}>
      <group ref={rotationRef}>
        <mesh>
          <ModelGeometry geometry={model.deck} />
          <meshBasicMaterial color={props.deckColor}>{clippingPlanes}</meshBasicMaterial>
        </mesh>
        <mesh>
          <ModelGeometry geometry={model.frame} />
          <meshBasicMaterial color={FRAME_COLOR}>{clippingPlanes}</meshBasicMaterial>
        </mesh>
        <mesh name={PANEL_MESH_NAMES[viewport.view]}>
          <ModelGeometry geometry={model.panels} colors={model.panelColors[viewport.view]} />
          <meshBasicMaterial vertexColors transparent side={DOUBLE_SIDE}>
            {clippingPlanes}
          </meshBasicMaterial>
        </mesh>
      </group>
    </group>
  );
}
