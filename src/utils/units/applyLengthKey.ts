import { FRACTION_GLYPHS, TRAILING_FRACTION_GLYPH } from './fractionGlyphs';

export const BACKSPACE_KEY = 'backspace';

/** `key` is a digit, a decimal separator, a fraction glyph or `BACKSPACE_KEY`. */
export function applyLengthKey(text: string, key: string): string {
  if (key === BACKSPACE_KEY) return text.slice(0, -1);
  if (FRACTION_GLYPHS.includes(key)) return text.replace(TRAILING_FRACTION_GLYPH, '') + key;
  const isSecondSeparator = /[.,]/.test(key) && /[.,]/.test(text);
  return isSecondSeparator ? text : text + key;
}
