import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Scrolls to the top when `resetKey` changes. Mounting does not scroll, which would force a layout. */
export function useScrollReset(
  scrollViewRef: RefObject<ScrollView | null>,
  resetKey: unknown,
): void {
  const previousKeyRef = useRef(resetKey);
  useEffect(() => {
    if (previousKeyRef.current === resetKey) return;
    previousKeyRef.current = resetKey;
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey, scrollViewRef]);
}
