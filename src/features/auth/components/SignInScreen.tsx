import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/src/api/api-error';
import { useAuth } from '@/src/features/auth/hooks/useAuth';
import { emailFormSchema } from '@/src/features/auth/lib/sign-in-input';
import { useLanguage } from '@/src/i18n/i18n';
import { ErrorText } from '@/src/shared/forms/ErrorText';
import { TextField } from '@/src/shared/forms/TextField';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { Screen } from '@/src/shared/layout/Screen';
import { getErrorMessage } from '@/src/shared/lib/error-message';
import { Button } from '@/src/shared/ui/Button';
import { Icon } from '@/src/shared/ui/Icon';
import { Logo } from '@/src/shared/ui/Logo';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

import { CornerCircle } from './CornerCircle';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const requestCode = useAuth((state) => state.requestCode);
  const resumeCodeRequest = useAuth((state) => state.resumeCodeRequest);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const submission = useAsyncAction(
    handleSubmit(async ({ email }) => {
      await requestCode(email, language);
      router.push('/verify-code');
    }),
  );

  const openCodeScreen = handleSubmit(({ email }) => {
    resumeCodeRequest(email);
    router.navigate('/verify-code');
  });

  const isEmailInvalid = fieldState.invalid || hasErrorCode(submission.error, 'validation_failed');
  const requestError = isEmailInvalid ? null : submission.error;

  return (
    <Screen decoration={<CornerCircle />}>
      <View style={styles.brand}>
        <Logo />
        <Text variant="title">{t('common.appName')}</Text>
      </View>
      <Text role="heading" variant="display">
        {t('auth.signInTitle')}
      </Text>
      <Text color="textMuted">{t('auth.signInMessage')}</Text>
      <View style={styles.form}>
        <TextField
          label={t('auth.email')}
          value={field.value}
          onChangeText={(text) => {
            field.onChange(text);
            submission.clearError();
          }}
          onSubmitEditing={() => submission.run()}
          errorMessage={isEmailInvalid ? t('auth.invalidEmail') : null}
          trailingIcon="email-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        <ErrorText message={requestError ? getErrorMessage(requestError, t) : null} />
        <Button
          label={t('auth.sendCode')}
          isLoading={submission.isPending}
          onPress={submission.run}
        />
        <Button
          label={t('auth.enterEarlierCode')}
          variant="text"
          onPress={() => void openCodeScreen()}
        />
      </View>
      <View style={styles.privacyNote}>
        <Icon name="shield-check-outline" size={18} color="textMuted" />
        <Text variant="label" color="textMuted" style={styles.privacyText}>
          {t('auth.privacyNote')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  form: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.lg },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
