import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/src/shared/feedback/OfflineBanner';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { SectionHeading } from '@/src/shared/ui/SectionHeading';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

import { AppearanceRow } from './AppearanceRow';
import { AppLockRow } from './AppLockRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { LanguageRow } from './LanguageRow';
import { NotificationsRow } from './NotificationsRow';
import { ProfileCard } from './ProfileCard';
import { SignOutSheet } from './SignOutSheet';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <OfflineBanner />
      <ProfileCard />
      <SectionHeading title={t('settings.preferencesHeading')} />
      <RowGroup>
        <NotificationsRow />
        <LanguageRow />
        <AppearanceRow />
      </RowGroup>
      <SectionHeading title={t('settings.privacyHeading')} />
      <RowGroup>
        <AppLockRow />
        <ListRow
          icon="shield-check-outline"
          title={t('settings.privacy.title')}
          description={t('auth.privacyNote')}
          onPress={() => router.navigate('/settings/privacy')}
        />
      </RowGroup>
      <SectionHeading title={t('settings.account')} />
      <RowGroup>
        <ListRow
          icon="logout"
          title={t('common.signOut')}
          trailing={false}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('settings.deletion.action')}
          trailing={false}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center" style={styles.version}>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={() => setOpenSheet(null)} />
      <DeleteAccountSheet
        isOpen={openSheet === 'deleteAccount'}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { paddingTop: spacing.sm },
});
