import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useCaptureSession,
  useDraftSelector,
} from '@/src/features/capture/hooks/useCaptureSession';
import { useNavigateBackWhen } from '@/src/features/capture/hooks/useNavigateBackWhen';
import { NO_CROP, rotateCrop } from '@/src/features/capture/lib/crop-geometry';
import type { Draft, ImagePage } from '@/src/features/capture/lib/draft';
import { showStorageError } from '@/src/features/capture/lib/storage-error';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { Button } from '@/src/shared/ui/Button';
import { ThemeProvider } from '@/src/theme/ThemeProvider';
import { spacing } from '@/src/theme/tokens';

import { CropCanvas } from './CropCanvas';

export function CropScreen(): ReactNode {
  const { draftId, pageId } = useLocalSearchParams<{ draftId: string; pageId: string }>();
  const draft = useDraftSelector((state) => state.drafts.find(({ id }) => id === draftId));
  const page = draft?.pages.find(({ id }) => id === pageId);
  useNavigateBackWhen(page?.kind !== 'image');

  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar style="light" />
      {draft && page?.kind === 'image' && <CropEditor draft={draft} page={page} />}
    </ThemeProvider>
  );
}

function CropEditor({ draft, page }: { draft: Draft; page: ImagePage }): ReactNode {
  const { t } = useTranslation();
  const { pageRenderer } = useCaptureSession();
  const [crop, setCrop] = useState(page.crop);
  const [isSaved, setIsSaved] = useState(false);
  useNavigateBackWhen(isSaved);

  const saving = useAsyncAction(
    async () => {
      if (crop !== page.crop) await pageRenderer.cropPage(draft.id, page, crop);
      setIsSaved(true);
    },
    (error) => showStorageError(error, t),
  );
  const title = t('capture.crop.title', {
    pageNumber: draft.pages.indexOf(page) + 1,
    pageCount: draft.pages.length,
  });

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader leadingButton="close" title={title} />}
      footer={
        <View style={styles.actions}>
          <Button
            icon="rotate-right"
            label={t('capture.crop.rotate')}
            variant="secondary"
            onPress={() => setCrop(rotateCrop)}
            style={styles.action}
          />
          <Button
            label={t('capture.crop.reset')}
            variant="secondary"
            onPress={() => setCrop(NO_CROP)}
            style={styles.action}
          />
          <Button
            label={t('common.done')}
            isLoading={saving.isPending}
            onPress={saving.run}
            style={styles.mainAction}
          />
        </View>
      }
    >
      <CropCanvas
        page={page}
        crop={crop}
        onRectChange={(rect) => setCrop((current) => ({ ...current, rect }))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  mainAction: { flexGrow: 6 },
});
