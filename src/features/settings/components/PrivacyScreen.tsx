import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { navigateBack } from '@/src/shared/lib/navigation';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { IconParagraph } from '@/src/shared/ui/IconParagraph';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

const TOPICS = [
  { name: 'access', icon: 'eye-outline' },
  { name: 'textReading', icon: 'text-recognition' },
  { name: 'taxRef', icon: 'lock-outline' },
  { name: 'phone', icon: 'cellphone' },
  { name: 'emails', icon: 'email-outline' },
  { name: 'retention', icon: 'archive-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('settings.privacy.title')} />}>
      <Card variant="brand" style={styles.summary}>
        <Icon name="shield-check-outline" size={32} color="accent" />
        <Text role="heading" variant="title" color="onSurfaceBrand">
          {t('auth.privacyNote')}
        </Text>
        <Text color="onSurfaceBrandMuted">{t('settings.privacy.summary')}</Text>
      </Card>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name}>
          <IconParagraph
            icon={icon}
            title={t(`settings.privacy.${name}.title`)}
            body={t(`settings.privacy.${name}.body`)}
          />
        </Card>
      ))}
      <Button label={t('common.done')} variant="secondary" onPress={navigateBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.gutter },
});
