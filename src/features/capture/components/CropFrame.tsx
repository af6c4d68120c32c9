import { useEffect, type ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useCropGesture, type CropFrameState } from '@/src/features/capture/hooks/useCropGesture';
import { toLayoutBox, type Edge } from '@/src/features/capture/lib/crop-geometry';
import { makeStyles } from '@/src/theme/make-styles';

import { CropHandle } from './CropHandle';
import { CropShade } from './CropShade';

const EDGES: Edge[] = ['top', 'left', 'right', 'bottom'];
const CORNERS: [Edge, Edge][] = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

export function CropFrame(props: Omit<CropFrameState, 'animatedRect'>): ReactNode {
  const styles = useStyles();
  const { rect, imageBounds } = props;
  const animatedRect = useSharedValue(rect);
  const frame = { ...props, animatedRect };
  const moveGesture = useCropGesture(frame, []);
  const outlineStyle = useAnimatedStyle(() => toLayoutBox(animatedRect.get(), imageBounds));

  useEffect(() => animatedRect.set(rect), [animatedRect, rect]);

  // Corners come last, so that they stay on top when a small selection makes the handles overlap.
  return (
    <>
      {EDGES.map((edge) => (
        <CropShade key={edge} frame={frame} edge={edge} />
      ))}
      <GestureDetector gesture={moveGesture}>
        <Animated.View style={[styles.outline, outlineStyle]} />
      </GestureDetector>
      {EDGES.map((edge) => (
        <CropHandle key={edge} frame={frame} edges={[edge]} />
      ))}
      {CORNERS.map((edges) => (
        <CropHandle key={edges.join()} frame={frame} edges={edges} />
      ))}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  outline: { position: 'absolute', borderWidth: 2, borderColor: colors.accent },
}));
