import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { INITIAL_ZOOM, panZoom, scaleZoom, type Size } from '@/src/features/documents/lib/zoom';
import { durationsMs } from '@/src/theme/tokens';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 40;
const ANIMATION = { duration: durationsMs.medium };

interface ZoomableViewProps extends PropsWithChildren {
  size: Size;
  /** Changing it to false resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms by pinch or double tap. It pans only while zoomed, and so leaves swipes to the pager. */
export function ZoomableView({
  size,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactNode {
  const zoom = useSharedValue(INITIAL_ZOOM);
  const isFollowingTouch = useSharedValue(false);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    const animateValue = (value: number): number =>
      isFollowingTouch.get() ? value : withTiming(value, ANIMATION);
    return {
      transform: [
        { translateX: animateValue(x) },
        { translateY: animateValue(y) },
        { scale: animateValue(scale) },
      ],
    };
  });

  useEffect(() => {
    if (!isZoomed) zoom.set(INITIAL_ZOOM);
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      isFollowingTouch.set(true);
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, size));
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      isFollowingTouch.set(true);
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, size));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      isFollowingTouch.set(false);
      if (!isZoomed) zoom.set(scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={[styles.frame, size]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
