import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Column } from './Column';
import { Text } from './Text';

export function Progress({ message }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="md" style={styles.container}>
      <ActivityIndicator
        accessibilityLabel={message ?? 'Loading'}
        size="large"
        color={colors.primary}
      />
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
