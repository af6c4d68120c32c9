import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CURRENCIES } from '@/src/features/capture/lib/currencies';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { RadioRow } from '@/src/shared/forms/RadioRow';
import { Icon } from '@/src/shared/ui/Icon';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { sizes, spacing } from '@/src/theme/tokens';

interface CurrencyButtonProps {
  currency: string;
  onChange: (currency: string) => void;
}

export function CurrencyButton({ currency, onChange }: CurrencyButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('capture.fields.currency');

  return (
    <>
      <Touchable
        aria-label={`${label}, ${currency}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="label" color="primary" isBold>
          {currency}
        </Text>
        <Icon name="chevron-down" size={16} color="primary" />
      </Touchable>
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {CURRENCIES.map(({ code }) => (
            <RadioRow
              key={code}
              title={t(`capture.currencies.${code}`)}
              description={code}
              isSelected={code === currency}
              onPress={() => {
                onChange(code);
                setIsOpen(false);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginLeft: -spacing.sm,
    paddingRight: spacing.sm,
  },
});
