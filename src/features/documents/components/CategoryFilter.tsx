import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Schemas } from '@/src/api/types';
import { DOCUMENT_CATEGORIES } from '@/src/shared/lib/document-categories';
import { Chip } from '@/src/shared/ui/Chip';
import { spacing } from '@/src/theme/tokens';

interface CategoryFilterProps {
  /** Undefined selects every category. */
  value: Schemas['DocumentCategory'] | undefined;
  onChange: (category: Schemas['DocumentCategory'] | undefined) => void;
}

export function CategoryFilter({ value, onChange }: CategoryFilterProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('documents.detail.category')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...DOCUMENT_CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          label={t(`documents.categoryFilters.${category ?? 'all'}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
