import type { AppLockState } from '@/src/features/settings/stores/app-lock-store';
import { createRequiredContext } from '@/src/shared/lib/required-context';

export const [AppLockContext, useAppLock] = createRequiredContext<AppLockState>('AppLockContext');
