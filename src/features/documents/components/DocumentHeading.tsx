import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DocumentEntry } from '@/src/features/documents/lib/document-entry';
import {
  formatDocumentTotal,
  getDocumentTitle,
} from '@/src/features/documents/lib/document-labels';
import { UploadBadge } from '@/src/features/uploads/components/UploadBadge';
import { useDateFormatter } from '@/src/shared/hooks/useDateFormatter';
import { Badge } from '@/src/shared/ui/Badge';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

const MIN_TITLE_WIDTH = 180;

export function DocumentHeading({ entry }: { entry: DocumentEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  const { document, job, sentAt } = entry;
  const total = formatDocumentTotal(document);
  const uploadTime = { date: formatShortDate(sentAt), time: formatTime(sentAt) };

  return (
    <View style={styles.row}>
      <View style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <Text role="heading" variant="heading">
          {getDocumentTitle(document, t)}
        </Text>
        {job ? (
          <UploadBadge job={job} />
        ) : (
          <Badge tone="success" icon="check" label={t('documents.uploadedAt', uploadTime)} />
        )}
      </View>
      {total !== null && (
        <Text variant="title" isTabular style={styles.total}>
          {total}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  total: { maxWidth: '100%' },
});
