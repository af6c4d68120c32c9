import { useEffect, type ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useCropGesture, type CropFrameState } from '@/src/features/capture/hooks/useCropGesture';
import type { Edge } from '@/src/features/capture/lib/crop-geometry';
import { makeStyles } from '@/src/theme/make-styles';

import { CropHandle } from './CropHandle';

// Corners come last, so that they stay on top when a small selection makes the handles overlap.
const HANDLE_EDGES: ([Edge] | [Edge, Edge])[] = [
  ['top'],
  ['left'],
  ['right'],
  ['bottom'],
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

export function CropFrame(props: Omit<CropFrameState, 'animatedRect'>): ReactNode {
  const styles = useStyles();
  const { rect, imageBounds } = props;
  const { originX, originY, width, height } = imageBounds;
  const animatedRect = useSharedValue(rect);
  const frame = { ...props, animatedRect };
  const moveGesture = useCropGesture(frame, []);

  useEffect(() => animatedRect.set(rect), [animatedRect, rect]);

  const maskStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = animatedRect.get();
    return {
      borderLeftWidth: left * width,
      borderTopWidth: top * height,
      borderRightWidth: (1 - right) * width,
      borderBottomWidth: (1 - bottom) * height,
    };
  });
  const outlineStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = animatedRect.get();
    return {
      left: originX + left * width,
      top: originY + top * height,
      width: (right - left) * width,
      height: (bottom - top) * height,
    };
  });

  return (
    <>
      <Animated.View
        style={[styles.mask, { left: originX, top: originY, width, height }, maskStyle]}
      />
      <GestureDetector gesture={moveGesture}>
        <Animated.View style={[styles.outline, outlineStyle]} />
      </GestureDetector>
      {HANDLE_EDGES.map((edges) => (
        <CropHandle key={edges.join()} frame={frame} edges={edges} />
      ))}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  mask: { position: 'absolute', borderColor: colors.scrim, opacity: 0.55, pointerEvents: 'none' },
  outline: { position: 'absolute', borderWidth: 2, borderColor: colors.accent },
}));
