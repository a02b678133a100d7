/** The glyph at index `i` is `i + 1` eighths. */
export const FRACTION_GLYPHS = ['⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

export const TRAILING_FRACTION_GLYPH = new RegExp(`[${FRACTION_GLYPHS.join('')}]$`);
