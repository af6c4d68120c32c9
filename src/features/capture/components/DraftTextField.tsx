import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { DraftField } from '@/src/features/capture/lib/draft-fields';
import { TextField, type TextFieldProps } from '@/src/shared/forms/TextField';

// A refund needs a minus sign, which the decimal keypad of iOS does not have.
const AMOUNT_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface DraftTextFieldProps extends TextFieldProps {
  field: DraftField;
  /** When it loses the focus, an amount is rewritten to show how it was understood. */
  isAmount?: boolean;
}

/** Hides its error while it has the focus, because a half-typed value is often invalid. */
export function DraftTextField({
  field,
  isAmount = false,
  ...textFieldProps
}: DraftTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    const { text, value } = field;
    if (isAmount && value !== null && value !== text) textFieldProps.onChangeText?.(value);
  }

  return (
    <TextField
      value={field.text}
      errorMessage={field.error && !isFocused ? t(`capture.fieldErrors.${field.error}`) : null}
      keyboardType={isAmount ? AMOUNT_KEYBOARD_TYPE : 'default'}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType={textFieldProps.multiline ? 'default' : 'done'}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      {...textFieldProps}
    />
  );
}
