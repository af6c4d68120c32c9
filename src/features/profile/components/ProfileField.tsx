import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileFormControl } from '@/src/features/profile/hooks/useProfileForm';
import type { ProfileFieldName } from '@/src/features/profile/lib/profile-form';
import { TextField, type TextFieldProps } from '@/src/shared/forms/TextField';

interface ProfileFieldProps extends Omit<TextFieldProps, 'label'> {
  control: ProfileFormControl;
  name: ProfileFieldName;
}

export function ProfileField({ control, name, ...inputProps }: ProfileFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const errorKey = name === 'fullName' && error?.type === 'too_small' ? 'nameRequired' : name;

  return (
    <TextField
      ref={ref}
      label={t(`profile.fields.${name}`)}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error && t(`profile.errors.${errorKey}`)}
      autoCorrect={false}
      {...inputProps}
    />
  );
}
