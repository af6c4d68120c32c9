import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type FlatList } from 'react-native';

import { usePageFile } from '@/src/features/documents/hooks/usePageFile';
import { useRouteDocument } from '@/src/features/documents/hooks/useRouteDocument';
import type { DocumentEntry } from '@/src/features/documents/lib/document-entry';
import { getDocumentTitle } from '@/src/features/documents/lib/document-labels';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { ThemeProvider } from '@/src/theme/ThemeProvider';

import { DocumentFallback } from './DocumentFallback';
import { PageImage } from './PageImage';
import { Pager } from './Pager';
import { ZoomableView } from './ZoomableView';

export function PageViewerScreen(): ReactNode {
  const { entry, error, reload } = useRouteDocument();
  const pageIndex = Number(useLocalSearchParams<{ pageIndex?: string }>().pageIndex);

  if (!entry) return <DocumentFallback error={error} onRetry={reload} />;
  const isInRange = pageIndex >= 0 && pageIndex < entry.document.pageCount;
  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar style="light" />
      <PageViewer entry={entry} initialPageIndex={isInRange ? Math.floor(pageIndex) : 0} />
    </ThemeProvider>
  );
}

interface PageViewerProps {
  entry: DocumentEntry;
  initialPageIndex: number;
}

function PageViewer({ entry, initialPageIndex }: PageViewerProps): ReactNode {
  const { t } = useTranslation();
  const pagerRef = useRef<FlatList<number>>(null);
  const [visiblePageIndex, setVisiblePageIndex] = useState(initialPageIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const systemViewer = usePageFile(entry, 'openInViewer');
  const { pageCount } = entry.document;

  function showPage(index: number): void {
    setIsZoomed(false);
    pagerRef.current?.scrollToIndex({ index, animated: false });
    AccessibilityInfo.announceForAccessibility(
      t('documents.pages.label', { pageNumber: index + 1 }),
    );
  }

  const openButton = (
    <IconButton
      icon="open-in-new"
      label={t('documents.files.openInViewer')}
      isLoading={systemViewer.isPending}
      onPress={() => systemViewer.run(visiblePageIndex)}
    />
  );

  const pageControls = (
    <View style={styles.pageControls}>
      <IconButton
        icon="chevron-left"
        label={t('documents.pages.previous')}
        isDisabled={visiblePageIndex === 0}
        onPress={() => showPage(visiblePageIndex - 1)}
      />
      <Text isBold>
        {t('documents.pages.position', { pageNumber: visiblePageIndex + 1, pageCount })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('documents.pages.next')}
        isDisabled={visiblePageIndex === pageCount - 1}
        onPress={() => showPage(visiblePageIndex + 1)}
      />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          leadingButton="close"
          title={getDocumentTitle(entry.document, t)}
          action={openButton}
        />
      }
      footer={pageCount > 1 && pageControls}
    >
      <Pager
        ref={pagerRef}
        pageCount={pageCount}
        initialPageIndex={initialPageIndex}
        isSwipeEnabled={!isZoomed}
        onPageChange={setVisiblePageIndex}
        renderPage={(pageIndex, size) => (
          <ZoomableView size={size} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
            <PageImage entry={entry} pageIndex={pageIndex} variant="zoomable" />
          </ZoomableView>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pageControls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
