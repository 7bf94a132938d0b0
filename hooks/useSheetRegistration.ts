import { createContext, type Dispatch, type SetStateAction, useEffect } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** The setter of the number of open sheets. */
export const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the calling sheet as open while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  const setSheetCount = useRequiredContext(SheetCountContext, 'SheetCountContext');
  useEffect(() => {
    if (!isOpen) return;
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [isOpen, setSheetCount]);
}
