import type { PanelAttributes } from '../model/panel';
import { UM_PER_INCH } from '../units/unitSizes';
import { buildRectangle, markEstimated, stackPanels } from './panelShapes';
import type { WallInput } from './TemplateInput';

export type WallSpecification = Omit<WallInput, 'hasDoor'> & { doorCount: number };

const STANDARD_DOOR_WIDTH_UM = 36 * UM_PER_INCH;
const STANDARD_DOOR_HEIGHT_UM = 80 * UM_PER_INCH;
/** A smaller gap beside or above a standard door becomes part of the door. */
const MIN_FILLER_SIZE_UM = 6 * UM_PER_INCH;

function buildPlainBay({
  bayWidthUm,
  heightUm,
  chairRailUm,
}: WallSpecification): PanelAttributes[] {
  if (chairRailUm === null) return [buildRectangle('wall', bayWidthUm, heightUm)];
  return stackPanels([
    buildRectangle('bottom', bayWidthUm, chairRailUm),
    buildRectangle('wall', bayWidthUm, heightUm - chairRailUm),
  ]);
}

function fitDoorSize(standardSizeUm: number, openingSizeUm: number): number {
  return openingSizeUm - standardSizeUm < MIN_FILLER_SIZE_UM ? openingSizeUm : standardSizeUm;
}

/** A door, the panel above it and a narrower bay beside it, together as large as a plain bay. */
function buildDoorBay(wall: WallSpecification): PanelAttributes[] {
  const doorWidthUm = fitDoorSize(STANDARD_DOOR_WIDTH_UM, wall.bayWidthUm);
  const doorHeightUm = fitDoorSize(STANDARD_DOOR_HEIGHT_UM, wall.heightUm);
  const panels = [buildRectangle('door', doorWidthUm, doorHeightUm)];
  if (doorHeightUm < wall.heightUm) {
    const transom = buildRectangle('wall', doorWidthUm, wall.heightUm - doorHeightUm);
    panels.push({ ...transom, isStacked: true });
  }
  if (doorWidthUm < wall.bayWidthUm) {
    panels.push(...buildPlainBay({ ...wall, bayWidthUm: wall.bayWidthUm - doorWidthUm }));
  }
  return panels.map(markEstimated);
}

/** Doors are spaced evenly. `doorCount` must be at most `bayCount`. */
export function buildWallBays(wall: WallSpecification): PanelAttributes[] {
  const { bayCount, doorCount } = wall;
  const doorBayIndexes = Array.from({ length: doorCount }, (_, doorIndex) =>
    Math.floor(((doorIndex + 0.5) * bayCount) / doorCount),
  );
  return Array.from({ length: bayCount }, (_, bayIndex) =>
    doorBayIndexes.includes(bayIndex) ? buildDoorBay(wall) : buildPlainBay(wall),
  ).flat();
}

/** The length of `buildWallBays(wall)`, in constant time. */
export function countWallPanels(wall: WallSpecification): number {
  const plainBayCount = wall.bayCount - wall.doorCount;
  return plainBayCount * buildPlainBay(wall).length + wall.doorCount * buildDoorBay(wall).length;
}

export function createWallSpecification({ hasDoor, ...sizes }: WallInput): WallSpecification {
  return { ...sizes, doorCount: hasDoor ? 1 : 0 };
}

/** `input` must pass `validateWall`. The door is in the middle bay. */
export function buildWallPanels(input: WallInput): PanelAttributes[] {
  return buildWallBays(createWallSpecification(input));
}
