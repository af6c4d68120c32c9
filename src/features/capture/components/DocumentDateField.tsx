import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useServices } from '@/src/device/services';
import { Field } from '@/src/shared/forms/Field';
import { useDateFormatter } from '@/src/shared/hooks/useDateFormatter';
import { useToday } from '@/src/shared/hooks/useToday';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { sizes, spacing } from '@/src/theme/tokens';
import { inputTextStyle } from '@/src/theme/typography';

interface DocumentDateFieldProps {
  /** YYYY-MM-DD. */
  date: string | null;
  onChange: (date: string | null) => void;
}

export function DocumentDateField({ date, onChange }: DocumentDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('capture.fields.docDate');
  const text = date ? formatDate(date) : t('capture.fields.chooseDate');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <Field label={label} isFocused={isPickerOpen}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={openPicker}
        style={[styles.value, !date && styles.emptyValue]}
      >
        <Text
          color={date ? 'text' : 'textMuted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.text}
        >
          {text}
        </Text>
        {!date && <Icon name="calendar-blank-outline" size={20} color="textMuted" />}
      </Touchable>
      {date !== null && (
        <Touchable
          aria-label={t('capture.fields.clearDate')}
          onPress={() => onChange(null)}
          style={styles.clearButton}
        >
          <Icon name="close-circle-outline" size={20} color="textMuted" />
        </Touchable>
      )}
      <DatePicker
        isOpen={isPickerOpen}
        title={label}
        value={date ?? today}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingVertical: spacing.md,
  },
  emptyValue: { paddingRight: 14 },
  text: { ...inputTextStyle, flex: 1 },
  clearButton: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
