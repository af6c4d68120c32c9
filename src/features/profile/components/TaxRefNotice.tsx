import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Sheet } from '@/src/shared/feedback/Sheet';
import { Button } from '@/src/shared/ui/Button';
import { IconParagraph } from '@/src/shared/ui/IconParagraph';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { sizes, spacing } from '@/src/theme/tokens';

const TOPICS = [
  { name: 'purpose', icon: 'file-document-edit-outline' },
  { name: 'choice', icon: 'hand-back-right-outline' },
  { name: 'protection', icon: 'lock-outline' },
] as const;

/** The notice that must accompany a request for a tax file number. */
export function TaxRefNotice(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.summary}>
        <Text variant="caption" color="textMuted">
          {t('profile.notice.summary')}{' '}
          <Text variant="caption" color="primary" isBold style={styles.link}>
            {t('profile.notice.title')}
          </Text>
        </Text>
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title={t('profile.notice.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        {TOPICS.map(({ name, icon }) => (
          <IconParagraph
            key={name}
            icon={icon}
            title={t(`profile.notice.${name}.title`)}
            body={t(`profile.notice.${name}.body`)}
          />
        ))}
        <Button
          label={t('common.done')}
          variant="secondary"
          onPress={() => setIsSheetOpen(false)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.xs },
  link: { textDecorationLine: 'underline' },
});
