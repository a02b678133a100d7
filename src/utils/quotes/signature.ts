import { getBounds } from '../layout/bounds';
import type { Acceptance } from '../model/acceptance';

export type SignatureStrokes = Acceptance['signatureStrokes'];

/** The coordinate space of a signature, on screen and on paper. */
export const SIGNATURE_PAD = { width: 600, height: 280, strokeWidth: 4 };

const MIN_SIGNATURE_EXTENT = 30;

/** False for an empty pad and for an accidental touch. */
export function hasSignature(strokes: SignatureStrokes): boolean {
  return strokes.some((stroke) => {
    const { width, height } = getBounds(stroke.map(([x, y]) => ({ x, y })));
    return Math.hypot(width, height) >= MIN_SIGNATURE_EXTENT;
  });
}

/** An SVG path. A stroke starts with a line of length 0, so that a single point draws a dot. */
export function formatSignaturePath(strokes: SignatureStrokes): string {
  return strokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => `M${stroke[0]}L${stroke.join(' ')}`)
    .join('');
}
