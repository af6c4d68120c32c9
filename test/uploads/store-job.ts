import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import type { Schemas } from '@/src/api/types';
import { openUserData } from '@/src/features/auth/lib/user-data';
import { systemClock } from '@/src/features/uploads/lib/clock';
import { createJobStorage } from '@/src/features/uploads/lib/job-storage';
import { TEST_USER } from '@/test/fixtures';
import type { TestApp } from '@/test/test-app';

import { createJobInput } from './job-input';

/** Stores an unsent document for Harbour Accounting, which the app finds at its next launch. */
export async function storeJob(
  { services: { fileStorage } }: TestApp,
  fields: Partial<Schemas['DocumentCreate']>,
  pages = ['page'],
) {
  const storage = createJobStorage({
    userId: TEST_USER.id,
    userData: openUserData(TEST_USER.id, AsyncStorage, fileStorage),
    fileStorage,
    clock: systemClock,
    runExclusively: pLimit(1),
  });
  const jobs = await storage.loadJobs();
  await storage.addJob(createJobInput(fileStorage, fields, pages), jobs.length + 1);
}
