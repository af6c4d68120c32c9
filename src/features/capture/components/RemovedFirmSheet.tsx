import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCaptureSession,
  useDraftSelector,
} from '@/src/features/capture/hooks/useCaptureSession';
import { selectBatch, type DraftFirm } from '@/src/features/capture/lib/draft';
import { openReview } from '@/src/features/capture/lib/navigation';
import { UNASSIGNED_FIRM } from '@/src/features/capture/lib/recovered-draft';
import { useWorkspaces } from '@/src/features/workspaces/hooks/useWorkspaces';
import { ConfirmationSheet } from '@/src/shared/feedback/ConfirmationSheet';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { Button } from '@/src/shared/ui/Button';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { Text } from '@/src/shared/ui/Text';

import { PageCopyRow } from './PageCopyRow';

/** Asks what becomes of the drafts for a firm that removed the client. Closing it keeps them. */
export function RemovedFirmSheet({ firm }: { firm: DraftFirm }): ReactNode {
  const { t } = useTranslation();
  const { draftStore, moveDrafts } = useCaptureSession();
  const workspaces = useWorkspaces();
  const drafts = useDraftSelector((state) => state.drafts);
  const batch = selectBatch(drafts, firm.id);
  const dismissedFirmIds = useDraftSelector((state) => state.dismissedFirmIds);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function moveBatch(newFirm: DraftFirm): void {
    moveDrafts(batch, newFirm);
    openReview(newFirm.id);
  }

  return (
    <>
      <Sheet
        isOpen={!dismissedFirmIds.includes(firm.id) && !isConfirmingDiscard}
        title={t('capture.removedFirm.title', { count: batch.length })}
        onClose={() => draftStore.setState({ dismissedFirmIds: [...dismissedFirmIds, firm.id] })}
      >
        <Text color="textMuted">
          {firm.id === UNASSIGNED_FIRM.id
            ? t('capture.removedFirm.recoveredMessage')
            : t('capture.removedFirm.message', { firmName: firm.name })}
        </Text>
        <RowGroup>
          {batch.flatMap((draft) =>
            draft.pages.map((page) => <PageCopyRow key={page.id} draft={draft} page={page} />),
          )}
        </RowGroup>
        {workspaces.map((workspace) => (
          <Button
            key={workspace.id}
            label={t('capture.removedFirm.move', { firmName: workspace.name })}
            variant="secondary"
            onPress={() => moveBatch(workspace)}
          />
        ))}
        <Button
          label={t('common.discard')}
          variant="dangerText"
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </Sheet>
      <ConfirmationSheet
        isOpen={isConfirmingDiscard}
        title={t('capture.discard.title', { count: batch.length })}
        message={t('capture.discard.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keep')}
        isDestructive
        onConfirm={() => void draftStore.removeDrafts(batch)}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
