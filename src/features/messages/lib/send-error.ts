import type { TFunction } from 'i18next';
import { AccessibilityInfo } from 'react-native';

import { hasErrorCode } from '@/src/api/api-error';
import { MessageNotStoredError } from '@/src/features/messages/stores/outbox-store';
import { showToast } from '@/src/shared/feedback/toast';
import { getErrorMessage } from '@/src/shared/lib/error-message';

/** The bubble already shows that the message was not sent, so a lost connection needs no toast. */
export function reportSendError(error: unknown, t: TFunction): void {
  if (hasErrorCode(error, 'network_error', 'timeout')) {
    AccessibilityInfo.announceForAccessibility(t('messages.status.failed'));
  } else if (error instanceof MessageNotStoredError) {
    showToast('error', t('messages.notStored'));
  } else {
    showToast('error', getErrorMessage(error, t));
  }
}
