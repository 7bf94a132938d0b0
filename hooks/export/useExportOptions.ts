import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { exportOptionsUpdated } from '@/store/slices/preferences';
import type { ExportOptions } from '@/types/export';

interface StoredExportOptions {
  /** Holds only the choices that the user has made. */
  exportOptions: Partial<ExportOptions>;
  updateExportOptions: (options: Partial<ExportOptions>) => void;
}

export function useExportOptions(): StoredExportOptions {
  const dispatch = useAppDispatch();
  return {
    exportOptions: useAppSelector((state) => state.preferences.exportOptions),
    updateExportOptions: useCallback(
      (options: Partial<ExportOptions>) => void dispatch(exportOptionsUpdated(options)),
      [dispatch],
    ),
  };
}
