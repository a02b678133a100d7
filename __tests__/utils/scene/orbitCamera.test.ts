import { DEFAULT_CAMERA, orbitCamera, zoomCamera } from '../../../src/utils/scene/orbitCamera';

const VIEWPORT_SIZE = { width: 300, height: 200 };
const CENTER = { x: 0, y: 0 };

function applyPinch(
  scaleChange: number,
  previousFocalPoint = CENTER,
  focalPoint = previousFocalPoint,
) {
  return zoomCamera(DEFAULT_CAMERA, { scaleChange, previousFocalPoint, focalPoint }, VIEWPORT_SIZE);
}

test('orbitCamera moves the viewer left for a drag to the right', () => {
  expect(orbitCamera({ ...DEFAULT_CAMERA, yawDegrees: 0 }, { x: 40, y: 0 }).yawDegrees).toBe(-20);
});

test.each([
  [1_000, 90],
  [-1_000, 2],
])('orbitCamera limits a vertical drag of %d dp to a pitch of %d°', (y, expected) => {
  expect(orbitCamera(DEFAULT_CAMERA, { x: 0, y }).pitchDegrees).toBe(expected);
});

test.each([
  [2, 2],
  [100, 12],
  [0.01, 0.6],
])('zoomCamera turns a pinch of %d into a zoom of %d', (scaleChange, expected) => {
  expect(applyPinch(scaleChange).zoom).toBe(expected);
});

test('zoomCamera keeps the focal point fixed', () => {
  expect(applyPinch(2, { x: 50, y: -20 }).offset).toEqual({ x: -50, y: 20 });
});

test('zoomCamera pans with the focal point', () => {
  expect(applyPinch(2, CENTER, { x: 30, y: 10 }).offset).toEqual({ x: 30, y: 10 });
});

test('zoomCamera stops a pan at the edge of the model', () => {
  expect(applyPinch(2, CENTER, { x: 900, y: -900 }).offset).toEqual({ x: 150, y: -100 });
});
