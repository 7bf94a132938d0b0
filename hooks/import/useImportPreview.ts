import { useCallback, useMemo, useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useGuestAllowance } from '@/hooks/useGuestAllowance';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { buildImportChange } from '@/lib/import/buildImportChange';
import { buildPreview, type ImportPreview, type PreviewEntry } from '@/lib/import/buildPreview';
import type { ImportBatch } from '@/lib/import/candidates';
import { describeResult } from '@/lib/import/previewText';

import { useImportSession } from './useImportSession';

interface ImportPreviewState {
  preview: ImportPreview;
  setIncluded: (entries: readonly PreviewEntry[], isIncluded: boolean) => void;
  submitImport: () => void;
  isSubmitting: boolean;
}

/** Previews `batch` against the live plan and guest limit, and submits it as one Change. */
export function useImportPreview(batch: ImportBatch): ImportPreviewState {
  const { eventId, completeImport } = useImportSession();
  const seatingPlan = useSeatingPlan(eventId);
  const { remainingCount, limitKind } = useGuestAllowance(eventId);
  const { submitChange, getSeatingPlan, createId } = usePlanEditor(eventId);
  const showError = useErrorToast();
  const [isIncludedById, setIsIncludedById] = useState<Record<string, boolean>>({});

  const preview = useMemo(
    () => buildPreview(batch, seatingPlan, { isIncludedById, remainingCount }),
    [batch, isIncludedById, remainingCount, seatingPlan],
  );

  const setIncluded = useCallback((entries: readonly PreviewEntry[], isIncluded: boolean) => {
    const choices = Object.fromEntries(entries.map(({ candidate }) => [candidate.id, isIncluded]));
    setIsIncludedById((current) => ({ ...current, ...choices }));
  }, []);

  const { runAction, isPending } = useAsyncAction(async () => {
    // Lets the busy state render before a large Change occupies the JavaScript thread.
    await new Promise((resolve) => requestAnimationFrame(resolve));
    const currentPlan = getSeatingPlan();
    const result = buildPreview(batch, currentPlan, { isIncludedById, remainingCount });
    if (!submitChange(buildImportChange(currentPlan, result, createId))) return;
    completeImport({
      addedCount: result.addedEntries.length,
      message: describeResult(result, limitKind === 'free'),
    });
  }, showError);

  return { preview, setIncluded, submitImport: runAction, isSubmitting: isPending };
}
