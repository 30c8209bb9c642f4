import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, View } from 'react-native';

import { TimePicker } from '../../services/TimePicker';
import { describeOnPlatform } from '../../test/native/platforms';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date('2020-01-01T09:00:00Z');
const SELECTED_DATE = new Date('2020-01-01T17:45:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 } };

const onConfirm = jest.fn();
const onCancel = jest.fn();

function Dialog(props) {
  return (
    <View>
      {props.children}
      <Button title="Cancel" onPress={props.onCancel} />
      <Button title="Set" onPress={props.onConfirm} />
    </View>
  );
}

function createPicker(overrides) {
  const props = { value: '09:00', uses24HourClock: false, colorScheme: 'dark' };
  return <TimePicker {...{ ...props, Dialog, onConfirm, onCancel, ...overrides }} />;
}

beforeEach(() => {
  jest.clearAllMocks();
  render(createPicker());
});

describeOnPlatform('ios', () => {
  function selectTime() {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', CHANGE_EVENT, SELECTED_DATE);
  }

  test("the wheel shows the value in UTC and in the app's theme", () => {
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      mode: 'time',
      display: 'spinner',
      themeVariant: 'dark',
      timeZoneName: 'UTC',
      value: INITIAL_DATE,
    });
  });

  test('confirming reports the selected time', () => {
    selectTime();

    fireEvent.press(screen.getByText('Set'));

    expect(onConfirm.mock.calls).toEqual([['17:45']]);
  });

  test('confirming without a change reports the initial value', () => {
    fireEvent.press(screen.getByText('Set'));

    expect(onConfirm.mock.calls).toEqual([['09:00']]);
  });

  test('canceling discards the selected time', () => {
    selectTime();

    fireEvent.press(screen.getByText('Cancel'));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test("mounting opens the dialog with the value in UTC and the device's hour format", () => {
    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      is24Hour: false,
      timeZoneName: 'UTC',
      value: INITIAL_DATE,
    });
  });

  test('new callback props do not reopen the dialog', () => {
    screen.rerender(createPicker({ onConfirm: jest.fn(), onCancel: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('the selected time goes to the latest onConfirm', () => {
    const latestOnConfirm = jest.fn();
    screen.rerender(createPicker({ onConfirm: latestOnConfirm }));

    getDialogOptions().onValueChange(CHANGE_EVENT, SELECTED_DATE);

    expect(latestOnConfirm.mock.calls).toEqual([['17:45']]);
  });

  test.each(['onDismiss', 'onError'])('%s calls onCancel', (callbackName) => {
    getDialogOptions()[callbackName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog without calling onCancel', () => {
    screen.unmount();
    getDialogOptions().onDismiss();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
    expect(onCancel).not.toHaveBeenCalled();
  });
});
