import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { memoizePressable } from './memoizePressable';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
};

export const Chip = memoizePressable(function Chip({
  label,
  onPress,
  role = 'button',
  isSelected,
}: Props): ReactElement {
  const { colors } = useTheme();
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.chip}
    >
      <View style={[styles.pill, pillColors]}>
        <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={2}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chip: { flexShrink: 1, paddingVertical: SPACING.xs },
  pill: {
    minHeight: 40,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
