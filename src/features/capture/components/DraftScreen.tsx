import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCaptureSession,
  useDraftSelector,
} from '@/src/features/capture/hooks/useCaptureSession';
import { useFrozenValue } from '@/src/features/capture/hooks/useFrozenValue';
import { useNavigateBackWhen } from '@/src/features/capture/hooks/useNavigateBackWhen';
import { useReviewItems } from '@/src/features/capture/hooks/useReviewItems';
import { selectBatch } from '@/src/features/capture/lib/draft';
import { ConfirmationSheet } from '@/src/shared/feedback/ConfirmationSheet';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { navigateBack } from '@/src/shared/lib/navigation';
import { Button } from '@/src/shared/ui/Button';
import { IconButton } from '@/src/shared/ui/IconButton';

import { DraftForm } from './DraftForm';

/** Edits one draft of a batch. Each change is stored as it is made. */
export function DraftScreen(): ReactNode {
  const { t } = useTranslation();
  const { firmId, draftId } = useLocalSearchParams<{ firmId: string; draftId: string }>();
  const { draftStore } = useCaptureSession();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const drafts = useDraftSelector((state) => state.drafts);
  const isRemoved = !drafts.some(({ id }) => id === draftId);
  const items = useReviewItems(selectBatch(useFrozenValue(drafts, isRemoved), firmId));
  const item = items.find(({ draft }) => draft.id === draftId);
  useNavigateBackWhen(isRemoved);

  if (!item) return null;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('capture.batch.editTitle')}
          action={
            <IconButton
              icon="trash-can-outline"
              label={t('capture.batch.remove')}
              onPress={() => setIsConfirmingDiscard(true)}
            />
          }
        />
      }
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      <DraftForm item={item} />
      <ConfirmationSheet
        isOpen={isConfirmingDiscard}
        title={t('capture.discard.title', { count: 1 })}
        message={t('capture.discard.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keep')}
        isDestructive
        onConfirm={() => void draftStore.removeDrafts([item.draft])}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}
