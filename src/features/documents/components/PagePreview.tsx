import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePageFile } from '@/src/features/documents/hooks/usePageFile';
import type { DocumentEntry } from '@/src/features/documents/lib/document-entry';
import { Icon } from '@/src/shared/ui/Icon';
import { Spinner } from '@/src/shared/ui/Spinner';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { makeStyles } from '@/src/theme/make-styles';
import { BAR_MAX_FONT_SCALE, radii, spacing } from '@/src/theme/tokens';

import { PageImage } from './PageImage';
import { Pager } from './Pager';

/** A press opens an image in the page viewer, and a PDF in the system's viewer. */
export function PagePreview({ entry }: { entry: DocumentEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visiblePageIndex, setVisiblePageIndex] = useState(0);
  const systemViewer = usePageFile(entry, 'openInViewer');
  const { id: documentId, pageCount, mimeType } = entry.document;
  const isPdf = mimeType === 'application/pdf';
  const position = t('documents.pages.position', { pageNumber: visiblePageIndex + 1, pageCount });

  function openPage(pageIndex: number): void {
    if (isPdf) systemViewer.run(pageIndex);
    else
      router.navigate({
        pathname: '/documents/[documentId]/pages',
        params: { documentId, pageIndex },
      });
  }

  function getActionLabel(pageIndex: number): string {
    if (isPdf) return t('documents.files.openPdf');
    return t('documents.pages.fullScreen', { pageNumber: pageIndex + 1 });
  }

  return (
    <View style={styles.frame}>
      <Pager
        pageCount={pageCount}
        onPageChange={setVisiblePageIndex}
        renderPage={(pageIndex, size) => (
          <Touchable
            aria-label={getActionLabel(pageIndex)}
            onPress={() => openPage(pageIndex)}
            style={size}
          >
            <PageImage entry={entry} pageIndex={pageIndex} variant="preview" />
          </Touchable>
        )}
      />
      <View style={styles.pill}>
        {systemViewer.isPending ? (
          <Spinner color="onSurfaceBrand" />
        ) : (
          <Icon
            name={isPdf ? 'open-in-new' : 'magnify-plus-outline'}
            size={16}
            color="onSurfaceBrand"
          />
        )}
        {(isPdf || pageCount > 1) && (
          <Text
            variant="caption"
            color="onSurfaceBrand"
            isBold
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {isPdf ? t('documents.files.openPdf') : position}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    aspectRatio: 1.15,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  pill: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
