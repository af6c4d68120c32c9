import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/src/device/services';
import { useProfileState } from '@/src/features/profile/hooks/useProfile';
import { Banner } from '@/src/shared/feedback/Banner';
import { showToast } from '@/src/shared/feedback/toast';
import { SwitchRow } from '@/src/shared/forms/SwitchRow';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useSystemSetting } from '@/src/shared/hooks/useSystemSetting';
import { getErrorMessage } from '@/src/shared/lib/error-message';
import { Icon } from '@/src/shared/ui/Icon';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Spinner } from '@/src/shared/ui/Spinner';
import { spacing } from '@/src/theme/tokens';

/** The switch also governs emails, so it stays usable when the phone's permission is denied. */
export function NotificationsRow(): ReactNode {
  const { t } = useTranslation();
  const { notifier, systemUi } = useServices();
  const { profile, loadError, refreshProfile, updateProfile } = useProfileState((state) => state);
  const permission = useSystemSetting(notifier.getPermission);
  const [requestedValue, setRequestedValue] = useState(false);

  async function requestPermission(): Promise<void> {
    await notifier.requestPermission();
    permission.reload();
  }

  const change = useAsyncAction(
    async (notificationsEnabled: boolean) => {
      setRequestedValue(notificationsEnabled);
      // Reminders are scheduled when the profile changes, so the permission comes first.
      if (notificationsEnabled) await requestPermission();
      await updateProfile({ notificationsEnabled });
    },
    (error) => showToast('error', getErrorMessage(error, t)),
  );

  const rowProps = {
    icon: 'bell-outline',
    title: t('settings.notifications.title'),
    description: t('settings.notifications.description'),
  } as const;

  if (!profile && loadError) {
    return (
      <ListRow
        {...rowProps}
        description={t('settings.notifications.notLoaded')}
        trailing={<Icon name="refresh" color="textMuted" />}
        onPress={() => void refreshProfile()}
      />
    );
  }
  if (!profile) return <ListRow {...rowProps} trailing={<Spinner />} />;

  const isOn = change.isPending ? requestedValue : profile.notificationsEnabled;
  const permissionAction =
    permission.value === 'denied'
      ? {
          label: t('settings.notifications.openSettings'),
          onPress: () => void systemUi.openAppSettings(),
        }
      : { label: t('settings.notifications.allow'), onPress: () => void requestPermission() };
  return (
    <>
      <SwitchRow {...rowProps} isOn={isOn} onChange={change.run} />
      {isOn && permission.value && permission.value !== 'granted' && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            icon="bell-off-outline"
            isStacked
            message={t('settings.notifications.blocked')}
            action={permissionAction}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: spacing.md },
});
