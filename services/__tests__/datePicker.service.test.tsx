import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from '../datePicker.service';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const dialog = jest.mocked(DateTimePickerAndroid);

function createPicker(onSelect = jest.fn()) {
  return (
    <DeviceDatePicker
      date="2027-05-12"
      minDate="2027-05-12"
      language="en"
      accentColor="blue"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />
  );
}

function confirmDate(instant: string) {
  dialog.open.mock.calls[0][0].onValueChange({}, new Date(instant));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  render(createPicker());
});

test('new handlers do not reopen the Android dialog', () => {
  screen.rerender(createPicker());

  expect(dialog.open).toHaveBeenCalledTimes(1);
});

test('the Android dialog reports the Berlin date to the latest handler', () => {
  const onSelect = jest.fn();
  screen.rerender(createPicker(onSelect));

  confirmDate('2027-05-19T22:30:00Z');

  expect(onSelect).toHaveBeenCalledWith('2027-05-20');
});

test('unmounting dismisses an open Android dialog', () => {
  screen.unmount();

  expect(dialog.dismiss).toHaveBeenCalledWith('date');
});

test('unmounting after a selection leaves the next Android dialog open', () => {
  confirmDate('2027-05-20T10:00:00Z');
  screen.unmount();

  expect(dialog.dismiss).not.toHaveBeenCalled();
});
