const ELLIPSIS = '…';
const NARROW_CHARACTER = /[ .,:;'!|()Iijl-]/;
const WIDE_CHARACTER = /[MWmw@%]|[^ -ž]/;

function estimateCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTER.test(character)) return 0.4;
  return WIDE_CHARACTER.test(character) ? 1.05 : 0.68;
}

/** An estimate for bold sans-serif text, because neither renderer can measure before drawing. */
export function estimateTextWidthEm(text: string): number {
  return [...text].reduce((sum, character) => sum + estimateCharacterWidthEm(character), 0);
}

/** Keeps at least the first character. */
export function truncateText(text: string, maxWidthEm: number): string {
  if (estimateTextWidthEm(text) <= maxWidthEm) return text;
  let prefix = '';
  let widthEm = estimateTextWidthEm(ELLIPSIS);
  for (const character of text) {
    widthEm += estimateCharacterWidthEm(character);
    if (prefix && widthEm > maxWidthEm) break;
    prefix += character;
  }
  const truncatedText = prefix.trimEnd() + ELLIPSIS;
  return estimateTextWidthEm(truncatedText) < estimateTextWidthEm(text) ? truncatedText : text;
}
