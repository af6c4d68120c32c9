import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useCaptureFiles } from '@/src/features/capture/hooks/useCaptureFiles';
import { useCaptureSession } from '@/src/features/capture/hooks/useCaptureSession';
import { useFrozenValue } from '@/src/features/capture/hooks/useFrozenValue';
import { movePage, type Draft } from '@/src/features/capture/lib/draft';
import { ConfirmationSheet } from '@/src/shared/feedback/ConfirmationSheet';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { Columns } from '@/src/shared/layout/Columns';
import { Button } from '@/src/shared/ui/Button';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { makeStyles } from '@/src/theme/make-styles';
import { radii, spacing } from '@/src/theme/tokens';

import { DraftPageImage } from './DraftPageImage';

const PREVIEW_HEIGHT_RATIO = 0.52;

interface PageSheetProps {
  draft: Draft;
  /** Null closes the sheet. */
  pageId: string | null;
  onClose: () => void;
}

/** Shows one page large, with everything that can be done to it. */
export function PageSheet({ draft, pageId, onClose }: PageSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { draftStore } = useCaptureSession();
  const capture = useCaptureFiles();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const displayedPageId = useFrozenValue(pageId, pageId === null);
  const { id: draftId, firm, request, pages } = draft;
  const pageIndex = pages.findIndex(({ id }) => id === displayedPageId);
  const page = pages[pageIndex];

  if (page?.kind !== 'image') return null;

  const openCropScreen = (): void => {
    onClose();
    router.navigate({ pathname: '/capture/crop', params: { draftId, pageId: page.id } });
  };
  const retakePhoto = (): void => {
    onClose();
    capture.run('camera', { firm, request, draftId, replacedPageId: page.id });
  };
  const moveToIndex = (targetIndex: number): void =>
    void draftStore.updateDraft(draftId, (currentDraft) => ({
      pages: movePage(currentDraft.pages, page.id, targetIndex),
    }));
  const removePage = (): void => {
    onClose();
    void draftStore.replacePage(draftId, page.id, []);
  };

  return (
    <>
      <Sheet
        isOpen={pageId !== null && !isConfirmingRemoval}
        title={t('capture.pages.title', { pageNumber: pageIndex + 1, pageCount: pages.length })}
        onClose={onClose}
      >
        <View style={[styles.preview, { height: height * PREVIEW_HEIGHT_RATIO }]}>
          <DraftPageImage path={page.path} contentFit="contain" />
        </View>
        {pages.length > 1 && (
          <View style={styles.orderActions}>
            <IconButton
              icon="arrow-left"
              label={t('capture.pages.moveEarlier')}
              isDisabled={pageIndex === 0}
              onPress={() => moveToIndex(pageIndex - 1)}
            />
            <IconButton
              icon="arrow-right"
              label={t('capture.pages.moveLater')}
              isDisabled={pageIndex === pages.length - 1}
              onPress={() => moveToIndex(pageIndex + 1)}
            />
            <Text aria-hidden variant="label" color="textMuted" style={styles.orderLabel}>
              {t('capture.pages.move')}
            </Text>
            <IconButton
              icon="trash-can-outline"
              label={t('capture.pages.remove')}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          </View>
        )}
        <Columns>
          <Button
            icon="camera-retake-outline"
            label={t('capture.pages.retake')}
            variant="secondary"
            onPress={retakePhoto}
          />
          <Button icon="crop-rotate" label={t('capture.pages.crop')} onPress={openCropScreen} />
        </Columns>
      </Sheet>
      <ConfirmationSheet
        isOpen={isConfirmingRemoval}
        title={t('capture.pages.removeTitle', { pageNumber: pageIndex + 1 })}
        message={t('capture.discard.message')}
        confirmLabel={t('capture.pages.remove')}
        isDestructive
        onConfirm={removePage}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  preview: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.background },
  orderActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  orderLabel: { flex: 1, paddingLeft: spacing.xs },
}));
