import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { selectSettings } from '../redux/userData/userDataSelectors';
import { useAppSelector } from './useAppStore';

/** Has the screen reader announce each new `count`, unless the app's own voice speaks it. */
export function useCountAnnouncement(count: number): void {
  const voiceOn = useAppSelector((state) => selectSettings(state).voiceOn);
  const previousCountRef = useRef(count);
  useEffect(() => {
    if (previousCountRef.current === count) return;
    previousCountRef.current = count;
    if (!voiceOn) AccessibilityInfo.announceForAccessibility(String(count));
  }, [count, voiceOn]);
}
