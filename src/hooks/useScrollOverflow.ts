import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Less hidden content than this is only padding. */
const MIN_HIDDEN_HEIGHT = 16;

interface ScrollOverflow {
  hasContentBelow: boolean;
  scrollViewProps: ScrollViewProps;
}

export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const hiddenHeight = contentHeight - viewportHeight - offset;

  return {
    hasContentBelow: viewportHeight > 0 && hiddenHeight > MIN_HIDDEN_HEIGHT,
    scrollViewProps: {
      scrollEventThrottle: 50,
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
      onScroll: (event) => setOffset(Math.max(0, event.nativeEvent.contentOffset.y)),
    },
  };
}
