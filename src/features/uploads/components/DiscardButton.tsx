import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadQueue } from '@/src/features/uploads/hooks/useUploads';
import { ConfirmationSheet } from '@/src/shared/feedback/ConfirmationSheet';
import { showToast } from '@/src/shared/feedback/toast';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { getErrorMessage } from '@/src/shared/lib/error-message';
import { Button } from '@/src/shared/ui/Button';

interface DiscardButtonProps {
  jobId: string;
  onDiscarded?: () => void;
}

export function DiscardButton({ jobId, onDiscarded }: DiscardButtonProps): ReactNode {
  const { t } = useTranslation();
  const { discardJob } = useUploadQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useAsyncAction(
    async () => {
      await discardJob(jobId);
      showToast('success', t('uploads.discard.done'));
      onDiscarded?.();
    },
    (error) => showToast('error', getErrorMessage(error, t)),
  );

  return (
    <>
      <Button
        label={t('common.discard')}
        variant="dangerText"
        isLoading={discard.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('uploads.discard.title')}
        message={t('uploads.discard.message')}
        confirmLabel={t('uploads.discard.confirm')}
        cancelLabel={t('uploads.discard.cancel')}
        isDestructive
        onConfirm={discard.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
