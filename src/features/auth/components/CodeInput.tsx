import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { CODE_LENGTH, extractCode } from '@/src/features/auth/lib/sign-in-input';
import { Text } from '@/src/shared/ui/Text';
import { makeStyles } from '@/src/theme/make-styles';
import { radii, spacing } from '@/src/theme/tokens';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Draws a box per digit under one invisible input, which keeps paste and autofill working. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code')}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view with an opacity of 0.01 or less, so it could not offer Paste.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
