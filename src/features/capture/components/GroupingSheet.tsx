import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCaptureSession } from '@/src/features/capture/hooks/useCaptureSession';
import { usePrompt } from '@/src/features/capture/hooks/usePrompt';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RowGroup } from '@/src/shared/ui/RowGroup';

export function GroupingSheet(): ReactNode {
  const { t } = useTranslation();
  const { isOpen, fileCount, submitAnswer, dismissPrompt } = usePrompt(
    useCaptureSession().groupingPrompt,
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={t('capture.grouping.title', { photoCount: fileCount })}
      onClose={dismissPrompt}
    >
      <RowGroup>
        <ListRow
          icon="receipt-text-outline"
          title={t('capture.grouping.documents')}
          description={t('capture.grouping.documentsHint')}
          onPress={() => submitAnswer('documents')}
        />
        <ListRow
          icon="book-open-page-variant-outline"
          title={t('capture.grouping.pages')}
          description={t('capture.grouping.pagesHint')}
          onPress={() => submitAnswer('pages')}
        />
      </RowGroup>
    </Sheet>
  );
}
