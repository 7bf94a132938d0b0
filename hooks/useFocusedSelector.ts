import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import type { RootState } from '@/store/rootReducer';

import { useAppSelector, useAppStore } from './useStore';

/** Like `useAppSelector`, but a covered screen keeps the state from when it lost focus. */
export function useFocusedSelector<Result>(
  selector: (state: RootState) => Result,
  isEqual?: (first: Result, second: Result) => boolean,
): Result {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const stateAtBlur = useMemo(() => (isFocused ? null : store.getState()), [isFocused, store]);
  return useAppSelector((state) => selector(stateAtBlur ?? state), isEqual);
}
