import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Column } from './Column';
import { Row } from './Row';
import { Touchable } from './Touchable';

type Props = { label: string; isSelected: boolean; onPress: () => void; children: ReactNode };

/** A radio button whose content needs several lines. `label` is its accessible name. */
export function RadioCard({ label, isSelected, onPress, children }: Props): ReactElement {
  const { colors } = useTheme();
  const Icon = isSelected ? CircleCheck : Circle;
  const cardColors = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
    : { borderColor: colors.border, backgroundColor: colors.surface };

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, cardColors]}
    >
      <Row gap="md">
        <Icon size={22} color={isSelected ? colors.primary : colors.inputBorder} />
        <Column isFlexible>{children}</Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.control },
});
