import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftSelector } from '@/src/features/capture/hooks/useCaptureSession';
import { selectBatch } from '@/src/features/capture/lib/draft';
import { openReview } from '@/src/features/capture/lib/navigation';
import { useWorkspaces } from '@/src/features/workspaces/hooks/useWorkspaces';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { Button } from '@/src/shared/ui/Button';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { Text } from '@/src/shared/ui/Text';

import { FirmRow } from './FirmRow';

interface ResumeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Offers the drafts that an earlier run of the app left. */
export function ResumeSheet({ isOpen, onClose }: ResumeSheetProps): ReactNode {
  const { t } = useTranslation();
  const drafts = useDraftSelector((state) => state.drafts);
  const batches = useWorkspaces()
    .map((firm) => ({ firm, count: selectBatch(drafts, firm.id).length }))
    .filter(({ count }) => count > 0);

  return (
    <Sheet
      isOpen={isOpen && batches.length > 0}
      title={t('capture.resume.title')}
      onClose={onClose}
    >
      <Text color="textMuted">{t('capture.resume.message')}</Text>
      <RowGroup>
        {batches.map(({ firm, count }) => (
          <FirmRow
            key={firm.id}
            firm={firm}
            description={t('capture.resume.draftCount', { count })}
            onPress={() => {
              onClose();
              openReview(firm.id);
            }}
          />
        ))}
      </RowGroup>
      <Button label={t('capture.resume.later')} variant="text" onPress={onClose} />
    </Sheet>
  );
}
