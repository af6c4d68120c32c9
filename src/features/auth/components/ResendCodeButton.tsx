import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAuth } from '@/src/features/auth/hooks/useAuth';
import { useSecondsUntil } from '@/src/features/auth/hooks/useSecondsUntil';
import { useLanguage } from '@/src/i18n/i18n';
import { showToast } from '@/src/shared/feedback/toast';
import { ErrorText } from '@/src/shared/forms/ErrorText';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { getErrorMessage } from '@/src/shared/lib/error-message';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

const RESEND_DELAY_MS = 60_000;

interface ResendCodeButtonProps {
  email: string;
  requestedAtMs: number;
  onResent: () => void;
}

export function ResendCodeButton({
  email,
  requestedAtMs,
  onResent,
}: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const requestCode = useAuth((state) => state.requestCode);
  const remainingSeconds = useSecondsUntil(requestedAtMs + RESEND_DELAY_MS);

  const resend = useAsyncAction(async () => {
    await requestCode(email, language);
    showToast('success', t('auth.codeResent'));
    onResent();
  });

  if (remainingSeconds > 0) {
    return (
      <Text variant="label" color="textMuted" isTabular style={styles.countdown}>
        {t('auth.resendIn', { time: formatCountdown(remainingSeconds) })}
      </Text>
    );
  }
  return (
    <>
      <Button
        label={t('auth.resend')}
        variant="secondary"
        isLoading={resend.isPending}
        onPress={resend.run}
      />
      <ErrorText message={resend.error ? getErrorMessage(resend.error, t) : null} />
    </>
  );
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  countdown: { marginTop: spacing.md },
});
