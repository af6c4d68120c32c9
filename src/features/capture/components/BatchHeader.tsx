import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCaptureSession } from '@/src/features/capture/hooks/useCaptureSession';
import { getMimeType } from '@/src/features/capture/lib/draft';
import {
  getCommonCategory,
  getCommonRequest,
  type ReviewItem,
} from '@/src/features/capture/lib/review-items';
import { ProgressBar } from '@/src/shared/ui/ProgressBar';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

import { CategoryChips } from './CategoryChips';
import { ConsentRow } from './ConsentRow';
import { RequestLinkRow } from './RequestLinkRow';
import { SaveFailureBanner } from './SaveFailureBanner';

export interface BatchProps {
  firmId: string;
  items: ReviewItem[];
  /** Includes the documents whose files are still being copied. */
  documentCount: number;
}

/** The settings for the whole batch, and the progress of reading it. */
export function BatchHeader({ firmId, items, documentCount }: BatchProps): ReactNode {
  const { t } = useTranslation();
  const { updateBatch } = useCaptureSession();
  const batch = items.map(({ draft }) => draft);
  const hasImages = batch.some((draft) => getMimeType(draft) === 'image/jpeg');
  const processedCount = items.filter(({ isProcessing }) => !isProcessing).length;
  const progressLabel = t('capture.batch.progress', { processedCount, documentCount });

  return (
    <View style={styles.header}>
      <SaveFailureBanner />
      <RowGroup>
        <RequestLinkRow
          firmId={firmId}
          request={getCommonRequest(batch)}
          description={t('capture.batch.requestForAll', { documentCount })}
          onChange={(request) => void updateBatch(firmId, { request })}
        />
        {hasImages && <ConsentRow />}
      </RowGroup>
      <CategoryChips
        label={t('capture.batch.categoryForAll')}
        category={getCommonCategory(batch)}
        onChange={(category) => void updateBatch(firmId, { category })}
      />
      {processedCount < documentCount && (
        <View style={styles.progress}>
          <ProgressBar
            label={progressLabel}
            progress={processedCount / documentCount}
            trackColor="border"
          />
          <Text aria-hidden variant="caption" color="textMuted" isTabular>
            {progressLabel}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  progress: { gap: 6 },
});
