import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/src/api/types';
import type { SummaryResult } from '@/src/features/documents/hooks/useDocumentSummary';
import { Skeleton, SkeletonBlock } from '@/src/shared/feedback/Skeleton';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { formatMoney } from '@/src/shared/lib/money';
import { Card } from '@/src/shared/ui/Card';
import { Text } from '@/src/shared/ui/Text';
import { sizes, spacing } from '@/src/theme/tokens';

const TOTAL_MAX_FONT_SCALE = 1.25;
const MIN_FIGURES_WIDTH = 130;

interface ResultSummaryProps {
  summary: SummaryResult;
  /** A total over every category and year means nothing, so only filtered results show one. */
  hasTotals: boolean;
  periodLabel: string | null;
  action: ReactNode;
}

export function ResultSummary({
  summary: { value, error },
  hasTotals,
  periodLabel,
  action,
}: ResultSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const Container = hasTotals ? Card : View;
  const countText = value && t('documents.count', { count: value.count });

  useAnnouncement(hasTotals ? countText : undefined);

  return (
    <Container style={[styles.row, hasTotals ? styles.card : styles.countRow]}>
      <View style={[styles.figures, { flexBasis: MIN_FIGURES_WIDTH * fontScale }]}>
        {periodLabel !== null && <Text isBold>{periodLabel}</Text>}
        {value || error ? (
          <Text variant="label" color="textMuted">
            {countText ?? t('documents.noSummary')}
          </Text>
        ) : (
          <Skeleton>
            <SkeletonBlock width={120} />
            {hasTotals && <SkeletonBlock width={96} height={22} />}
          </Skeleton>
        )}
      </View>
      {action}
      {hasTotals && value?.totals.map((total) => <CurrencyTotal key={total.currency} {...total} />)}
    </Container>
  );
}

function CurrencyTotal({ currency, total, gstAmount }: Schemas['CurrencyTotal']): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.total}>
      <Text
        variant="title"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={TOTAL_MAX_FONT_SCALE}
      >
        {formatMoney(total, currency)}
      </Text>
      {Number(gstAmount) !== 0 && (
        <Text variant="label" color="textMuted">
          {t('documents.includedGst', { amount: formatMoney(gstAmount, currency) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  card: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  countRow: { minHeight: sizes.touchTarget, marginBottom: -spacing.md },
  figures: { flexGrow: 1, flexShrink: 1 },
  total: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
