import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { setPlatform } from '../../../test/support/nativeDevice';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const DATES = {
  value: new Date(2027, 0, 10),
  minimumDate: new Date(2027, 0, 1),
  maximumDate: new Date(2027, 0, 20),
};
const SELECTED_DATE = new Date(2027, 0, 5);
const callbacks = { onSelect: jest.fn(), onCancel: jest.fn() };

function openAndroidDialog() {
  setPlatform('android');
  render(<DatePicker {...DATES} {...callbacks} />);
  return DateTimePickerAndroid.open.mock.calls[0][0];
}

test('iOS shows an inline calendar limited to the range', () => {
  render(<DatePicker {...DATES} {...callbacks} />);

  expect(screen.getByTestId('calendar').props).toMatchObject({ ...DATES, display: 'inline' });
});

test('iOS reports a date only when the user confirms it', () => {
  render(<DatePicker {...DATES} {...callbacks} />);

  fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, SELECTED_DATE);
  expect(callbacks.onSelect).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Use this date' }));
  expect(callbacks.onSelect).toHaveBeenCalledWith(SELECTED_DATE);
});

test('Android opens a date dialog limited to the range', () => {
  expect(openAndroidDialog()).toMatchObject({ ...DATES, mode: 'date' });
});

test('Android reports the selected date', () => {
  openAndroidDialog().onValueChange({}, SELECTED_DATE);

  expect(callbacks.onSelect).toHaveBeenCalledWith(SELECTED_DATE);
});

test.each(['onDismiss', 'onError'])('Android treats %s as cancellation', (callbackName) => {
  openAndroidDialog()[callbackName]();

  expect(callbacks.onCancel).toHaveBeenCalledTimes(1);
});

test('Android does not reopen the dialog when the parent renders again', () => {
  openAndroidDialog();

  screen.rerender(<DatePicker {...DATES} onSelect={jest.fn()} onCancel={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('Android closes the dialog on unmount', () => {
  openAndroidDialog();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
