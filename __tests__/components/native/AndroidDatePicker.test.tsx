import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from '../../../src/components/native/AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const nativeEvent = { timestamp: 0, utcOffset: 0 };

function openCalendar() {
  const callbacks = { onChange: jest.fn(), onError: jest.fn() };
  render(
    <AndroidDatePicker
      label="Valid until"
      value="2027-03-31"
      minimumDate="2027-03-01"
      {...callbacks}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Valid until, Mar 31, 2027' }));
  const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
  return { ...callbacks, dialog };
}

test('the button opens the calendar at the local value and minimum', () => {
  expect(openCalendar().dialog).toMatchObject({
    mode: 'date',
    value: new Date(2027, 2, 31),
    minimumDate: new Date(2027, 2, 1),
  });
});

test.each([0, 23])('a date picked at local hour %d keeps its calendar day', (hour) => {
  const { dialog, onChange } = openCalendar();
  dialog.onValueChange!({ nativeEvent }, new Date(2027, 3, 15, hour));
  expect(onChange).toHaveBeenCalledWith('2027-04-15');
});

test('cancelling the calendar changes nothing', () => {
  const { dialog, onChange } = openCalendar();
  // Without onDismiss, the library reports a cancellation to its deprecated onChange.
  if (dialog.onDismiss) dialog.onDismiss();
  else dialog.onChange?.({ type: 'dismissed', nativeEvent }, dialog.value);
  expect(onChange).not.toHaveBeenCalled();
});

test('a native failure reaches onError', () => {
  const { dialog, onError } = openCalendar();
  dialog.onError!(new Error('not attached to an Activity'));
  expect(onError).toHaveBeenCalledWith(new Error('not attached to an Activity'));
});
