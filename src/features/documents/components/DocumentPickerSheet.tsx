import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentEntries } from '@/src/features/documents/hooks/useDocumentEntries';
import { useSearchFilter } from '@/src/features/documents/hooks/useSearchFilter';
import type { UploadedDocument } from '@/src/features/documents/lib/document-entry';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { Sheet } from '@/src/shared/feedback/Sheet';

import { DocumentList } from './DocumentList';
import { NoDocuments } from './NoDocuments';
import { SearchField } from './SearchField';

interface DocumentPickerProps {
  firmId: string;
  onSelect: (document: UploadedDocument) => void;
}

interface DocumentPickerSheetProps extends Pick<DocumentPickerProps, 'onSelect'> {
  isOpen: boolean;
  /** Called on dismissal, and before `onSelect`. */
  onClose: () => void;
}

/** Lets the client choose one of the current workspace's uploaded documents. */
export function DocumentPickerSheet({
  isOpen,
  onSelect,
  onClose,
}: DocumentPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useCurrentWorkspace();

  function handleSelect(document: UploadedDocument): void {
    onClose();
    onSelect(document);
  }

  return (
    <Sheet isOpen={isOpen} title={t('documents.pickerTitle')} isFullHeight onClose={onClose}>
      <DocumentPicker firmId={workspace.id} onSelect={handleSelect} />
    </Sheet>
  );
}

function DocumentPicker({ firmId, onSelect }: DocumentPickerProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useSearchFilter(searchText);
  const list = useDocumentEntries(firmId, { search });

  return (
    <DocumentList
      list={{ ...list, entries: list.entries.filter(({ job }) => job === null) }}
      header={<SearchField value={searchText} onChange={setSearchText} />}
      emptyState={<NoDocuments isFiltered={search !== undefined} />}
      onEntryPress={({ document, job }) => {
        if (job === null) onSelect(document);
      }}
    />
  );
}
