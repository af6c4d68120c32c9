import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProfileForm } from '@/src/features/profile/hooks/useProfileForm';
import type { Profile } from '@/src/features/profile/stores/profile-store';
import { OfflineBanner } from '@/src/shared/feedback/OfflineBanner';
import { ErrorText } from '@/src/shared/forms/ErrorText';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { getErrorMessage } from '@/src/shared/lib/error-message';
import { Button } from '@/src/shared/ui/Button';
import { spacing } from '@/src/theme/tokens';

import { ProfileField } from './ProfileField';
import { TaxRefField } from './TaxRefField';
import { TaxRefNotice } from './TaxRefNotice';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

export function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { control, isDirty, isSaving, saveError, focusField, submitForm } = useProfileForm(profile);

  return (
    <Screen
      header={<ScreenHeader title={t('profile.title')} />}
      footer={
        <View style={styles.footer}>
          <ErrorText message={saveError ? getErrorMessage(saveError, t) : null} />
          <Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />
        </View>
      }
    >
      <OfflineBanner />
      <View style={[styles.fields, isSaving && styles.savingFields]}>
        <ProfileField
          control={control}
          name="fullName"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => focusField('phone')}
        />
        <ProfileField
          control={control}
          name="phone"
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => focusField('address')}
        />
        <ProfileField
          control={control}
          name="address"
          multiline
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <View>
          <TaxRefField
            control={control}
            maskedTaxRef={profile.maskedTaxRef}
            onSubmitEditing={() => focusField('businessNumber')}
          />
          <TaxRefNotice />
        </View>
        <ProfileField
          control={control}
          name="businessNumber"
          isOptional
          inputMode="numeric"
          autoComplete="off"
          enterKeyHint="done"
        />
      </View>
      <UnsavedChangesGuard isDirty={isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  // The response replaces the values, and would discard text typed in the meantime.
  savingFields: { pointerEvents: 'none' },
  footer: { gap: spacing.md },
});
