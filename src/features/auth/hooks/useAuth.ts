import { useStore, type StoreApi } from 'zustand';

import type { AuthState } from '@/src/features/auth/stores/auth-store';
import { createRequiredContext } from '@/src/shared/lib/required-context';

export const [AuthStoreContext, useAuthStore] =
  createRequiredContext<StoreApi<AuthState>>('AuthStoreContext');

export function useAuth<Selection>(select: (state: AuthState) => Selection): Selection {
  return useStore(useAuthStore(), select);
}
