import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { parseCalendarDate, toCalendarDate } from '../../utils/dates/calendarDate';
import type { DatePickerProps } from '../nativeViews/NativeViews';
import { useTheme } from '../theme/useTheme';

/** The iOS control has no failure event, so `onError` is never called. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { label, value, minimumDate, onChange } = props;
  const { colors } = useTheme();
  return (
    <DateTimePicker
      mode="date"
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.primary}
      value={parseCalendarDate(value)}
      minimumDate={parseCalendarDate(minimumDate)}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
    />
  );
}
