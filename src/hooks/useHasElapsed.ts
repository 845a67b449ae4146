import { useEffect, useState } from 'react';

/** Becomes true `durationMs` after mounting. True from the start when `durationMs` is 0. */
export function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(durationMs === 0);

  useEffect(() => {
    if (hasElapsed) return;
    const timeout = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs, hasElapsed]);

  return hasElapsed;
}
