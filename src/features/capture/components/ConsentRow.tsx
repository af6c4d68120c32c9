import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCaptureSession, useDraftState } from '@/src/features/capture/hooks/useCaptureSession';
import { SwitchRow } from '@/src/shared/forms/SwitchRow';

export function ConsentRow({ isReading = false }: { isReading?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { draftStore } = useCaptureSession();
  const hasTextConsent = useDraftState((state) => state.hasTextConsent);
  const enabledDescription = t(isReading ? 'capture.consent.reading' : 'capture.consent.on');

  return (
    <SwitchRow
      icon="text-recognition"
      title={t('capture.consent.title')}
      description={hasTextConsent ? enabledDescription : t('capture.consent.off')}
      isOn={hasTextConsent}
      onChange={(isOn) => void draftStore.setTextConsent(isOn)}
    />
  );
}
