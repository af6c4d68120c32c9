import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProfileState } from '@/src/features/profile/hooks/useProfile';
import { LoadFailure } from '@/src/shared/feedback/LoadFailure';
import { Skeleton, SkeletonBlock } from '@/src/shared/feedback/Skeleton';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { sizes, spacing } from '@/src/theme/tokens';

import { ProfileForm } from './ProfileForm';

const SKELETON_LABEL_WIDTHS = [70, 50, 100, 160, 95];

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile, loadError, refreshProfile } = useProfileState((state) => state);

  if (profile) return <ProfileForm profile={profile} />;
  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />}>
      {loadError ? (
        <LoadFailure error={loadError} onRetry={() => void refreshProfile()} />
      ) : (
        <Skeleton>
          {SKELETON_LABEL_WIDTHS.map((labelWidth) => (
            <View key={labelWidth} style={styles.skeletonField}>
              <SkeletonBlock width={labelWidth} />
              <SkeletonBlock height={sizes.control} />
            </View>
          ))}
        </Skeleton>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletonField: { gap: spacing.sm, paddingVertical: 3 },
});
