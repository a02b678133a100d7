import { buildDeckOutline } from '../../../src/utils/scene/buildDeckOutline';

function listCorners(footprint: number[][]) {
  const vertices = footprint.map(([x, z]) => ({ x, y: 0, z }));
  return buildDeckOutline(vertices, 0).map(({ x, z }) => `${Math.round(x)},${Math.round(z)}`);
}

test('buildDeckOutline surrounds the footprint with a margin, counterclockwise from above', () => {
  const corners = listCorners([
    [0, 0],
    [0, 100],
    [80, 50],
    [200, 100],
    [200, 0],
  ]);

  expect(corners).toEqual(['-7,-7', '-7,107', '207,107', '207,-7']);
});

test('buildDeckOutline extends behind a single wall', () => {
  const corners = listCorners([
    [0, 0],
    [200, 0],
  ]);

  expect(corners).toEqual(['-7,-70', '-7,7', '207,7', '207,-70']);
});
