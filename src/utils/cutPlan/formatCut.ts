import { joinDetails } from '../format/formatList';
import type { UnitSystem } from '../model/fields';
import type { Locale } from '../model/locale';
import { formatLength, formatMinorUnitLength } from '../units/formatLength';
import type { Cut } from './listRollCuts';

type FormattedPiece = {
  /** The piece's share of the roll width. */
  widthPercent: number;
  title: string;
  /** Empty when the cut has a `key`. */
  sizeText: string;
};

/** When a piece is too narrow for its text, the pieces are numbered and `key` describes them. */
export type FormattedCut = { title: string; pieces: FormattedPiece[]; key: string[] };

const MIN_LABELED_WIDTH_PERCENT = 28;

export function formatPieceSize(
  sidesUm: number[],
  isEstimated: boolean,
  unitSystem: UnitSystem,
  locale: Locale,
): string {
  const sizeText = sidesUm
    .map((sideUm) => formatMinorUnitLength(sideUm, unitSystem, locale))
    .join(' × ');
  return isEstimated ? `${sizeText} estimated` : sizeText;
}

function formatCutTitle(
  { firstNumber, count, lengthUm }: Cut,
  unitSystem: UnitSystem,
  locale: Locale,
): string {
  // Meters show only two decimals, which could round a cut short.
  const length = (unitSystem === 'metric' ? formatMinorUnitLength : formatLength)(
    lengthUm,
    unitSystem,
    locale,
  );
  return count === 1
    ? `Cut ${firstNumber}: pull ${length}`
    : `Cuts ${firstNumber}–${firstNumber + count - 1}: pull ${length}, ${count} times`;
}

export function formatCut(
  cut: Cut,
  rollWidthUm: number,
  unitSystem: UnitSystem,
  locale: Locale,
): FormattedCut {
  const title = formatCutTitle(cut, unitSystem, locale);
  const pieces = cut.pieces.map(({ acrossUm, alongUm, panels, isEstimated }) => ({
    widthPercent: (100 * acrossUm) / rollWidthUm,
    title: panels.map(({ label }) => label).join(', '),
    sizeText: formatPieceSize([acrossUm, alongUm], isEstimated, unitSystem, locale),
  }));
  if (pieces.every(({ widthPercent }) => widthPercent >= MIN_LABELED_WIDTH_PERCENT))
    return { title, pieces, key: [] };

  return {
    title,
    pieces: pieces.map((piece, index) => ({ ...piece, title: String(index + 1), sizeText: '' })),
    key: pieces.map(
      (piece, index) => `${index + 1}. ${joinDetails([piece.title, piece.sizeText])}`,
    ),
  };
}
