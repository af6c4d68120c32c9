import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/src/api/api-error';
import { useAuth } from '@/src/features/auth/hooks/useAuth';
import { CODE_LENGTH } from '@/src/features/auth/lib/sign-in-input';
import { useLanguage } from '@/src/i18n/i18n';
import { ErrorText } from '@/src/shared/forms/ErrorText';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { getErrorMessage } from '@/src/shared/lib/error-message';
import { playHaptic } from '@/src/shared/lib/haptics';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

import { CodeInput } from './CodeInput';
import { CornerCircle } from './CornerCircle';
import { ResendCodeButton } from './ResendCodeButton';

export function VerifyCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const codeRequest = useAuth((state) => state.codeRequest);
  const verifyCode = useAuth((state) => state.verifyCode);
  const [code, setCode] = useState('');

  const verification = useAsyncAction(verifyCode, (error) => {
    playHaptic('warning');
    if (hasErrorCode(error, 'invalid_code')) setCode('');
  });

  if (!codeRequest) return null;
  const { email, requestedAtMs } = codeRequest;

  function handleCodeChange(newCode: string): void {
    setCode(newCode);
    verification.clearError();
    if (newCode.length === CODE_LENGTH) verification.run(email, newCode, language);
  }

  return (
    <Screen decoration={<CornerCircle />} header={<ScreenHeader />}>
      <Text role="heading" variant="display" style={styles.title}>
        {t('auth.codeTitle')}
      </Text>
      <View style={styles.recipient}>
        <Text color="textMuted">{t('auth.codeMessage')}</Text>
        <Text isBold>{email}</Text>
      </View>
      <CodeInput
        code={code}
        isInvalid={hasErrorCode(verification.error, 'invalid_code')}
        onChange={handleCodeChange}
      />
      <ErrorText message={verification.error ? getErrorMessage(verification.error, t) : null} />
      {code.length === CODE_LENGTH && (
        <Button
          label={t('auth.signIn')}
          isLoading={verification.isPending}
          onPress={() => verification.run(email, code, language)}
        />
      )}
      <ResendCodeButton
        email={email}
        requestedAtMs={requestedAtMs}
        onResent={() => handleCodeChange('')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.gutter },
  recipient: { marginBottom: spacing.md },
});
