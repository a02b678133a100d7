import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/metrics';

type Props = ViewProps & { gap?: keyof typeof SPACING; canWrap?: boolean; isSpread?: boolean };

/** `isSpread` pushes the first and last child to the edges. */
export function Row({ gap = 'sm', canWrap, isSpread, style, ...viewProps }: Props): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACING[gap] },
        canWrap && styles.wrap,
        isSpread && styles.spread,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
