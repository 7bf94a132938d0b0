import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

export interface ImportResult {
  addedCount: number;
  /** "42 added, 3 skipped". */
  message: string;
}

interface ImportSession {
  eventId: string;
  completeImport: (result: ImportResult) => void;
}

export const ImportSessionContext = createContext<ImportSession | null>(null);

/** Returns what every step of the Import screen shares. */
export function useImportSession(): ImportSession {
  return useRequiredContext(ImportSessionContext, 'ImportSessionContext');
}
