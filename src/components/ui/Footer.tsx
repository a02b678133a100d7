import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTERED_COLUMN, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

/** The bar that holds the main action. Without children it only reserves the safe area. */
export function Footer({ children }: { children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isAboveKeyboard = useKeyboardState((keyboard) => keyboard.isVisible && keyboard.height > 0);
  const paddingBottom = isAboveTabBar || isAboveKeyboard ? 0 : insets.bottom;

  if (!children) return <View style={{ paddingBottom }} />;
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: {
    ...CENTERED_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
