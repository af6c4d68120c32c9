import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { DraftField } from '@/src/features/capture/lib/draft-fields';
import { TextField, type TextFieldProps } from '@/src/shared/forms/TextField';

// A refund needs a minus sign, which the decimal keypad of iOS does not have.
export const AMOUNT_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface DraftTextFieldProps extends TextFieldProps {
  field: DraftField;
}

/** Hides its error while it has the focus, because a half-typed value is often invalid. */
export function DraftTextField({ field, ...textFieldProps }: DraftTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextField
      value={field.text}
      errorMessage={field.error && !isFocused ? t(`capture.fieldErrors.${field.error}`) : null}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType={textFieldProps.multiline ? 'default' : 'done'}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...textFieldProps}
    />
  );
}
