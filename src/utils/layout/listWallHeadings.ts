import { RIGHT_ANGLE_DEGREES } from './angles';

type Wall = { widthUm: number; turnDegrees: number | null };

/** Opposite walls rarely measure exactly equal, and a corner post hides this much overshoot. */
const CORNER_TOLERANCE_UM = 100_000;

/**
 * Walls that turn 180° in total run from the house back to the house, and cannot cross at any
 * length. Four walls form a rectangle instead, unless the fourth would cross the first.
 */
function getTotalTurnDegrees(walls: readonly Wall[]): number {
  if (walls.length !== 4) return 180;
  const [firstUm = 0, secondUm = 0, thirdUm = 0, fourthUm = 0] = walls.map((wall) => wall.widthUm);
  const overshootUm = Math.min(firstUm - thirdUm, fourthUm - secondUm);
  return overshootUm > CORNER_TOLERANCE_UM ? 180 : 270;
}

/** One turn per corner. Automatic corners share what the explicit turns leave of the total. */
function listCornerTurns(walls: readonly Wall[]): number[] {
  const turns = walls.slice(1).map((wall) => wall.turnDegrees);
  const explicitTurns = turns.filter((turn) => turn !== null);
  const remainingDegrees = explicitTurns.reduce(
    (degrees, turn) => degrees - turn,
    getTotalTurnDegrees(walls),
  );
  const equalTurn = remainingDegrees / (turns.length - explicitTurns.length);
  return turns.map((turn) => turn ?? Math.min(Math.max(equalTurn, 0), RIGHT_ANGLE_DEGREES));
}

/** Degrees counterclockwise from above. The middle wall is the front and has heading 0. */
export function listWallHeadings(walls: readonly Wall[]): number[] {
  if (walls.length === 0) return [];
  const headings = [0];
  for (const turn of listCornerTurns(walls)) headings.push((headings.at(-1) ?? 0) + turn);
  const frontHeading = headings[Math.floor((walls.length - 1) / 2)] ?? 0;
  return headings.map((heading) => heading - frontHeading);
}
