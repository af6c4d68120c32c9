import type { TFunction } from 'i18next';
import { AccessibilityInfo } from 'react-native';

import { hasErrorCode } from '@/src/api/api-error';
import { showToast } from '@/src/shared/feedback/toast';
import { getErrorMessage } from '@/src/shared/lib/error-message';

/** The bubble already shows that the message was not sent, so only a refusal needs its reason. */
export function reportSendError(error: unknown, t: TFunction): void {
  if (hasErrorCode(error, 'network_error', 'timeout')) {
    AccessibilityInfo.announceForAccessibility(t('messages.status.failed'));
  } else {
    showToast('error', getErrorMessage(error, t));
  }
}
