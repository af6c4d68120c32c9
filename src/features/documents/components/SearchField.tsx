import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { TextField } from '@/src/shared/forms/TextField';
import { Icon } from '@/src/shared/ui/Icon';
import { Touchable } from '@/src/shared/ui/Touchable';
import { sizes } from '@/src/theme/tokens';

const MAX_SEARCH_LENGTH = 200;
const MIN_WINDOW_WIDTH_FOR_HINT = 300;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isFullHintVisible = width / fontScale >= MIN_WINDOW_WIDTH_FOR_HINT;

  return (
    <TextField
      label={t('documents.search.label')}
      isLabelHidden
      placeholder={t(isFullHintVisible ? 'documents.search.hint' : 'documents.search.shortHint')}
      leadingIcon="magnify"
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        value !== '' && (
          <Touchable
            aria-label={t('documents.search.clear')}
            onPress={() => onChange('')}
            style={styles.clearButton}
          >
            <Icon name="close-circle" size={20} color="textMuted" />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
