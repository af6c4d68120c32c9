import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import { createApiClient } from '@/src/api/api-client';
import { openUserData } from '@/src/features/auth/lib/user-data';
import { systemClock } from '@/src/features/uploads/lib/clock';
import { createUploadQueue } from '@/src/features/uploads/stores/upload-queue';

import { HARBOUR_FIRM, TEST_USER } from './fixtures';
import type { TestApp } from './test-app';

/** Stores one queued receipt, which the app finds at its next launch. */
export async function storeUploadJob({ apiUrl, fileStorage }: TestApp['services']) {
  const queue = createUploadQueue({
    api: createApiClient(apiUrl),
    userId: TEST_USER.id,
    userData: openUserData(TEST_USER.id, AsyncStorage, fileStorage),
    fileStorage,
    clock: systemClock,
    runExclusively: pLimit(1),
  });
  await queue.startQueue();
  await queue.enqueueUploadJob({
    firm: HARBOUR_FIRM,
    document: { id: 'document-1', category: 'receipt', mimeType: 'image/jpeg', pageCount: 1 },
    sourceUris: [fileStorage.addTemporaryFile('receipt')],
    firstFileSha256: null,
  });
  queue.stopQueue();
}
