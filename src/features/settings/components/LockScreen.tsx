import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { useAppLock } from '@/src/features/settings/hooks/useAppLock';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { SheetHost } from '@/src/shared/feedback/SheetHost';
import { ErrorText } from '@/src/shared/forms/ErrorText';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { Screen } from '@/src/shared/layout/Screen';
import { getErrorMessage } from '@/src/shared/lib/error-message';
import { Button } from '@/src/shared/ui/Button';
import { spacing } from '@/src/theme/tokens';

import { SignOutSheet } from './SignOutSheet';

/** Prompts once when it appears. After a cancelled prompt, only the button prompts again. */
export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { unlockApp } = useAppLock();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);
  const unlock = useAsyncAction(() => unlockApp(t('settings.appLock.unlockPrompt')));
  const showInitialPrompt = useEffectEvent(unlock.run);

  useEffect(() => {
    Keyboard.dismiss();
    showInitialPrompt();
  }, []);

  useEffect(() => {
    // Android back would otherwise navigate the hidden screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('settings.appLock.lockedTitle')}
      style={StyleSheet.absoluteFill}
    >
      <SheetHost>
        <Screen>
          <EmptyState
            icon="lock-outline"
            title={t('settings.appLock.lockedTitle')}
            message={t('settings.appLock.lockedMessage')}
          />
          <ErrorText message={unlock.error ? getErrorMessage(unlock.error, t) : null} />
          <View style={styles.actions}>
            <Button
              label={t('settings.appLock.unlock')}
              icon="lock-open-outline"
              isLoading={unlock.isPending}
              onPress={unlock.run}
            />
            <Button
              label={t('common.signOut')}
              variant="text"
              onPress={() => setIsSignOutSheetOpen(true)}
            />
          </View>
        </Screen>
        <SignOutSheet isOpen={isSignOutSheetOpen} onClose={() => setIsSignOutSheetOpen(false)} />
      </SheetHost>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
});
