import { noop } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import { captureRef } from 'react-native-view-shot';

import { serializeDocument } from '@/lib/export/printDocument';
import type { DocumentService } from '@/services/interfaces/documents';

import { readFakeSetting } from './fakeSettings';

async function downloadUrl(fileName: string, url: string): Promise<void> {
  if ((await readFakeSetting('exportOutcome')) === 'failed') {
    throw new Error('fake.exportOutcome is "failed"');
  }
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

function downloadText(fileName: string, text: string, type: string): Promise<void> {
  return downloadUrl(fileName, URL.createObjectURL(new Blob([text], { type })));
}

/** Downloads each file. A PDF arrives as the HTML that Android prints, ready for the print dialog. */
export function createFakeDocuments(): DocumentService {
  return {
    getRegionCode: () => getLocales()[0].regionCode,
    async sharePdf(baseName, printDocument) {
      await downloadText(
        `${baseName}.html`,
        serializeDocument(printDocument, 'blink'),
        'text/html',
      );
    },
    async shareCsv(baseName, text) {
      await downloadText(`${baseName}.csv`, text, 'text/csv');
    },
    async shareViewImage(baseName, viewRef) {
      await downloadUrl(`${baseName}.png`, await captureRef(viewRef, { result: 'data-uri' }));
    },
    deleteCachedFiles: noop,
  };
}
