import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '@/src/shared/lib/haptics';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();

  function handleConfirm(): void {
    if (isDestructive) playHaptic('warning');
    onClose();
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Text color="textMuted">{message}</Text>
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={handleConfirm}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, paddingTop: spacing.sm },
});
