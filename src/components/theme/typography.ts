import { Platform, type TextStyle } from 'react-native';

export const FONTS = { regular: 'Inter-Regular', semiBold: 'Inter-SemiBold', bold: 'Inter-Bold' };

/** On iOS, SVG text and the native header select a face by weight, whatever the font's name. */
export const EXPLICIT_FONT_WEIGHTS = Platform.select({
  ios: { semiBold: '600', bold: '700' } as const,
});

function createTextStyle(fontFamily: string, fontSize: number): TextStyle {
  return { fontFamily, fontSize, fontVariant: ['tabular-nums'] };
}

export const TYPOGRAPHY = {
  display: createTextStyle(FONTS.bold, 28),
  title: createTextStyle(FONTS.bold, 22),
  numeral: createTextStyle(FONTS.semiBold, 22),
  heading: createTextStyle(FONTS.semiBold, 18),
  body: createTextStyle(FONTS.regular, 16),
  bodyStrong: createTextStyle(FONTS.semiBold, 16),
  caption: createTextStyle(FONTS.regular, 14),
  captionStrong: createTextStyle(FONTS.semiBold, 14),
  badge: createTextStyle(FONTS.semiBold, 13),
};

export type TextVariant = keyof typeof TYPOGRAPHY;
