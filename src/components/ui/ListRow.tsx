import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

type Props = {
  title: string;
  detail?: string;
  value?: string;
  icon?: LucideIcon;
  onPress?: () => void;
};

export function ListRow({ title, detail, value, icon: Icon, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const isValueBelow = useHasLargeText();
  const content = (
    <Row>
      {Icon && <Icon size={22} color={colors.primary} style={styles.icon} />}
      <Column isFlexible>
        <Text>{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {value !== undefined && isValueBelow && <Text variant="bodyStrong">{value}</Text>}
      </Column>
      {value !== undefined && !isValueBelow && (
        <Text variant="bodyStrong" style={styles.value}>
          {value}
        </Text>
      )}
      {onPress && <ChevronRight size={18} color={colors.textSecondary} />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} style={styles.touchable}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  icon: { marginRight: SPACING.xs },
  value: { maxWidth: '60%', textAlign: 'right' },
  touchable: { marginVertical: -SPACING.xs, paddingVertical: SPACING.xs },
});
