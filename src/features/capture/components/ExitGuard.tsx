import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCaptureSession } from '@/src/features/capture/hooks/useCaptureSession';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { playHaptic } from '@/src/shared/lib/haptics';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';

interface ExitGuardProps {
  isEnabled: boolean;
  firmId: string;
  documentCount: number;
}

/** Asks whether to keep the batch before any navigation closes the review. */
export function ExitGuard({ isEnabled, firmId, documentCount }: ExitGuardProps): ReactNode {
  const { t } = useTranslation();
  // The screen's own dispatch would add its key as `source`, which the parent stack rejects.
  const navigationContainer = useNavigationContainerRef();
  const { discardBatch } = useCaptureSession();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function handleKeep(): void {
    setBlockedAction(null);
    if (blockedAction) navigationContainer.dispatch(blockedAction);
  }

  function handleDiscard(): void {
    playHaptic('warning');
    setBlockedAction(null);
    void discardBatch(firmId);
  }

  return (
    <Sheet
      isOpen={blockedAction !== null}
      title={t('capture.exit.title')}
      onClose={() => setBlockedAction(null)}
    >
      <Text color="textMuted">{t('capture.exit.message', { count: documentCount })}</Text>
      <Button label={t('capture.exit.keep')} onPress={handleKeep} />
      <Button
        label={t('capture.exit.discard', { count: documentCount })}
        variant="dangerText"
        onPress={handleDiscard}
      />
    </Sheet>
  );
}
