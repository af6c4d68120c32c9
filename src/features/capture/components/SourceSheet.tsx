import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/device/services';
import { useCaptureFiles } from '@/src/features/capture/hooks/useCaptureFiles';
import { usePickerSelector } from '@/src/features/capture/hooks/useCaptureSession';
import type { CaptureSource } from '@/src/features/capture/stores/picker-store';
import { Banner } from '@/src/shared/feedback/Banner';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { Columns } from '@/src/shared/layout/Columns';
import { Text } from '@/src/shared/ui/Text';

import { DraftNotice } from './DraftNotice';
import { CameraCard, SourceCard } from './SourceCards';

export function SourceSheet(): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const { isSourceSheetOpen, target, isContinuous, isCameraDenied, closeSourceSheet } =
    usePickerSelector((state) => state);
  const capture = useCaptureFiles();
  const [lastSource, setLastSource] = useState<CaptureSource>();
  const pendingSource = capture.isPending ? lastSource : undefined;
  const isFromReview = isContinuous || target?.draftId !== undefined;

  function openSource(source: CaptureSource): void {
    if (!target || capture.isPending) return;
    setLastSource(source);
    capture.run(source, target, { isContinuous });
  }

  function getTitle(): string {
    if (target?.replacedPageId) return t('capture.sources.replacePageTitle');
    return t(target?.draftId ? 'capture.sources.pageTitle' : 'capture.sources.title');
  }

  return (
    <Sheet isOpen={isSourceSheetOpen} title={getTitle()} onClose={closeSourceSheet}>
      {target && isSourceSheetOpen && !isFromReview && <DraftNotice firmId={target.firm.id} />}
      {isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          isStacked
          message={t('capture.sources.cameraDenied')}
          action={{
            label: t('capture.sources.openSettings'),
            onPress: () => void systemUi.openAppSettings(),
          }}
        />
      )}
      <CameraCard
        description={t(
          isContinuous ? 'capture.sources.continuousHint' : 'capture.sources.cameraHint',
        )}
        isLoading={pendingSource === 'camera'}
        onPress={() => openSource('camera')}
      />
      <Columns>
        <SourceCard
          icon="image-multiple-outline"
          title={t('capture.sources.library')}
          description={t('capture.sources.libraryHint')}
          isLoading={pendingSource === 'library'}
          onPress={() => openSource('library')}
        />
        <SourceCard
          icon="folder-outline"
          title={t('capture.sources.files')}
          description={t(
            target?.draftId ? 'capture.sources.imageTypes' : 'capture.sources.fileTypes',
          )}
          isLoading={pendingSource === 'files'}
          onPress={() => openSource('files')}
        />
      </Columns>
      <Text variant="caption" color="textMuted" align="center">
        {t('capture.sources.limits')}
      </Text>
    </Sheet>
  );
}
