import { useState } from 'react';

/** Keeps the last non-null `value`, so a screen keeps its content while it animates away. */
export function useLastDefined<Value>(value: Value | null | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value ?? undefined);
  if (value !== null && value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
