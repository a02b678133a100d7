import type { WallSpecification } from './buildWallPanels';
import { MAX_WALL_COUNT, type TemplateInput } from './TemplateInput';

export type TemplateWall = WallSpecification & { name: string };

/** The indexes of a cage's walls in the result of `listTemplateWalls`. */
export const LEFT_WALL_INDEX = 0;
export const FRONT_WALL_INDEX = 1;
export const RIGHT_WALL_INDEX = 2;

/** Assigns doors round-robin in the order of `walls`, at most one to a bay. */
function distributeDoors(walls: TemplateWall[], doorCount: number): void {
  const slots = Array.from({ length: doorCount }, (_, roundIndex) =>
    walls.filter((wall) => wall.bayCount > roundIndex),
  ).flat();
  for (const wall of slots.slice(0, doorCount)) wall.doorCount += 1;
}

/** Left to right, as seen when facing the house. */
export function listTemplateWalls(input: TemplateInput): TemplateWall[] {
  const createWall = (name: string, widthUm: number, bayCount: number): TemplateWall => ({
    name,
    bayCount,
    bayWidthUm: widthUm / bayCount,
    heightUm: input.wallHeightUm,
    chairRailUm: input.chairRailUm,
    doorCount: 0,
  });
  const createSideWall = (name: string): TemplateWall =>
    createWall(name, input.depthUm, input.depthBayCount);

  const wallCount = input.kind === 'lanai' ? input.wallCount : MAX_WALL_COUNT;
  const frontWall = createWall('Front wall', input.lengthUm, input.lengthBayCount);
  const leftWalls = wallCount === 3 ? [createSideWall('Left wall')] : [];
  const rightWallName = wallCount === 3 ? 'Right wall' : 'Side wall';
  const rightWalls = wallCount > 1 ? [createSideWall(rightWallName)] : [];
  distributeDoors([...rightWalls, ...leftWalls, frontWall], input.doorCount);
  return [...leftWalls, frontWall, ...rightWalls];
}
