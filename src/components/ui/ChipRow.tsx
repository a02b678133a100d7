import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';

type Props = {
  label: string;
  role?: 'group' | 'radiogroup';
  /** Scrolls to the screen's edges in one line instead of wrapping. Not for use inside a card. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function ChipRow({ label, role = 'group', isScrollable, children }: Props): ReactElement {
  const chips = (
    <View
      role={role}
      aria-label={label}
      style={[styles.chips, isScrollable ? styles.inset : styles.wrap]}
    >
      {children}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: SPACING.sm },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: SPACING.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
});
