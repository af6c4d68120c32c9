import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Draft } from '@/src/features/capture/lib/draft';
import { getCategoryLabel } from '@/src/features/documents/lib/document-labels';
import { DOCUMENT_CATEGORIES } from '@/src/shared/lib/document-categories';
import { Chip } from '@/src/shared/ui/Chip';
import { spacing } from '@/src/theme/tokens';

interface CategoryChipsProps {
  label: string;
  category: Draft['category'] | undefined;
  onChange: (category: Draft['category']) => void;
}

export function CategoryChips({ label, category, onChange }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {DOCUMENT_CATEGORIES.map((option) => (
        <Chip
          key={option}
          label={getCategoryLabel(option, t)}
          isSelected={option === category}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
