import { useState } from 'react';
import type { LayoutChangeEvent, ScrollViewProps } from 'react-native';

/** Less hidden content than this is only padding. */
const MIN_HIDDEN_HEIGHT = 16;

interface ScrollOverflow {
  isOverflowing: boolean;
  isScrolledToEnd: boolean;
  /** For the view around the scroll view, whose height does not depend on `isOverflowing`. */
  onAreaLayout(event: LayoutChangeEvent): void;
  scrollViewProps: ScrollViewProps;
}

export function useScrollOverflow(): ScrollOverflow {
  const [areaHeight, setAreaHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // A height, because content can grow below the end. Not the offset, which changes on every event.
  const [contentHeightAtEnd, setContentHeightAtEnd] = useState(0);

  return {
    isOverflowing: areaHeight > 0 && contentHeight - areaHeight > MIN_HIDDEN_HEIGHT,
    isScrolledToEnd: contentHeight - contentHeightAtEnd <= MIN_HIDDEN_HEIGHT,
    onAreaLayout: (event) => setAreaHeight(event.nativeEvent.layout.height),
    scrollViewProps: {
      scrollEventThrottle: 16,
      onContentSizeChange: (_width, height) => setContentHeight(height),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const hiddenHeight = contentSize.height - layoutMeasurement.height - contentOffset.y;
        setContentHeightAtEnd(hiddenHeight > MIN_HIDDEN_HEIGHT ? 0 : contentSize.height);
      },
    },
  };
}
