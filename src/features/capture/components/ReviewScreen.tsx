import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDraftSelector,
  usePickerSelector,
} from '@/src/features/capture/hooks/useCaptureSession';
import { useFrozenValue } from '@/src/features/capture/hooks/useFrozenValue';
import { useNavigateBackWhen } from '@/src/features/capture/hooks/useNavigateBackWhen';
import { useReviewItems } from '@/src/features/capture/hooks/useReviewItems';
import { useSendBatch } from '@/src/features/capture/hooks/useSendBatch';
import { MAX_BATCH_SIZE, selectBatch, type DraftFirm } from '@/src/features/capture/lib/draft';
import { getCommonRequest } from '@/src/features/capture/lib/review-items';
import { useWorkspaces } from '@/src/features/workspaces/hooks/useWorkspaces';
import { Banner } from '@/src/shared/feedback/Banner';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { Button } from '@/src/shared/ui/Button';

import { AddMoreButton } from './AddMoreButton';
import { BatchFooter } from './BatchFooter';
import { BatchList } from './BatchList';
import { ExitGuard } from './ExitGuard';
import { SingleReview } from './SingleReview';

/** Reviews the batch of the firm in the route, which need not be the current workspace. */
export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { firmId } = useLocalSearchParams<{ firmId: string }>();
  const firm = useWorkspaces().find(({ id }) => id === firmId);

  if (firm) return <FirmReview key={firm.id} firm={firm} />;
  return (
    <Screen header={<ScreenHeader leadingButton="close" />}>
      <Banner tone="info" icon="information-outline" message={t('errors.membership_required')} />
    </Screen>
  );
}

function FirmReview({ firm }: { firm: DraftFirm }): ReactNode {
  const { t } = useTranslation();
  const drafts = useDraftSelector((state) => state.drafts);
  const incomingDraftIds = useDraftSelector((state) => state.incomingDraftIds);
  const openSourceSheet = usePickerSelector((state) => state.openSourceSheet);
  const sending = useSendBatch(firm);

  const currentBatch = selectBatch(drafts, firm.id);
  const isEmpty = currentBatch.length === 0 && incomingDraftIds.length === 0;
  const isBeingQueued = currentBatch.some(({ isSubmitted }) => isSubmitted);
  const isSending = sending.isPending || isBeingQueued;
  useNavigateBackWhen(isEmpty);

  // The screen keeps its content while the drafts move to the upload queue and while it closes.
  const batch = selectBatch(useFrozenValue(drafts, isEmpty || isBeingQueued), firm.id);
  const items = useReviewItems(batch);
  const documentCount = new Set([...batch.map(({ id }) => id), ...incomingDraftIds]).size;
  const canAddMore = documentCount < MAX_BATCH_SIZE && !isSending;
  const batchProps = { firm, items, documentCount };

  function addDocuments(): void {
    openSourceSheet({ firm, request: getCommonRequest(batch) ?? null }, { isContinuous: true });
  }

  return (
    <>
      {documentCount > 1 ? (
        <Screen
          isScrollable={false}
          isDisabled={isSending}
          header={
            <ScreenHeader
              leadingButton="close"
              title={t('capture.batch.title', { documentCount })}
              action={canAddMore && <AddMoreButton onPress={addDocuments} />}
            />
          }
          footer={<BatchFooter {...batchProps} isSending={isSending} onSend={sending.run} />}
        >
          <BatchList {...batchProps} />
        </Screen>
      ) : (
        <Screen
          isDisabled={isSending}
          header={<ScreenHeader leadingButton="close" title={t('capture.review.title')} />}
          footer={
            <Button
              icon="send"
              label={t('capture.send.toFirm', { firmName: firm.name })}
              isLoading={isSending}
              onPress={sending.run}
            />
          }
        >
          <SingleReview item={items[0]} />
        </Screen>
      )}
      <ExitGuard
        isEnabled={!isEmpty && !isSending}
        firmId={firm.id}
        documentCount={documentCount}
      />
    </>
  );
}
