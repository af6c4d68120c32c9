import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/src/shared/feedback/ConfirmationSheet';

/** Asks before the back button, Android back or an iOS swipe leaves the screen. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      title={t('profile.unsaved.title')}
      message={t('profile.unsaved.message')}
      confirmLabel={t('profile.unsaved.discard')}
      cancelLabel={t('profile.unsaved.keepEditing')}
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
