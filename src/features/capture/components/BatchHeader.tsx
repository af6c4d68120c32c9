import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCaptureSession } from '@/src/features/capture/hooks/useCaptureSession';
import { getMimeType, type DraftFirm } from '@/src/features/capture/lib/draft';
import {
  getCommonCategory,
  getCommonRequest,
  type ReviewItem,
} from '@/src/features/capture/lib/review-items';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

import { CategoryChips } from './CategoryChips';
import { ConsentRow } from './ConsentRow';
import { RequestLinkRow } from './RequestLinkRow';
import { SaveFailureBanner } from './SaveFailureBanner';

export interface BatchProps {
  firm: DraftFirm;
  items: ReviewItem[];
  /** Includes the documents whose files are still being copied. */
  documentCount: number;
}

/** The settings for the whole batch. */
export function BatchHeader({ firm, items }: BatchProps): ReactNode {
  const { t } = useTranslation();
  const { updateBatch } = useCaptureSession();
  const batch = items.map(({ draft }) => draft);
  const hasImages = batch.some((draft) => getMimeType(draft) === 'image/jpeg');
  const categoryLabel = t('capture.batch.categoryForAll');

  return (
    <View style={styles.header}>
      <SaveFailureBanner />
      <RowGroup>
        <RequestLinkRow
          firmId={firm.id}
          request={getCommonRequest(batch)}
          description={t('capture.batch.requestForAll')}
          onChange={(request) => void updateBatch(firm.id, { request })}
        />
        {hasImages && <ConsentRow />}
      </RowGroup>
      <View style={styles.category}>
        <Text aria-hidden variant="label">
          {categoryLabel}
        </Text>
        <CategoryChips
          label={categoryLabel}
          category={getCommonCategory(batch)}
          onChange={(category) => void updateBatch(firm.id, { category })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  category: { gap: spacing.xs },
});
