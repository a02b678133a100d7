import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../src/components/nativeViews/NativeViews';
import { useTheme } from '../../src/components/theme/useTheme';

export function BrowserDatePicker({
  label,
  value,
  minimumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <input
      type="date"
      required
      aria-label={label}
      defaultValue={value}
      min={minimumDate}
      max="9999-12-31"
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        minHeight: 48,
        padding: '0 12px',
        border: 0,
        borderRadius: 12,
        font: '16px Inter-SemiBold',
        color: colors.primary,
        background: colors.primaryContainer,
      }}
    />
  );
}
