import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCaptureSession } from '@/src/features/capture/hooks/useCaptureSession';
import { usePrompt } from '@/src/features/capture/hooks/usePrompt';
import { useWorkspaces } from '@/src/features/workspaces/hooks/useWorkspaces';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { Text } from '@/src/shared/ui/Text';

import { FirmRow } from './FirmRow';

export function ShareFirmSheet(): ReactNode {
  const { t } = useTranslation();
  const workspaces = useWorkspaces();
  const { isOpen, fileCount, submitAnswer, dismissPrompt } = usePrompt(
    useCaptureSession().firmPrompt,
  );

  return (
    <Sheet isOpen={isOpen} title={t('capture.share.title')} onClose={dismissPrompt}>
      <Text color="textMuted">{t('capture.share.message', { count: fileCount })}</Text>
      <RowGroup>
        {workspaces.map((firm) => (
          <FirmRow key={firm.id} firm={firm} onPress={() => submitAnswer(firm)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
