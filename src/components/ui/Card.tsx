import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Row } from './Row';
import { Text } from './Text';

type Props = { title?: string; action?: ReactNode; children: ReactNode };

export function Card({ title, action, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {title !== undefined && (
        <Row isSpread>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          {action && <View style={styles.action}>{action}</View>}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.card },
  // The action's touch target overlaps the padding instead of making the title row taller.
  action: { marginVertical: -SPACING.md },
});
