import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { usePickerSelector } from '@/src/features/capture/hooks/useCaptureSession';
import { MAX_PAGE_COUNT, type Draft } from '@/src/features/capture/lib/draft';
import { Icon } from '@/src/shared/ui/Icon';
import { Spinner } from '@/src/shared/ui/Spinner';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { makeStyles } from '@/src/theme/make-styles';
import { BAR_MAX_FONT_SCALE, radii, spacing } from '@/src/theme/tokens';

import { DraftPageImage } from './DraftPageImage';
import { PageSheet } from './PageSheet';

export const PAGE_TILE_SIZE = { width: 84, height: 108 };

export function PageStrip({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openSourceSheet = usePickerSelector((state) => state.openSourceSheet);
  const [selectedPageId, setSelectedPageId] = useState<string | null>(null);
  const pageCount = draft.pages.length;
  const isFull = pageCount >= MAX_PAGE_COUNT;
  const addLabel = t(isFull ? 'capture.pages.limit' : 'capture.pages.add');

  return (
    <View style={styles.strip}>
      <FlatList
        horizontal
        data={draft.pages}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.strip}
        renderItem={({ item: page, index }) => (
          <Touchable
            aria-label={t('capture.pages.title', { pageNumber: index + 1, pageCount })}
            disabled={page.kind === 'pending'}
            onPress={() => setSelectedPageId(page.id)}
            style={styles.tile}
          >
            {page.kind === 'pending' ? (
              <Spinner />
            ) : (
              <DraftPageImage path={page.path} contentFit="cover" />
            )}
            <View style={styles.badge}>
              {pageCount > 1 && (
                <Text variant="caption" color="onSurfaceBrand" isBold maxFontSizeMultiplier={1}>
                  {index + 1}
                </Text>
              )}
              <Icon name="crop" size={14} color="onSurfaceBrand" />
            </View>
          </Touchable>
        )}
      />
      <Touchable
        aria-label={addLabel}
        disabled={isFull}
        onPress={() =>
          openSourceSheet({ firm: draft.firm, request: draft.request, draftId: draft.id })
        }
        style={[styles.tile, styles.addTile]}
      >
        {!isFull && <Icon name="plus" color="primary" />}
        <Text
          variant="label"
          color="primary"
          align="center"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {addLabel}
        </Text>
      </Touchable>
      <PageSheet draft={draft} pageId={selectedPageId} onClose={() => setSelectedPageId(null)} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { flexDirection: 'row', gap: 10 },
  list: { flexGrow: 0, borderRadius: radii.tile },
  tile: {
    ...PAGE_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint,
  },
  addTile: {
    padding: spacing.xs,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    height: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceBrand,
  },
}));
