import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCaptureSession,
  useDraftSelector,
} from '@/src/features/capture/hooks/useCaptureSession';
import { findReviewIssue, type ReviewItem } from '@/src/features/capture/lib/review-items';
import { SwitchRow } from '@/src/shared/forms/SwitchRow';

/** With `item`, it also reports how the reading of that document went. */
export function ConsentRow({ item }: { item?: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const { draftStore } = useCaptureSession();
  const hasTextConsent = useDraftSelector((state) => state.hasTextConsent);

  function getDescription(): string {
    if (!hasTextConsent) return t('capture.consent.off');
    if (item?.isProcessing) return t('capture.consent.reading');
    const isBlank = item && findReviewIssue(item) === 'missing_all';
    return t(isBlank ? 'capture.consent.nothingFound' : 'capture.consent.on');
  }

  return (
    <SwitchRow
      icon="text-recognition"
      title={t('capture.consent.title')}
      description={getDescription()}
      isOn={hasTextConsent}
      onChange={(isOn) => void draftStore.setTextConsent(isOn)}
    />
  );
}
