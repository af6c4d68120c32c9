import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getPeriodLabel,
  getShortPeriodLabel,
  listFinancialYears,
  listQuarters,
  type Period,
} from '@/src/features/documents/lib/periods';
import { RadioRow } from '@/src/shared/forms/RadioRow';
import { useToday } from '@/src/shared/hooks/useToday';
import { Columns } from '@/src/shared/layout/Columns';
import { Chip } from '@/src/shared/ui/Chip';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { SectionHeading } from '@/src/shared/ui/SectionHeading';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

const MIN_YEAR_CHIP_WIDTH = 96;

interface PeriodOptionsProps {
  selectedPeriod: Period | null;
  onSelect: (period: Period | null) => void;
}

export function PeriodOptions({ selectedPeriod, onSelect }: PeriodOptionsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const quarterDescriptions = [
    t('documents.period.currentQuarter'),
    t('documents.period.previousQuarter'),
  ];

  function getOptionProps(period: Period | null): { isSelected: boolean; onPress: () => void } {
    return {
      isSelected:
        period?.dateFrom === selectedPeriod?.dateFrom && period?.kind === selectedPeriod?.kind,
      onPress: () => onSelect(period),
    };
  }

  return (
    <View role="radiogroup" style={styles.options}>
      <RowGroup>
        <RadioRow title={t('documents.period.any')} {...getOptionProps(null)} />
      </RowGroup>
      <SectionHeading title={t('documents.period.quarters')} />
      <RowGroup>
        {listQuarters(today).map((quarter, index) => (
          <RadioRow
            key={quarter.dateFrom}
            title={getPeriodLabel(quarter, t)}
            description={quarterDescriptions[index]}
            {...getOptionProps(quarter)}
          />
        ))}
      </RowGroup>
      <SectionHeading title={t('documents.period.financialYears')} />
      <Columns minColumnWidth={MIN_YEAR_CHIP_WIDTH}>
        {listFinancialYears(today).map((year) => (
          <Chip
            key={year.dateFrom}
            label={getShortPeriodLabel(year, t)}
            {...getOptionProps(year)}
          />
        ))}
      </Columns>
      <Text variant="caption" color="textMuted">
        {t('documents.period.explanation')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
