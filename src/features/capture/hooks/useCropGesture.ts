import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ImageRegion } from '@/src/device/image-editor';
import { resizeRect, translateRect, type Edge } from '@/src/features/capture/lib/crop-geometry';
import type { Rect } from '@/src/features/capture/lib/draft';

export interface CropFrameState {
  /** The selection as of the end of the last drag. */
  rect: Rect;
  /** The selection on the UI thread, which follows the finger. */
  animatedRect: SharedValue<Rect>;
  /** Where the image is on the canvas. */
  imageBounds: ImageRegion;
  onRectChange: (rect: Rect) => void;
}

/** Returns the drag that moves `edges`, or the whole selection when `edges` is empty. */
export function useCropGesture(frame: CropFrameState, edges: Edge[]): PanGesture {
  const { rect, animatedRect, imageBounds, onRectChange } = frame;

  return Gesture.Pan()
    .minDistance(1)
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      const deltaX = translationX / imageBounds.width;
      const deltaY = translationY / imageBounds.height;
      animatedRect.set(
        edges.length === 0
          ? translateRect(rect, deltaX, deltaY)
          : resizeRect(rect, edges, deltaX, deltaY),
      );
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onRectChange, animatedRect.get());
    });
}
