import type { Locale } from '../model/locale';

/** Whole typographic points. `marginPt` applies to all four edges. */
export type PageSetup = { widthPt: number; heightPt: number; marginPt: number };

const LETTER: PageSetup = { widthPt: 612, heightPt: 792, marginPt: 42 };
const A4: PageSetup = { widthPt: 595, heightPt: 842, marginPt: 42 };

export function getPageSetup({ regionCode }: Locale): PageSetup {
  return regionCode === 'US' || regionCode === 'CA' ? LETTER : A4;
}
