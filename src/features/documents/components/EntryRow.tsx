import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentEntry } from '@/src/features/documents/lib/document-entry';
import { UploadBadge } from '@/src/features/uploads/components/UploadBadge';
import { Badge } from '@/src/shared/ui/Badge';

import { DocumentRow } from './DocumentRow';
import { DocumentThumbnail } from './DocumentThumbnail';
import { FailedJobRow } from './FailedJobRow';

interface EntryRowProps {
  entry: DocumentEntry;
  onPress: () => void;
}

export function EntryRow({ entry, onPress }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { document, job } = entry;

  if (job === null) {
    return (
      <DocumentRow
        document={document}
        thumbnail={<DocumentThumbnail firmId={document.firmId} document={document} />}
        badge={<Badge tone="success" icon="check" label={t('documents.uploaded')} />}
        onPress={onPress}
      />
    );
  }

  const thumbnail = <DocumentThumbnail filePath={job.filePaths[0]} mimeType={document.mimeType} />;
  if (job.state === 'failed') {
    return <FailedJobRow job={job} thumbnail={thumbnail} onPress={onPress} />;
  }
  return (
    <DocumentRow
      document={document}
      thumbnail={thumbnail}
      badge={<UploadBadge job={job} />}
      onPress={onPress}
    />
  );
}
