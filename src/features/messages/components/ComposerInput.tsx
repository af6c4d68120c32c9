import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';

import { makeStyles } from '@/src/theme/make-styles';
import { useTheme } from '@/src/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/src/theme/tokens';
import { inputTextStyle } from '@/src/theme/typography';

/** Longer or larger text scrolls inside the input, so the latest message stays visible. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.17;

interface ComposerInputProps {
  ref: Ref<TextInput>;
  value: string;
  placeholder: string;
  isEditable: boolean;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

export function ComposerInput({
  isEditable,
  isInvalid,
  ...inputProps
}: ComposerInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextInput
      aria-label={t('messages.composer.label')}
      multiline
      editable={isEditable}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        { maxHeight },
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    ...inputTextStyle,
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: 13,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
