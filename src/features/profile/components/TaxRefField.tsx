import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfileFormControl } from '@/src/features/profile/hooks/useProfileForm';
import { Banner } from '@/src/shared/feedback/Banner';
import { TextField } from '@/src/shared/forms/TextField';
import { Chip } from '@/src/shared/ui/Chip';
import { spacing } from '@/src/theme/tokens';

import { ProfileField } from './ProfileField';

interface TaxRefFieldProps {
  control: ProfileFormControl;
  maskedTaxRef: string | null;
  onSubmitEditing: () => void;
}

/** A saved number is known only by its mask, so it can be replaced or removed but not edited. */
export function TaxRefField({
  control,
  maskedTaxRef,
  onSubmitEditing,
}: TaxRefFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'taxRef' }).field;
  const [shouldFocus, setShouldFocus] = useState(false);

  function clearSavedNumber(intent: 'replace' | 'remove'): void {
    setShouldFocus(intent === 'replace');
    onChange('');
  }

  if (maskedTaxRef !== null && value === null) {
    return (
      <View>
        <TextField
          label={t('profile.fields.taxRef')}
          isOptional
          value={maskedTaxRef}
          readOnly
          trailingIcon="lock-outline"
        />
        <View style={styles.actions}>
          <Chip
            label={t('profile.taxRef.replace')}
            icon="pencil-outline"
            onPress={() => clearSavedNumber('replace')}
          />
          <Chip
            label={t('profile.taxRef.remove')}
            icon="trash-can-outline"
            onPress={() => clearSavedNumber('remove')}
          />
        </View>
      </View>
    );
  }

  return (
    <View style={styles.editor}>
      <ProfileField
        control={control}
        name="taxRef"
        isOptional
        autoFocus={shouldFocus}
        trailingIcon="lock-outline"
        inputMode="numeric"
        autoComplete="off"
        importantForAutofill="no"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmitEditing}
      />
      {maskedTaxRef !== null && (
        <Banner
          tone="info"
          icon="information-outline"
          message={t(value?.trim() ? 'profile.taxRef.willReplace' : 'profile.taxRef.willRemove', {
            lastDigits: maskedTaxRef.replace(/\D/g, ''),
          })}
          action={{ label: t('profile.taxRef.undo'), onPress: () => onChange(null) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingTop: 2 },
  editor: { gap: spacing.sm },
});
