import type { TFunction } from 'i18next';

import { StorageFullError } from '@/src/device/file-storage';
import { showToast } from '@/src/shared/feedback/toast';

export function showStorageError(error: unknown, t: TFunction): void {
  showToast(
    'error',
    t(error instanceof StorageFullError ? 'capture.storageFull' : 'errors.unknown'),
  );
}
