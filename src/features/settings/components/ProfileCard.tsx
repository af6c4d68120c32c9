import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/src/features/auth/hooks/useSession';
import { useProfile } from '@/src/features/profile/hooks/useProfile';
import { useIsLargeText } from '@/src/shared/hooks/useIsLargeText';
import { Avatar } from '@/src/shared/ui/Avatar';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { sizes, spacing } from '@/src/theme/tokens';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { email } = useSession();
  const fullName = useProfile()?.fullName;
  const isLargeText = useIsLargeText();

  return (
    <Card onPress={() => router.navigate('/settings/profile')} style={styles.card}>
      {!isLargeText && <Avatar name={fullName || email} shape="circle" size={sizes.control} />}
      <View style={styles.text}>
        <Text variant="subheading" numberOfLines={2}>
          {fullName || t('settings.account')}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
        <Text variant="label" color="primary" isBold>
          {t('settings.editProfile')}
        </Text>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
