import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Column } from './Column';
import { Text } from './Text';

type Props = { icon: LucideIcon; title: string; message: string; children?: ReactNode };

/** `children` are the next actions. */
export function EmptyState({ icon: Icon, title, message, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="md" style={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors.primaryContainer }]}>
        <Icon size={32} color={colors.primary} />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 400, alignSelf: 'center', paddingVertical: SPACING.xl },
  icon: { alignSelf: 'center', padding: SPACING.lg, borderRadius: RADIUS.pill },
  text: { textAlign: 'center' },
  actions: { marginTop: SPACING.sm },
});
