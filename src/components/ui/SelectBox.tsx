import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; valueText: string; onPress: () => void };

export function SelectBox({ label, valueText, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      style={[styles.box, { borderColor: colors.inputBorder, backgroundColor: colors.surface }]}
    >
      <Row isSpread>
        <Text numberOfLines={2}>{valueText}</Text>
        <ChevronDown size={20} color={colors.textSecondary} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
