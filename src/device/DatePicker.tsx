import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useLanguage } from '@/src/i18n/i18n';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { parseCalendarDate, toCalendarDate } from '@/src/shared/lib/calendar-date';
import { Button } from '@/src/shared/ui/Button';
import { useTheme } from '@/src/theme/ThemeProvider';

/** Dates are calendar dates in the form YYYY-MM-DD. */
export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  value: string;
  onSelect: (date: string) => void;
  /** Called when the picker is dismissed, and also after `onSelect`. */
  onClose: () => void;
}

function AndroidDatePicker({ isOpen, value, onSelect, onClose }: DatePickerProps): ReactNode {
  const handleDismiss = useEffectEvent(() => onClose());
  const handleConfirm = useEffectEvent((date: Date) => {
    onSelect(toCalendarDate(date));
    onClose();
  });
  // A new `value` must not reopen the dialog, because that would reset the user's selection.
  const getInitialDate = useEffectEvent(() => parseCalendarDate(value));

  useEffect(() => {
    if (!isOpen) return;
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [isOpen]);

  return null;
}

/** Has a Done button, because the calendar also reports a change when its month wheel turns. */
function IosCalendar({ value, onSelect, onClose }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, colorScheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parseCalendarDate(value));

  function confirmDate(): void {
    onSelect(toCalendarDate(selectedDate));
    onClose();
  }

  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        locale={language}
        accentColor={colors.primary}
        themeVariant={colorScheme}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={confirmDate} />
    </>
  );
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <IosCalendar {...props} />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
