import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Size } from '@/src/features/documents/lib/zoom';
import { clampValue } from '@/src/shared/lib/clamp-value';

// The visible page and its two neighbours. A decoded page takes up to 23 MB.
const MOUNTED_PAGE_COUNT = 3;

interface PagerProps {
  ref?: Ref<FlatList<number>>;
  pageCount: number;
  initialPageIndex?: number;
  isSwipeEnabled?: boolean;
  onPageChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number, size: Size) => ReactElement;
}

/** Fills its parent, and shows one page at a time. */
export function Pager({
  ref,
  pageCount,
  initialPageIndex = 0,
  isSwipeEnabled = true,
  onPageChange,
  renderPage,
}: PagerProps): ReactNode {
  const [size, setSize] = useState<Size>();

  function handleLayout({ width, height }: Size): void {
    if (width > 0) setSize({ width, height });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => handleLayout(nativeEvent.layout)}
    >
      {size && (
        <FlatList
          ref={ref}
          horizontal
          pagingEnabled
          tabIndex={0}
          scrollEnabled={isSwipeEnabled && pageCount > 1}
          showsHorizontalScrollIndicator={false}
          data={Array.from({ length: pageCount }, (_value, pageIndex) => pageIndex)}
          renderItem={({ item: pageIndex }) => renderPage(pageIndex, size)}
          getItemLayout={(_data, index) => ({
            index,
            length: size.width,
            offset: size.width * index,
          })}
          initialScrollIndex={initialPageIndex}
          initialNumToRender={1}
          windowSize={MOUNTED_PAGE_COUNT}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            const nearestIndex = Math.round(contentOffset.x / size.width);
            onPageChange(clampValue(nearestIndex, 0, pageCount - 1));
          }}
        />
      )}
    </View>
  );
}
