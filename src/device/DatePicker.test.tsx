import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { i18n } from '@/src/i18n/i18n';
import { SheetHost } from '@/src/shared/feedback/SheetHost';

import { NativeDatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
// The real icon updates its state after the test, when its font has loaded.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');

const props = {
  isOpen: true,
  title: 'Date',
  value: '2026-06-30',
  onSelect: jest.fn(),
  onClose: jest.fn(),
};

function Providers({ children }: PropsWithChildren) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <SheetHost>{children}</SheetHost>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

function getNativeProps() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    : jest.mocked(DateTimePicker).mock.lastCall?.[0];
}

function emitNativeDate(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  act(() => getNativeProps()?.onValueChange?.(event, date));
}

function confirmDate(date: Date) {
  emitNativeDate(date);
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<NativeDatePicker {...props} />, { wrapper: Providers });
});

it('opens at local midnight of the current value', () => {
  expect(getNativeProps()?.value).toEqual(new Date(2026, 5, 30));
});

it.each([0, 23])('selects the local calendar date at hour %i', (hour) => {
  confirmDate(new Date(2026, 6, 1, hour));

  expect(props.onSelect).toHaveBeenCalledWith('2026-07-01');
});

it('closes after a selection', () => {
  confirmDate(new Date(2026, 6, 1));

  expect(props.onClose).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  it('selects nothing before Done is pressed', () => {
    emitNativeDate(new Date(2026, 6, 1));

    expect(props.onSelect).not.toHaveBeenCalled();
  });
} else {
  it('does not reopen the dialog when text recognition changes the value', () => {
    screen.rerender(<NativeDatePicker {...props} value="2026-05-01" />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
