import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  listRejectedFields,
  profileFormSchema,
  toProfileFormValues,
  type ProfileFieldName,
  type ProfileFormOutput,
  type ProfileFormValues,
} from '@/src/features/profile/lib/profile-form';
import type { Profile } from '@/src/features/profile/stores/profile-store';
import { showToast } from '@/src/shared/feedback/toast';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { playHaptic } from '@/src/shared/lib/haptics';

import { useProfileState } from './useProfile';

export type ProfileFormControl = Control<ProfileFormValues, unknown, ProfileFormOutput>;

interface ProfileFormState {
  control: ProfileFormControl;
  isDirty: boolean;
  isSaving: boolean;
  /** Why the last save failed, unless a field shows the reason. */
  saveError: unknown;
  focusField: (name: ProfileFieldName) => void;
  submitForm: () => void;
}

export function useProfileForm(profile: Profile): ProfileFormState {
  const { t } = useTranslation();
  const updateProfile = useProfileState((state) => state.updateProfile);
  const { control, handleSubmit, reset, setError, setFocus } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: toProfileFormValues(profile),
    mode: 'onTouched',
  });
  const { isDirty, dirtyFields } = useFormState({ control });

  async function saveProfile(values: ProfileFormOutput): Promise<void> {
    Keyboard.dismiss();
    // An unedited field may have been changed on another phone since this form opened.
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name]) => dirtyFields[name as ProfileFieldName]),
    );
    try {
      reset(toProfileFormValues(await updateProfile(changes)));
      playHaptic('success');
      showToast('success', t('profile.saved'));
    } catch (error) {
      const rejectedFields = listRejectedFields(error);
      if (rejectedFields.length === 0) throw error;
      rejectedFields.forEach((name, index) =>
        setError(name, { type: 'server' }, { shouldFocus: index === 0 }),
      );
    }
  }

  const submission = useAsyncAction(() => handleSubmit(saveProfile)());

  return {
    control,
    isDirty,
    isSaving: submission.isPending,
    saveError: submission.error,
    focusField: setFocus,
    submitForm: submission.run,
  };
}
