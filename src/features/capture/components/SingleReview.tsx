import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCaptureFiles } from '@/src/features/capture/hooks/useCaptureFiles';
import type { ReviewItem } from '@/src/features/capture/lib/review-items';
import { Skeleton, SkeletonBlock } from '@/src/shared/feedback/Skeleton';
import { Button } from '@/src/shared/ui/Button';
import { sizes } from '@/src/theme/tokens';

import { DraftForm } from './DraftForm';
import { PAGE_TILE_SIZE } from './PageStrip';

/** The review of a batch of one. `item` is undefined while its file is being copied. */
export function SingleReview({ item }: { item: ReviewItem | undefined }): ReactNode {
  const { t } = useTranslation();
  const capture = useCaptureFiles();

  if (!item) {
    return (
      <Skeleton>
        <SkeletonBlock {...PAGE_TILE_SIZE} />
        <SkeletonBlock height={sizes.control} />
        <SkeletonBlock height={sizes.control} />
      </Skeleton>
    );
  }

  const { firm, request } = item.draft;
  return (
    <>
      <DraftForm item={item} />
      <Button
        icon="camera-plus-outline"
        label={t('capture.review.addAnother')}
        variant="secondary"
        onPress={() => capture.run('camera', { firm, request }, { isContinuous: true })}
      />
    </>
  );
}
