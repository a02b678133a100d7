import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { FONTS } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

// Each weight is its own font family, so the platform must not synthesize another.
const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
  bold: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: NAVIGATION_FONTS,
      colors: { ...colors, card: colors.surface, notification: colors.error },
    }),
    [colors, isDark],
  );
}
