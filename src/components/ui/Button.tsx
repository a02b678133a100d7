import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { memoizePressable } from './memoizePressable';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'tonal' | 'outlined' | 'text' | 'destructive';
type VariantColors = { foreground: ColorName; background?: ColorName; border?: ColorName };

const VARIANT_COLORS: Record<Variant, VariantColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  outlined: { foreground: 'primary', background: 'surface', border: 'border' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'onPrimary', background: 'error' },
};

type Props = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: Variant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
};

export const Button = memoizePressable(function Button(props: Props): ReactElement {
  const { label, variant = 'primary', icon: Icon, isCompact, isBusy, isDisabled } = props;
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={props.onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'text' && styles.text,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {Icon && !isBusy && <Icon size={isCompact ? 18 : 20} color={colors[foreground]} />}
      <Text
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  text: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 0 },
  label: { textAlign: 'center' },
});
