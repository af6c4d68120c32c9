import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { sizes } from '@/src/theme/tokens';

interface FulfilledToggleProps {
  requestCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function FulfilledToggle({
  requestCount,
  isExpanded,
  onPress,
}: FulfilledToggleProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.toggle}>
      <Text variant="label" color="textMuted" isBold style={styles.label}>
        {t('requests.sections.fulfilled', { requestCount })}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
