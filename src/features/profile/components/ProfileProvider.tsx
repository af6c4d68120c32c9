import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApi } from '@/src/api/api-context';
import { ProfileStoreContext } from '@/src/features/profile/hooks/useProfile';
import { createProfileStore } from '@/src/features/profile/stores/profile-store';
import { useLanguage } from '@/src/i18n/i18n';
import { useOnResume } from '@/src/shared/hooks/useOnResume';

/** Keeps the profile current, and its `locale` equal to the app's language for the emails. */
export function ProfileProvider({ children }: PropsWithChildren): ReactNode {
  const api = useApi();
  const language = useLanguage();
  const [store] = useState(() => createProfileStore(api));
  const { profile, refreshProfile, updateProfile } = useStore(store);

  useEffect(() => {
    void refreshProfile();
  }, [refreshProfile]);

  useOnResume(() => void refreshProfile());

  useEffect(() => {
    if (profile === null || profile.locale === language) return;
    // After a failure, the next refresh replaces `profile` and so repeats this update.
    updateProfile({ locale: language }).catch(() => null);
  }, [profile, language, updateProfile]);

  return <ProfileStoreContext value={store}>{children}</ProfileStoreContext>;
}
