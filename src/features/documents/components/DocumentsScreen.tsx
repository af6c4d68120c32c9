import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDocumentEntries } from '@/src/features/documents/hooks/useDocumentEntries';
import { useDocumentSummary } from '@/src/features/documents/hooks/useDocumentSummary';
import { useExportDocuments } from '@/src/features/documents/hooks/useExportDocuments';
import { useSearchFilter } from '@/src/features/documents/hooks/useSearchFilter';
import { hasFilters, type DocumentFilters } from '@/src/features/documents/lib/document-filters';
import { getPeriodLabel, type Period } from '@/src/features/documents/lib/periods';
import { UnsentBanner } from '@/src/features/uploads/components/UnsentBanner';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { Button } from '@/src/shared/ui/Button';
import { Chip } from '@/src/shared/ui/Chip';
import { spacing } from '@/src/theme/tokens';

import { CategoryFilter } from './CategoryFilter';
import { DocumentList } from './DocumentList';
import { NoDocuments } from './NoDocuments';
import { PeriodFilter } from './PeriodFilter';
import { ResultSummary } from './ResultSummary';
import { SearchField } from './SearchField';

interface DocumentsScreenProps {
  notices: ReactNode;
  onCapture: () => void;
}

export function DocumentsScreen({ notices, onCapture }: DocumentsScreenProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useCurrentWorkspace();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<DocumentFilters['category']>();
  const [period, setPeriod] = useState<Period | null>(null);
  const search = useSearchFilter(searchText);
  const filters = { category, search, dateFrom: period?.dateFrom, dateTo: period?.dateTo };
  const isFiltered = hasFilters(filters);
  const list = useDocumentEntries(workspace.id, filters);
  const summary = useDocumentSummary(workspace.id, filters);
  const exportAction = useExportDocuments();

  function clearFilters(): void {
    setSearchText('');
    setCategory(undefined);
    setPeriod(null);
  }

  const header = (
    <>
      <View style={styles.filters}>
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField value={searchText} onChange={setSearchText} />
          </View>
          <PeriodFilter value={period} onChange={setPeriod} />
        </View>
        <CategoryFilter value={category} onChange={setCategory} />
      </View>
      {notices}
      <UnsentBanner firmId={workspace.id} />
      {list.entries.some(({ job }) => job === null) && (
        <ResultSummary
          summary={summary}
          hasTotals={isFiltered}
          periodLabel={period && getPeriodLabel(period, t)}
          action={
            <Chip
              icon={exportAction.isPending ? 'timer-sand' : 'tray-arrow-down'}
              label={t(exportAction.isPending ? 'documents.exporting' : 'documents.export')}
              onPress={() => exportAction.run(workspace, filters)}
            />
          }
        />
      )}
    </>
  );

  const emptyState = (
    <NoDocuments isFiltered={isFiltered}>
      {isFiltered ? (
        <Button
          label={t('documents.noResults.action')}
          variant="secondary"
          onPress={clearFilters}
        />
      ) : (
        <Button label={t('documents.empty.action')} onPress={onCapture} />
      )}
    </NoDocuments>
  );

  return (
    <DocumentList list={list} header={header} emptyState={emptyState} onRefresh={summary.reload} />
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs },
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  searchField: { flex: 1 },
});
