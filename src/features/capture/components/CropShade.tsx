import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { CropFrameState } from '@/src/features/capture/hooks/useCropGesture';
import { getExcludedRect, toLayoutBox, type Edge } from '@/src/features/capture/lib/crop-geometry';
import { makeStyles } from '@/src/theme/make-styles';

/** Dims the part of the image beyond one edge of the selection. */
export function CropShade({ frame, edge }: { frame: CropFrameState; edge: Edge }): ReactNode {
  const styles = useStyles();
  const { animatedRect, imageBounds } = frame;
  const layoutStyle = useAnimatedStyle(() =>
    toLayoutBox(getExcludedRect(animatedRect.get(), edge), imageBounds),
  );

  return <Animated.View style={[styles.shade, layoutStyle]} />;
}

const useStyles = makeStyles((colors) => ({
  shade: {
    position: 'absolute',
    backgroundColor: colors.scrim,
    opacity: 0.55,
    pointerEvents: 'none',
  },
}));
