import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once, `delayMs` after mounting. A null delay disables the timer. */
export function useTimeout(onTimeout: () => void, delayMs: number | null): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === null) return;
    const timeout = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeout);
  }, [delayMs]);
}
