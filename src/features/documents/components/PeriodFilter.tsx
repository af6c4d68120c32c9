import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getShortPeriodLabel, type Period } from '@/src/features/documents/lib/periods';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { makeStyles } from '@/src/theme/make-styles';
import { radii, sizes, spacing } from '@/src/theme/tokens';

import { PeriodOptions } from './PeriodOptions';

// In a narrower window the label would leave too little room for the search field.
const MIN_WINDOW_WIDTH_FOR_LABEL = 360;

interface PeriodFilterProps {
  value: Period | null;
  onChange: (period: Period | null) => void;
}

export function PeriodFilter({ value, onChange }: PeriodFilterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = value ? getShortPeriodLabel(value, t) : t('documents.period.any');
  const contentColor = value ? 'onPrimary' : 'text';

  function handleSelect(period: Period | null): void {
    setIsSheetOpen(false);
    onChange(period);
  }

  return (
    <>
      <Touchable
        aria-label={t('documents.period.button', { period: label })}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, value && styles.activeButton]}
      >
        <Icon name="calendar-blank-outline" size={18} color={contentColor} />
        {width / fontScale >= MIN_WINDOW_WIDTH_FOR_LABEL && (
          <Text variant="label" color={contentColor} isBold>
            {label}
          </Text>
        )}
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title={t('documents.period.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <PeriodOptions selectedPeriod={value} onSelect={handleSelect} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minWidth: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  activeButton: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
