import { delay } from 'es-toolkit';
import { useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useEvent } from '@/hooks/useEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { serializeExportedPlan } from '@/lib/dayOf/exportedPlan';
import { getPlanDifferences } from '@/lib/dayOf/planDifferences';
import { buildPrintDocument } from '@/lib/export/buildPrintDocument';
import { requiresTags, TITLE_BY_FORMAT } from '@/lib/export/exportSource';
import { buildFileBaseName } from '@/lib/export/fileName';
import { buildGuestCsv } from '@/lib/export/guestCsv';
import { getDefaultPaperSize } from '@/lib/export/printDocument';
import type { EventDetails } from '@/types/event';
import type { ExportFormat, ExportOptions, PdfFormat } from '@/types/export';

import { useExportOptions } from './useExportOptions';
import { useExportSnapshot } from './useExportSnapshot';
import type { LastExport } from './useLastExport';

interface Exporter {
  options: ExportOptions;
  updateOptions: (options: Partial<ExportOptions>) => void;
  /** The format of `sendUpdate`: the chosen one, unless that is CSV, which has no first page. */
  updateFormat: PdfFormat;
  isExporting: boolean;
  /** Resolves to whether the share sheet opened. */
  exportPlan: () => Promise<boolean>;
  /** Exports with the changes since `lastExport`, if there is one, on the first page. */
  sendUpdate: (lastExport: LastExport | null) => Promise<boolean>;
}

const DEFAULT_FORMAT = 'listByTable';

/** A successful export records a snapshot. A failed one shows a toast and records nothing. */
export function useExporter(eventId: string): Exporter {
  const { documents } = useServices();
  const { event } = useEvent(eventId);
  const seatingPlan = useSeatingPlan(eventId);
  const { recordSnapshot } = useExportSnapshot(eventId);
  const { exportOptions, updateExportOptions } = useExportOptions();
  const showToast = useToast();
  const [defaultPaperSize] = useState(() => getDefaultPaperSize(documents.getRegionCode()));
  const options: ExportOptions = {
    format: DEFAULT_FORMAT,
    includesTags: true,
    paperSize: defaultPaperSize,
    ...exportOptions,
  };
  const updateFormat = options.format === 'csv' ? DEFAULT_FORMAT : options.format;

  function shareDocument(
    details: EventDetails,
    format: ExportFormat,
    lastExport: LastExport | null,
  ): Promise<void> {
    const title = `${TITLE_BY_FORMAT[format]}${lastExport ? ' (update)' : ''}`;
    const baseName = buildFileBaseName(details.name, title);
    if (format === 'csv') return documents.shareCsv(baseName, buildGuestCsv(seatingPlan));

    const includesTags = options.includesTags || requiresTags(format);
    const update = lastExport && {
      differences: getPlanDifferences(seatingPlan, lastExport.exportedPlan, includesTags),
      previousExportedAt: lastExport.exportedAt,
    };
    return documents.sharePdf(
      baseName,
      buildPrintDocument({
        event: details,
        seatingPlan,
        format,
        includesTags,
        paperSize: options.paperSize,
        exportedAt: Date.now(),
        update,
      }),
    );
  }

  const { runAction, isPending } = useAsyncAction(
    async (format: ExportFormat, lastExport: LastExport | null) => {
      if (!event) throw new Error(`Event ${eventId} is not in the store`);
      // Yields, so that the pending state renders before the document is built synchronously.
      await delay(0);
      await shareDocument(event, format, lastExport);
      recordSnapshot(serializeExportedPlan(seatingPlan));
    },
    () =>
      showToast('The export didn’t work, so nothing was sent. Please try again.', {
        tone: 'error',
      }),
  );

  return {
    options,
    updateOptions: updateExportOptions,
    updateFormat,
    isExporting: isPending,
    exportPlan: () => runAction(options.format, null),
    sendUpdate: (lastExport) => runAction(updateFormat, lastExport),
  };
}
