import { useIsFocused } from '@react-navigation/native';

import type { RootState } from '../redux/types';
import { useAppSelector } from './useAppStore';

/** Like `useAppSelector`, but a covered screen keeps its value and catches up when it is focused. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => previous === next || !isFocused);
}
