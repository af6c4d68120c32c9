import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/src/api/api-client';
import type { Schemas } from '@/src/api/types';

export type Profile = Schemas['UserResponse'];
type ProfileChanges = Schemas['UserUpdate'];

export interface ProfileState {
  /** Null until the first load succeeds. It is never written to the phone's storage. */
  profile: Profile | null;
  /** Why the last load failed, or null. */
  loadError: unknown;
  refreshProfile: () => Promise<void>;
  updateProfile: (changes: ProfileChanges) => Promise<Profile>;
}

export function createProfileStore(api: ApiClient): StoreApi<ProfileState> {
  // Each response holds the whole profile, so updates must complete in the order they started.
  const runExclusively = pLimit(1);

  return createStore<ProfileState>((set, get) => ({
    profile: null,
    loadError: null,

    refreshProfile: async () => {
      const previousProfile = get().profile;
      set({ loadError: null });
      try {
        const profile = await api.get('/me');
        // An update that completed meanwhile is newer than this response.
        if (get().profile === previousProfile) set({ profile });
      } catch (loadError) {
        set({ loadError });
      }
    },

    updateProfile: (changes) =>
      runExclusively(async () => {
        const profile = await api.patch('/me', { body: changes });
        set({ profile });
        return profile;
      }),
  }));
}
