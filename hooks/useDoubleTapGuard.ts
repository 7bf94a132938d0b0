import { noop } from 'es-toolkit';
import { createContext, useContext } from 'react';

export const DoubleTapGuardContext = createContext<() => void>(noop);

/** Returns a stable function that briefly blocks touches around the latest one. */
export function useDoubleTapGuard(): () => void {
  return useContext(DoubleTapGuardContext);
}
