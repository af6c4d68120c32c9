import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePageFile } from '@/src/features/documents/hooks/usePageFile';
import type { DocumentEntry } from '@/src/features/documents/lib/document-entry';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { Button } from '@/src/shared/ui/Button';
import { Icon } from '@/src/shared/ui/Icon';
import { IconButton } from '@/src/shared/ui/IconButton';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { Spinner } from '@/src/shared/ui/Spinner';
import { Text } from '@/src/shared/ui/Text';

/**
 * "Share" for an uploaded document, and "Save a copy" for an unsent one. The system's share sheet
 * takes one file, so a document with several pages lists them first.
 */
export function ShareButton({ entry }: { entry: DocumentEntry }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const share = usePageFile(entry, 'shareFile');
  const { pageCount } = entry.document;
  const buttonProps = {
    label: t(entry.job ? 'documents.files.saveCopy' : 'documents.files.share'),
    isLoading: share.isPending,
    onPress: () => (pageCount > 1 ? setIsSheetOpen(true) : share.run(0)),
  };

  return (
    <>
      {entry.job ? (
        <Button variant="secondary" {...buttonProps} />
      ) : (
        <IconButton icon="export-variant" {...buttonProps} />
      )}
      <Sheet isOpen={isSheetOpen} title={buttonProps.label} onClose={() => setIsSheetOpen(false)}>
        <Text color="textMuted">{t('documents.files.choosePage')}</Text>
        <RowGroup>
          {Array.from({ length: pageCount }, (_value, pageIndex) => (
            <PageRow key={pageIndex} entry={entry} pageIndex={pageIndex} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

function PageRow({ entry, pageIndex }: { entry: DocumentEntry; pageIndex: number }): ReactNode {
  const { t } = useTranslation();
  const share = usePageFile(entry, 'shareFile');

  return (
    <ListRow
      icon="file-image-outline"
      title={t('documents.pages.label', { pageNumber: pageIndex + 1 })}
      trailing={share.isPending ? <Spinner /> : <Icon name="export-variant" color="textMuted" />}
      onPress={() => share.run(pageIndex)}
    />
  );
}
