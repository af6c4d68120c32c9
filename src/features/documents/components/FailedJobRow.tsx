import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  formatDocumentTotal,
  getDocumentTitle,
} from '@/src/features/documents/lib/document-labels';
import { useUploadQueue } from '@/src/features/uploads/hooks/useUploads';
import type { UploadJob } from '@/src/features/uploads/lib/upload-job';
import { Badge } from '@/src/shared/ui/Badge';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { sizes, spacing } from '@/src/theme/tokens';

import { DocumentRow } from './DocumentRow';

const MIN_DOCUMENT_WIDTH = 150;

interface FailedJobRowProps {
  job: UploadJob;
  thumbnail: ReactNode;
  onPress: () => void;
}

/** Two controls: the document, and Retry, which takes the whole column of the amount. */
export function FailedJobRow({ job, thumbnail, onPress }: FailedJobRowProps): ReactNode {
  const { t } = useTranslation();
  const { retryJob } = useUploadQueue();
  const { fontScale } = useWindowDimensions();
  const { document, lastError } = job;
  const total = formatDocumentTotal(document);

  return (
    <View style={styles.row}>
      <View style={[styles.document, { flexBasis: MIN_DOCUMENT_WIDTH * fontScale }]}>
        <DocumentRow
          document={{ ...document, total: null }}
          thumbnail={thumbnail}
          description={`${t('uploads.failed')} · ${t(`uploads.reasons.${lastError ?? 'rejected'}`)}`}
          descriptionColor="danger"
          onPress={onPress}
        />
      </View>
      <Touchable
        aria-label={t('documents.retryDocument', { title: getDocumentTitle(document, t) })}
        onPress={() => retryJob(document.id)}
        style={styles.retry}
      >
        {total !== null && (
          <Text isBold isTabular>
            {total}
          </Text>
        )}
        <View>
          <Badge tone="danger" icon="refresh" label={t('common.retry')} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  document: { flexGrow: 1, flexShrink: 1 },
  retry: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
