import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RequestCounts } from '@/src/features/requests/lib/request-overview';
import { Card } from '@/src/shared/ui/Card';
import { ProgressBar } from '@/src/shared/ui/ProgressBar';
import { Text } from '@/src/shared/ui/Text';
import { radii, spacing } from '@/src/theme/tokens';

export function RequestSummaryCard({ counts }: { counts: RequestCounts }): ReactNode {
  const { t } = useTranslation();
  const { openCount, overdueCount, recentlyFulfilledCount: sentCount } = counts;
  const totalCount = openCount + sentCount;
  const progressText = t('requests.summary.progress', { sentCount, totalCount });

  return (
    <Card variant="brand" style={styles.card}>
      <View>
        <Text role="heading" variant="title" color="onSurfaceBrand">
          {t('requests.summary.title', { count: openCount })}
        </Text>
        <Text color="onSurfaceBrandMuted">
          {overdueCount > 0
            ? t('requests.summary.overdue', { count: overdueCount, progressText })
            : progressText}
        </Text>
      </View>
      <ProgressBar
        label={t('requests.summary.progressLabel')}
        progress={sentCount / totalCount}
        color="accent"
        trackColor="surfaceBrandInset"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.gutter, borderRadius: radii.sheet },
});
