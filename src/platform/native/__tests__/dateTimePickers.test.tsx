import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AndroidDateTimePicker } from '../AndroidDateTimePicker';
import { IosDateTimePicker } from '../IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DateTimePickerAndroid } = jest.requireMock(
  '@react-native-community/datetimepicker',
);
const selectedValue = new Date(2027, 0, 8, 9, 30);
const props = {
  mode: 'time',
  value: new Date(2027, 0, 8, 8, 30),
  title: 'Departure',
  confirmLabel: 'OK',
  cancelLabel: 'Cancel',
  colorScheme: 'light',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
} as const;

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  it('does not reopen the dialog when its callbacks change', () => {
    render(<AndroidDateTimePicker {...props} />);

    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the selected value', () => {
    render(<AndroidDateTimePicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(
      {},
      selectedValue,
    );

    expect(props.onConfirm).toHaveBeenCalledWith(selectedValue);
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', callbackName => {
    render(<AndroidDateTimePicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0][callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
        <IosDateTimePicker {...props} />
      </SafeAreaInsetsContext>,
    );
    fireEvent(
      screen.getByLabelText('Departure'),
      'valueChange',
      {},
      selectedValue,
    );
  });

  it('confirms the selected value', () => {
    fireEvent.press(screen.getByRole('button', { name: 'OK' }));

    expect(props.onConfirm).toHaveBeenCalledWith(selectedValue);
  });

  it('discards the selected value on Cancel', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
