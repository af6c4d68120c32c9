import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useCropGesture, type CropFrameState } from '@/src/features/capture/hooks/useCropGesture';
import { getHandlePosition, resizeRect, type Edge } from '@/src/features/capture/lib/crop-geometry';
import { makeStyles } from '@/src/theme/make-styles';
import { radii, sizes } from '@/src/theme/tokens';

const HANDLE_SIZE = sizes.touchTarget;
const SLIDER_STEP = 0.05;
const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface CropHandleProps {
  frame: CropFrameState;
  edges: [Edge] | [Edge, Edge];
}

/** Drags one edge or one corner. To a screen reader, each edge is a slider. */
export function CropHandle({ frame, edges }: CropHandleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const gesture = useCropGesture(frame, edges);
  const { rect, animatedRect, imageBounds, onRectChange } = frame;
  const [edge] = edges;
  const isCorner = edges.length === 2;

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getHandlePosition(animatedRect.get(), edges);
    return {
      left: imageBounds.originX + x * imageBounds.width - HANDLE_SIZE / 2,
      top: imageBounds.originY + y * imageBounds.height - HANDLE_SIZE / 2,
    };
  });

  const sliderProps: ViewProps = {
    accessible: true,
    // iOS gives role="slider" no adjustable trait, so VoiceOver could not change the value.
    accessibilityRole: 'adjustable',
    'aria-label': t(`capture.crop.edges.${edge}`),
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(rect[edge] * 100),
    accessibilityActions: SLIDER_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      const delta = nativeEvent.actionName === 'increment' ? SLIDER_STEP : -SLIDER_STEP;
      onRectChange(resizeRect(rect, edges, delta, delta));
    },
  };
  const barStyle = edge === 'top' || edge === 'bottom' ? styles.horizontalBar : styles.verticalBar;

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View {...(isCorner ? {} : sliderProps)} style={[styles.target, positionStyle]}>
        <View style={[styles.marker, isCorner ? styles.corner : barStyle]} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: { borderRadius: radii.pill, backgroundColor: colors.accent },
  corner: { width: 20, height: 20, borderWidth: 2, borderColor: colors.onSurfaceBrand },
  horizontalBar: { width: 28, height: 8 },
  verticalBar: { width: 8, height: 28 },
}));
