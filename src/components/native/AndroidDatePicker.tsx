import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { parseCalendarDate, toCalendarDate } from '../../utils/dates/calendarDate';
import { formatCalendarDate } from '../../utils/dates/formatDate';
import type { DatePickerProps } from '../nativeViews/NativeViews';
import { Button } from '../ui/Button';

export function AndroidDatePicker(props: DatePickerProps): ReactElement {
  const { label, value, minimumDate, onChange, onError } = props;
  const dateText = formatCalendarDate(value);

  function openCalendar(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value),
      minimumDate: parseCalendarDate(minimumDate),
      onValueChange: (_event, date) => onChange(toCalendarDate(date)),
      onError,
    });
  }

  return (
    <Button
      label={dateText}
      accessibilityLabel={`${label}, ${dateText}`}
      variant="tonal"
      icon={Calendar}
      isCompact
      onPress={openCalendar}
    />
  );
}
