import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { IsInSheetContext } from '@/src/shared/feedback/SheetPanel';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { makeStyles } from '@/src/theme/make-styles';
import { useTheme } from '@/src/theme/ThemeProvider';
import { spacing } from '@/src/theme/tokens';
import { inputTextStyle } from '@/src/theme/typography';

import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** A control at the end of the field, such as a clear button. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  errorMessage,
  leadingIcon,
  trailingIcon,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises with the keyboard only for its own input component.
  const Input = use(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      isFocused={isFocused}
      errorMessage={errorMessage}
    >
      {leadingIcon && (
        <View style={styles.leadingIcon}>
          <Icon name={leadingIcon} size={20} color="textMuted" />
        </View>
      )}
      <Input
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        {...inputProps}
      />
      {trailingIcon && (
        <View style={styles.trailingIcon}>
          <Icon name={trailingIcon} size={20} color="textMuted" />
        </View>
      )}
      {accessory}
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multilineInput: { minHeight: 84, maxHeight: 168, textAlignVertical: 'top' },
  leadingIcon: { marginRight: -spacing.xs, paddingLeft: 14 },
  trailingIcon: { paddingRight: 14 },
}));
