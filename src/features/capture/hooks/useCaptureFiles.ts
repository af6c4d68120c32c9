import { useTranslation } from 'react-i18next';

import type { PickerState } from '@/src/features/capture/stores/picker-store';
import { showToast } from '@/src/shared/feedback/toast';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';

import { usePickerSelector } from './useCaptureSession';

interface CaptureAction {
  run: (...parameters: Parameters<PickerState['captureFiles']>) => void;
  isPending: boolean;
}

export function useCaptureFiles(): CaptureAction {
  const { t } = useTranslation();
  const captureFiles = usePickerSelector((state) => state.captureFiles);

  return useAsyncAction(captureFiles, () => showToast('error', t('capture.sources.failed')));
}
