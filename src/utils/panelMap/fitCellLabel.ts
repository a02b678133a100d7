import type { Point } from '../geometry/buildPanelOutline';
import { getExtent, type Interval } from '../layout/bounds';
import { roundCoordinate } from './mapAxis';
import { estimateTextWidthEm, truncateText } from './textWidth';

/** `x` is the center of the text and `y` is its baseline. */
export type CellLabel = { text: string; x: number; y: number; fontSize: number };
type CellContent = { label: CellLabel; checkMarkPoints: Point[] | null };

const MAX_FONT_SIZE = 13;
const MIN_FONT_SIZE = 9;
const CELL_PADDING = 2;
const CAP_HEIGHT_EM = 0.72;
const CHECK_MARK_WIDTH_EM = 0.7;
const CHECK_MARK_GAP_EM = 0.3;
/** Relative to the center of the mark, in multiples of its width. */
const CHECK_MARK_SHAPE: Point[] = [
  { x: -0.5, y: 0 },
  { x: -0.15, y: 0.35 },
  { x: 0.5, y: -0.35 },
];

/** The part of the horizontal line at `y` that is inside the convex polygon `points`. */
function getChord(points: Point[], y: number): Interval {
  const verticalExtent = getExtent(points.map((point) => point.y));
  const clampedY = Math.min(Math.max(y, verticalExtent.start), verticalExtent.end);
  const intersections = points.flatMap((start, index) => {
    const end = points[(index + 1) % points.length] ?? start;
    const ratio = (clampedY - start.y) / (end.y - start.y);
    return ratio >= 0 && ratio <= 1 ? [start.x + (end.x - start.x) * ratio] : [];
  });
  return getExtent(intersections);
}

/** The space inside `points` for one line of text that is centered on `y`. */
function measureLine(points: Point[], y: number): { centerX: number; width: number } {
  const halfHeight = (MAX_FONT_SIZE * CAP_HEIGHT_EM) / 2;
  const topChord = getChord(points, y - halfHeight);
  const bottomChord = getChord(points, y + halfHeight);
  const start = Math.max(topChord.start, bottomChord.start);
  const end = Math.min(topChord.end, bottomChord.end);
  return { centerX: (start + end) / 2, width: end - start - 2 * CELL_PADDING };
}

function buildCheckMark(centerX: number, centerY: number, fontSize: number): Point[] {
  const width = fontSize * CHECK_MARK_WIDTH_EM;
  return CHECK_MARK_SHAPE.map(({ x, y }) => ({
    x: roundCoordinate(centerX + x * width),
    y: roundCoordinate(centerY + y * width),
  }));
}

/** `indentEm` is reserved to the left of the text. */
function fitText(text: string, points: Point[], centerY: number, indentEm: number): CellLabel {
  const { centerX, width } = measureLine(points, centerY);
  const fittingFontSize = Math.floor(width / (estimateTextWidthEm(text) + indentEm));
  const fontSize = Math.min(Math.max(fittingFontSize, MIN_FONT_SIZE), MAX_FONT_SIZE);
  return {
    text: fittingFontSize < fontSize ? truncateText(text, width / fontSize - indentEm) : text,
    x: roundCoordinate(centerX + (indentEm * fontSize) / 2),
    y: roundCoordinate(centerY + (fontSize * CAP_HEIGHT_EM) / 2),
    fontSize,
  };
}

/** `points` has y down. The check mark moves above the text when that lets the text fit better. */
export function fitCellLabel(text: string, points: Point[], hasCheckMark: boolean): CellContent {
  const centerY = points.reduce((sum, point) => sum + point.y, 0) / points.length;
  if (!hasCheckMark) return { label: fitText(text, points, centerY, 0), checkMarkPoints: null };

  const lineOffset = MAX_FONT_SIZE / 2;
  const inlineLabel = fitText(text, points, centerY, CHECK_MARK_WIDTH_EM + CHECK_MARK_GAP_EM);
  const stackedLabel = fitText(text, points, centerY + lineOffset, 0);
  if (stackedLabel.fontSize > inlineLabel.fontSize || stackedLabel.text !== inlineLabel.text) {
    const markY = centerY - lineOffset;
    const { centerX } = measureLine(points, markY);
    return {
      label: stackedLabel,
      checkMarkPoints: buildCheckMark(centerX, markY, stackedLabel.fontSize),
    };
  }

  const { x, fontSize } = inlineLabel;
  const markOffsetEm =
    (estimateTextWidthEm(inlineLabel.text) + CHECK_MARK_WIDTH_EM) / 2 + CHECK_MARK_GAP_EM;
  return {
    label: inlineLabel,
    checkMarkPoints: buildCheckMark(x - markOffsetEm * fontSize, centerY, fontSize),
  };
}
