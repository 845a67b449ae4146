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
  const [isAtEnd, setIsAtEnd] = useState(false);
  const maxOffset = contentHeight - viewportHeight - MIN_HIDDEN_HEIGHT;

  return {
    hasContentBelow: viewportHeight > 0 && maxOffset > 0 && !isAtEnd,
    scrollViewProps: {
      scrollEventThrottle: 50,
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
      onScroll: (event) => setIsAtEnd(event.nativeEvent.contentOffset.y > Math.max(0, maxOffset)),
    },
  };
}
