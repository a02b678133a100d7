import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { TYPOGRAPHY, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export const Text = memo(function Text({
  variant = 'body',
  color,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const colorName = color ?? (variant === 'caption' ? 'textSecondary' : 'text');
  return (
    <NativeText
      style={[styles.text, TYPOGRAPHY[variant], { color: colors[colorName] }, style]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
