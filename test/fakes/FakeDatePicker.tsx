import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/src/device/DatePicker';

/** Select a date with `fireEvent.changeText(screen.getByTestId('date-picker'), '2026-07-01')`. */
export function FakeDatePicker({ isOpen, value, onSelect, onClose }: DatePickerProps): ReactNode {
  function selectDate(date: string): void {
    onSelect(date);
    onClose();
  }

  return isOpen && <TextInput testID="date-picker" value={value} onChangeText={selectDate} />;
}
