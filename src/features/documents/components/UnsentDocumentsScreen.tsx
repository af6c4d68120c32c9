import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toJobEntry } from '@/src/features/documents/lib/document-entry';
import { DiscardButton } from '@/src/features/uploads/components/DiscardButton';
import { useJobsWithoutWorkspace } from '@/src/features/uploads/hooks/useUploads';
import type { UploadJob } from '@/src/features/uploads/lib/upload-job';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { Columns } from '@/src/shared/layout/Columns';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { navigateBack } from '@/src/shared/lib/navigation';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

import { DocumentRow } from './DocumentRow';
import { DocumentThumbnail } from './DocumentThumbnail';
import { ShareButton } from './ShareButton';

const MIN_BUTTON_WIDTH = 130;

/** The documents that can no longer be sent. It needs no workspace. */
export function UnsentDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const jobs = useJobsWithoutWorkspace();

  return (
    <Screen header={<ScreenHeader title={t('documents.unsent.title')} />}>
      {jobs.length > 0 ? (
        <Text color="textMuted">{t('documents.unsent.message')}</Text>
      ) : (
        <>
          <EmptyState
            icon="check"
            title={t('documents.unsent.emptyTitle')}
            message={t('documents.unsent.emptyMessage')}
          />
          <Button label={t('common.done')} onPress={navigateBack} />
        </>
      )}
      {jobs.map((job) => (
        <UnsentDocumentCard key={job.document.id} job={job} />
      ))}
    </Screen>
  );
}

function UnsentDocumentCard({ job }: { job: UploadJob }): ReactNode {
  const { t } = useTranslation();
  const { document, filePaths, firm, lastError } = job;
  const reason = lastError === 'record_unreadable' ? lastError : 'membership_removed';

  return (
    <Card style={styles.card}>
      <DocumentRow
        document={document}
        thumbnail={<DocumentThumbnail filePath={filePaths[0]} mimeType={document.mimeType} />}
      />
      <Text variant="label" color="warning" style={styles.reason}>
        {t(`uploads.explanations.${reason}`, { firmName: firm.name })}
      </Text>
      <Columns minColumnWidth={MIN_BUTTON_WIDTH}>
        <ShareButton entry={toJobEntry(job)} />
        <DiscardButton jobId={document.id} />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  reason: { paddingBottom: spacing.md },
});
