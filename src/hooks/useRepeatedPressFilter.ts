import { createContext, use } from 'react';

import type { PressFilter } from '../services/input/pressFilter';

export const PressFilterContext = createContext<PressFilter | null>(null);

export function useRepeatedPressFilter(): PressFilter {
  const pressFilter = use(PressFilterContext);
  if (!pressFilter)
    throw new Error('useRepeatedPressFilter requires a PressFilterContext provider');
  return pressFilter;
}
