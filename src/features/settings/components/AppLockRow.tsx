import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/device/services';
import { useAppLock } from '@/src/features/settings/hooks/useAppLock';
import { showToast } from '@/src/shared/feedback/toast';
import { SwitchRow } from '@/src/shared/forms/SwitchRow';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useSystemSetting } from '@/src/shared/hooks/useSystemSetting';

export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const { deviceAuthenticator } = useServices();
  const { isEnabled, enableLock, disableLock } = useAppLock();
  const hasScreenLock = useSystemSetting(deviceAuthenticator.isAvailable).value !== false;

  const change = useAsyncAction(
    async (shouldEnable: boolean) => {
      if (!shouldEnable) await disableLock();
      else if (hasScreenLock) await enableLock(t('settings.appLock.enablePrompt'));
      else showToast('info', t('settings.appLock.setScreenLockFirst'));
    },
    () => showToast('error', t('settings.notSaved')),
  );

  return (
    <SwitchRow
      icon="fingerprint"
      title={t('settings.appLock.title')}
      description={t(
        hasScreenLock ? 'settings.appLock.description' : 'settings.appLock.noScreenLock',
      )}
      isOn={isEnabled}
      onChange={change.run}
    />
  );
}
