import { useMemo } from 'react';

import { type ExportedPlan, parseExportedPlan } from '@/lib/dayOf/exportedPlan';

import { useExportSnapshot } from './useExportSnapshot';

export interface LastExport {
  exportedAt: number;
  exportedPlan: ExportedPlan;
}

/** Returns null before the first export, and without parsing the snapshot unless `isEnabled`. */
export function useLastExport(eventId: string, isEnabled = true): LastExport | null {
  const { latestSnapshot } = useExportSnapshot(eventId);
  return useMemo(() => {
    if (!latestSnapshot || !isEnabled) return null;
    const exportedPlan = parseExportedPlan(latestSnapshot.content);
    return exportedPlan && { exportedAt: latestSnapshot.exportedAt, exportedPlan };
  }, [isEnabled, latestSnapshot]);
}
