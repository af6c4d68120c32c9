import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRequestBadge } from '@/src/features/requests/hooks/useRequestBadge';
import type { DocumentRequest } from '@/src/features/requests/lib/document-request';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { Banner } from '@/src/shared/feedback/Banner';
import { OfflineBanner } from '@/src/shared/feedback/OfflineBanner';
import { useDateFormatter } from '@/src/shared/hooks/useDateFormatter';
import { Badge } from '@/src/shared/ui/Badge';
import { Card } from '@/src/shared/ui/Card';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

export function RequestDescription({ request }: { request: DocumentRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const firmName = useCurrentWorkspace().name;
  const badge = useRequestBadge(request);
  const askedDate = formatShortDate(request.createdAt);

  return (
    <View style={styles.description}>
      <OfflineBanner />
      <Badge {...badge} />
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {request.title}
        </Text>
        <Text variant="label" color="textMuted">
          {request.dueDate
            ? t('requests.detail.dueAndAsked', {
                dueDate: formatShortDate(request.dueDate),
                askedDate,
              })
            : t('requests.detail.asked', { askedDate })}
        </Text>
      </View>
      {request.status === 'cancelled' && (
        <Banner
          tone="info"
          icon="information-outline"
          message={t('requests.detail.cancelled', { firmName })}
        />
      )}
      {request.note ? (
        <Card style={styles.text}>
          <Text variant="caption" color="textMuted">
            {t('requests.detail.noteFrom', { firmName })}
          </Text>
          <Text selectable>{request.note}</Text>
        </Card>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  description: { gap: spacing.md },
  text: { gap: spacing.xs },
});
