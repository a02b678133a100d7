import { render, screen } from '@testing-library/react-native';
import { IosDatePicker } from '../../../src/components/native/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderDatePicker() {
  const callbacks = { onChange: jest.fn(), onError: jest.fn() };
  render(
    <IosDatePicker
      label="Valid until"
      value="2027-03-31"
      minimumDate="2027-03-01"
      {...callbacks}
    />,
  );
  return { ...callbacks, control: screen.getByLabelText('Valid until').props };
}

test('the compact control gets the local value and minimum', () => {
  expect(renderDatePicker().control).toMatchObject({
    display: 'compact',
    value: new Date(2027, 2, 31),
    minimumDate: new Date(2027, 2, 1),
  });
});

test.each([0, 23])('a date picked at local hour %d keeps its calendar day', (hour) => {
  const { control, onChange } = renderDatePicker();
  control.onValueChange({}, new Date(2027, 3, 15, hour));
  expect(onChange).toHaveBeenCalledWith('2027-04-15');
});

test('dismissing the calendar changes nothing', () => {
  const { control, onChange } = renderDatePicker();
  // Without onDismiss, the library reports a dismissal to its deprecated onChange.
  if (control.onDismiss) control.onDismiss();
  else control.onChange?.({ type: 'dismissed' }, control.value);
  expect(onChange).not.toHaveBeenCalled();
});
