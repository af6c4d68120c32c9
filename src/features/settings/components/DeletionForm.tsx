import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  CONFIRMATION_WORD,
  isDeletionConfirmed,
} from '@/src/features/settings/lib/deletion-confirmation';
import { ErrorText } from '@/src/shared/forms/ErrorText';
import { TextField } from '@/src/shared/forms/TextField';
import { playHaptic } from '@/src/shared/lib/haptics';
import { Button } from '@/src/shared/ui/Button';
import { spacing } from '@/src/theme/tokens';

interface DeletionFormProps {
  isPending: boolean;
  errorMessage: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeletionForm({
  isPending,
  errorMessage,
  onConfirm,
  onCancel,
}: DeletionFormProps): ReactNode {
  const { t } = useTranslation();
  const [confirmationText, setConfirmationText] = useState('');

  function handleChangeText(text: string): void {
    setConfirmationText(text);
    // On a small screen the keyboard covers the buttons.
    if (isDeletionConfirmed(text)) Keyboard.dismiss();
  }

  function handleConfirm(): void {
    playHaptic('warning');
    onConfirm();
  }

  return (
    <>
      <TextField
        label={t('settings.deletion.confirmLabel', { word: CONFIRMATION_WORD })}
        value={confirmationText}
        onChangeText={handleChangeText}
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ErrorText message={errorMessage} />
      <View style={styles.actions}>
        <Button
          label={t('settings.deletion.action')}
          variant="danger"
          isDisabled={!isDeletionConfirmed(confirmationText)}
          isLoading={isPending}
          onPress={handleConfirm}
        />
        <Button
          label={t('settings.deletion.cancel')}
          variant="text"
          isDisabled={isPending}
          onPress={onCancel}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
});
