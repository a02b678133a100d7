import type { LucideIcon } from 'lucide-react-native';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { TYPOGRAPHY, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

export type InputBoxProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  /** The accessible name. A field shows its own visible label. */
  label: string;
  icon?: LucideIcon;
  suffix?: string;
  variant?: TextVariant;
  isActive?: boolean;
  isInvalid?: boolean;
};

export function InputBox(props: InputBoxProps): ReactElement {
  const {
    ref,
    label,
    icon: Icon,
    suffix,
    variant = 'body',
    isActive,
    isInvalid,
    textAlign,
    ...inputProps
  } = props;
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  function handleFocus(event: FocusEvent): void {
    props.onFocus?.(event);
    // iOS honors selectTextOnFocus only when JavaScript requests the focus, not after a tap.
    if (Platform.OS === 'ios' && props.selectTextOnFocus) {
      inputRef.current?.setSelection(0, props.value?.length ?? 0);
    }
  }
  return (
    <View
      style={[
        styles.box,
        { borderColor: colors.inputBorder, backgroundColor: colors.surface },
        isActive && { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
        isInvalid && { borderColor: colors.error },
      ]}
    >
      {Icon && <Icon size={20} color={colors.textSecondary} style={styles.icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={[
          styles.input,
          TYPOGRAPHY[variant],
          { color: colors.text, textAlign },
          textAlign === 'right' && styles.rightAligned,
          props.multiline && styles.multiline,
        ]}
        {...inputProps}
        ref={inputRef}
        onFocus={handleFocus}
      />
      {suffix !== undefined && (
        <Text variant="caption" style={styles.suffix}>
          {suffix}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  icon: { marginLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  rightAligned: { paddingLeft: SPACING.xs },
  // A taller input would move its caret below the keyboard instead of scrolling.
  multiline: {
    minHeight: 96,
    maxHeight: 160,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  suffix: { flexShrink: 0 },
});
