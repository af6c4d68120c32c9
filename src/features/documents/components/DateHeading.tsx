import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HeadingItem } from '@/src/features/documents/lib/list-items';
import { useDateFormatter } from '@/src/shared/hooks/useDateFormatter';
import { SectionHeading } from '@/src/shared/ui/SectionHeading';
import { spacing } from '@/src/theme/tokens';

const TITLE_KEYS = {
  unsent: 'documents.unsentHeading',
  today: 'documents.headings.today',
  yesterday: 'documents.headings.yesterday',
} as const;

export function DateHeading({ item: { section, sentAt } }: { item: HeadingItem }): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  const title =
    typeof section === 'number'
      ? t('documents.headings.month', { month: formatMonth(sentAt) })
      : t(TITLE_KEYS[section]);

  return (
    <View style={styles.heading}>
      <SectionHeading title={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
