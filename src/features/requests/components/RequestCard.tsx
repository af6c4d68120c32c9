import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRequestBadge } from '@/src/features/requests/hooks/useRequestBadge';
import { useUnsentRequestDocumentCount } from '@/src/features/requests/hooks/useUnsentRequestDocumentCount';
import { isOverdue, type DocumentRequest } from '@/src/features/requests/lib/document-request';
import { useToday } from '@/src/shared/hooks/useToday';
import { Badge } from '@/src/shared/ui/Badge';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

export function RequestCard({ request }: { request: DocumentRequest }): ReactNode {
  const { t } = useTranslation();
  const badge = useRequestBadge(request);
  const isRequestOverdue = isOverdue(request, useToday());
  const unsentCount = useUnsentRequestDocumentCount(request.id);

  return (
    <Card
      variant={isRequestOverdue ? 'danger' : 'plain'}
      onPress={() => router.navigate(`/requests/${request.id}`)}
      style={styles.card}
    >
      <View style={styles.content}>
        <Text variant="subheading" color={isRequestOverdue ? 'danger' : 'text'} numberOfLines={3}>
          {request.title}
        </Text>
        {request.note ? (
          <Text variant="label" color="textMuted" numberOfLines={2}>
            {request.note}
          </Text>
        ) : null}
        <View style={styles.badges}>
          <Badge {...badge} />
          {unsentCount > 0 && (
            <Badge
              label={t('requests.unsentDocuments', { count: unsentCount })}
              icon="cloud-upload-outline"
              tone="warning"
            />
          )}
        </View>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
