import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { DraftFirm } from '@/src/features/capture/lib/draft';
import { showStorageError } from '@/src/features/capture/lib/storage-error';
import { showToast } from '@/src/shared/feedback/toast';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useIsOffline } from '@/src/shared/hooks/useIsOffline';
import { playHaptic } from '@/src/shared/lib/haptics';

import { useCaptureSession } from './useCaptureSession';

export function useSendBatch(firm: DraftFirm): { run: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const { sendBatch } = useCaptureSession();
  const isOffline = useIsOffline();

  return useAsyncAction(
    async () => {
      // A field shows its error only once it has lost the focus.
      Keyboard.dismiss();
      const result = await sendBatch(firm.id);
      if (result === 'invalid_field') showToast('error', t('capture.send.invalidField'));
      if (result !== 'queued') return;

      playHaptic('success');
      if (isOffline) showToast('info', t('capture.send.queuedOffline'));
      else showToast('success', t('capture.send.queued', { firmName: firm.name }));
    },
    (error) => showStorageError(error, t),
  );
}
