import { useStore, type StoreApi } from 'zustand';

import type { Profile, ProfileState } from '@/src/features/profile/stores/profile-store';
import { createRequiredContext } from '@/src/shared/lib/required-context';

const [ProfileStoreContext, useProfileStore] =
  createRequiredContext<StoreApi<ProfileState>>('ProfileStoreContext');

export { ProfileStoreContext };

export function useProfileState<Selection>(select: (state: ProfileState) => Selection): Selection {
  return useStore(useProfileStore(), select);
}

/** Returns null until the profile has loaded in this session. */
export function useProfile(): Profile | null {
  return useProfileState((state) => state.profile);
}
