import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectLatestExport } from '@/store/selectors/plans';
import { recordExport } from '@/store/thunks/recordExport';
import type { ExportSnapshot } from '@/types/event';

export interface ExportSnapshotAccess {
  /** The newest export by any member, or null before the first. */
  latestSnapshot: ExportSnapshot | null;
  /** Queued like an edit. A viewer's snapshot stays on the device. */
  recordSnapshot: (content: string) => void;
}

export function useExportSnapshot(eventId: string): ExportSnapshotAccess {
  const dispatch = useAppDispatch();
  return {
    latestSnapshot: useAppSelector((state) => selectLatestExport(state, eventId)),
    recordSnapshot: useCallback(
      (content: string) => dispatch(recordExport(eventId, content)),
      [dispatch, eventId],
    ),
  };
}
