import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageSize } from '@/src/device/image-editor';
import { rotateSize } from '@/src/features/capture/lib/crop-geometry';
import type { Crop, ImagePage, Rect } from '@/src/features/capture/lib/draft';
import { toPixelRegion } from '@/src/features/capture/lib/page-layout';
import { spacing } from '@/src/theme/tokens';

import { CropFrame } from './CropFrame';
import { DraftPageImage } from './DraftPageImage';

/** Keeps the handles whole, and clear of Android's back gesture at the edges of the screen. */
const IMAGE_MARGIN = spacing.xxl;

interface CropCanvasProps {
  page: ImagePage;
  crop: Crop;
  onRectChange: (rect: Rect) => void;
}

/** Fits the rotated page into the available space, under the crop frame. */
export function CropCanvas({ page, crop, onRectChange }: CropCanvasProps): ReactNode {
  const [canvasSize, setCanvasSize] = useState<ImageSize>({ width: 0, height: 0 });
  const pageSize = rotateSize(
    toPixelRegion(page.sourceRect, page.sourceSize),
    crop.rotationDegrees,
  );
  const scale = Math.min(
    (canvasSize.width - 2 * IMAGE_MARGIN) / pageSize.width,
    (canvasSize.height - 2 * IMAGE_MARGIN) / pageSize.height,
  );
  const size = { width: pageSize.width * scale, height: pageSize.height * scale };
  const imageBounds = {
    ...size,
    originX: (canvasSize.width - size.width) / 2,
    originY: (canvasSize.height - size.height) / 2,
  };
  const transform = [{ rotate: `${crop.rotationDegrees}deg` }];

  return (
    <View
      testID="crop-canvas"
      onLayout={(event) => setCanvasSize(event.nativeEvent.layout)}
      style={styles.canvas}
    >
      {scale > 0 && (
        <>
          <View style={[styles.image, rotateSize(size, crop.rotationDegrees), { transform }]}>
            <DraftPageImage path={page.uncroppedPath} contentFit="contain" />
          </View>
          <CropFrame rect={crop.rect} imageBounds={imageBounds} onRectChange={onRectChange} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute', pointerEvents: 'none' },
});
