import { useEffect, useRef, type RefObject } from 'react';

import { useServices } from './useServices';

/** Moves screen-reader focus, on mount, to the element that takes the returned ref. */
export function useInitialFocus<Element extends object>(): RefObject<Element | null> {
  const { accessibility } = useServices();
  const elementRef = useRef<Element>(null);

  useEffect(() => {
    if (elementRef.current) accessibility.focusView(elementRef.current);
  }, [accessibility]);

  return elementRef;
}
