import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRouteDocument } from '@/src/features/documents/hooks/useRouteDocument';
import type { DocumentEntry } from '@/src/features/documents/lib/document-entry';
import { DiscardButton } from '@/src/features/uploads/components/DiscardButton';
import { UploadStatus } from '@/src/features/uploads/components/UploadStatus';
import { useUploadQueue } from '@/src/features/uploads/hooks/useUploads';
import { Banner } from '@/src/shared/feedback/Banner';
import { Columns } from '@/src/shared/layout/Columns';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { navigateBack } from '@/src/shared/lib/navigation';
import { Button } from '@/src/shared/ui/Button';
import { spacing } from '@/src/theme/tokens';

import { DocumentFallback } from './DocumentFallback';
import { DocumentFieldList } from './DocumentFieldList';
import { DocumentHeading } from './DocumentHeading';
import { PagePreview } from './PagePreview';
import { ShareButton } from './ShareButton';

interface DocumentDetailScreenProps {
  /** The firm's requests. An unsent document has only the id of its request. */
  requests: { id: string; title: string }[];
}

export function DocumentDetailScreen({ requests }: DocumentDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const { entry, error, reload } = useRouteDocument();

  if (!entry) return <DocumentFallback error={error} onRetry={reload} />;

  const { document, job } = entry;
  const requestTitle =
    job === null
      ? document.requestTitle
      : requests.find(({ id }) => id === document.requestId)?.title;

  return (
    <Screen
      header={
        <ScreenHeader title={t('documents.title')} action={!job && <ShareButton entry={entry} />} />
      }
      footer={<DocumentActions entry={entry} />}
    >
      {job?.state === 'failed' && <UploadStatus job={job} />}
      <PagePreview entry={entry} />
      <DocumentHeading entry={entry} />
      {job && job.state !== 'failed' && <UploadStatus job={job} />}
      {job === null && document.isPasswordProtected && (
        <Banner
          tone="warning"
          icon="lock-outline"
          message={t('documents.detail.passwordProtected')}
        />
      )}
      <DocumentFieldList document={document} requestTitle={requestTitle} />
    </Screen>
  );
}

function DocumentActions({ entry }: { entry: DocumentEntry }): ReactNode {
  const { t } = useTranslation();
  const { retryJob } = useUploadQueue();
  const documentId = entry.document.id;

  if (entry.job === null) {
    return (
      <Button
        label={t('documents.detail.ask')}
        variant="secondary"
        icon="message-text-outline"
        onPress={() => router.dismissTo({ pathname: '/messages', params: { documentId } })}
      />
    );
  }
  return (
    <View style={styles.actions}>
      {entry.job.state === 'failed' && (
        <Button label={t('common.retry')} icon="refresh" onPress={() => retryJob(documentId)} />
      )}
      <Columns>
        <ShareButton entry={entry} />
        <DiscardButton jobId={documentId} onDiscarded={navigateBack} />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
