import fc from 'fast-check';
import { Box3, Euler, Vector3 } from 'three';
import { CANVAS_SETTINGS } from '../../../src/components/nativeViews/canvasSettings';
import { buildSceneModel, type SceneModel } from '../../../src/utils/scene/buildSceneModel';
import { getModelTransform } from '../../../src/utils/scene/modelTransform';
import { DEFAULT_CAMERA, type OrbitCamera } from '../../../src/utils/scene/orbitCamera';
import { assertProperty } from '../../support/assertProperty';
import { enclosureArbitrary } from '../layout/arbitraries';

const VIEWPORT = { x: 0, y: 0, width: 360, height: 260 };

const modelArbitrary = enclosureArbitrary
  .filter(({ panels }) => panels.length > 0)
  .map(buildSceneModel);

/** The bounds of the panels and the deck in scene coordinates, calculated by three. */
function measureBounds(model: SceneModel, camera: OrbitCamera) {
  const transform = getModelTransform(model.projectedSize, camera, VIEWPORT, VIEWPORT);
  const positions = [...model.panels.positions, ...model.deck.positions];
  const points = Array.from({ length: positions.length / 3 }, (_, index) =>
    new Vector3()
      .fromArray(positions, index * 3)
      .applyEuler(new Euler(...transform.rotation))
      .multiply(new Vector3(...transform.scale))
      .add(new Vector3(...transform.position)),
  );
  return new Box3().setFromPoints(points);
}

test('getModelTransform fills 80% to 100% of the viewport at the default camera', () => {
  assertProperty(
    fc.property(modelArbitrary, (model) => {
      const { max } = measureBounds(model, DEFAULT_CAMERA);
      const halfWidths = Array.from(
        { length: 12 },
        (_, index) => measureBounds(model, { ...DEFAULT_CAMERA, yawDegrees: index * 30 }).max.x,
      );
      const fillRatio = Math.max(Math.max(...halfWidths) / 180, max.y / 130);
      expect(fillRatio).toBeGreaterThan(0.8);
      expect(fillRatio).toBeLessThan(1);
    }),
  );
});

test('getModelTransform keeps a zoomed model between the near and far planes', () => {
  const { position, near, far } = CANVAS_SETTINGS.camera;
  assertProperty(
    fc.property(modelArbitrary, fc.nat(360), (model, yawDegrees) => {
      const { min, max } = measureBounds(model, { ...DEFAULT_CAMERA, yawDegrees, zoom: 12 });
      expect(position[2] - max.z).toBeGreaterThan(near);
      expect(position[2] - min.z).toBeLessThan(far);
    }),
  );
});
