import { delay, withTimeout } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { type PrintDocument, serializeDocument } from '@/lib/export/printDocument';
import type { DocumentService } from '@/services/interfaces/documents';

import { createId } from './createId';

/** expo-print never settles when its web view's process is terminated. */
const PRINT_TIMEOUT_MS = 120_000;

/** `shareAsync` settles only when the sheet closes, but rejects at once when it cannot open. */
const SHARE_REJECTION_TIMEOUT_MS = 750;

const EXPORT_DIRECTORY_NAME = 'exports';

/** The cache directory into which expo-document-picker copies each picked file. */
const IMPORT_DIRECTORY_NAME = 'DocumentPicker';

const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const PNG_TYPE = { mimeType: 'image/png', UTI: 'public.png' };

/** Uses a new directory, so that a file that another app is still reading is not overwritten. */
function createOutputFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, createId());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

function openShareSheet(file: File, fileType: SharingOptions): Promise<void> {
  return Promise.race([shareAsync(file.uri, fileType), delay(SHARE_REJECTION_TIMEOUT_MS)]);
}

async function printToFile(document: PrintDocument): Promise<File> {
  const { width, height, margin } = document.page;
  const { uri } = await printToFileAsync({
    width,
    height,
    ...(Platform.OS === 'ios'
      ? {
          html: serializeDocument(document, 'webkit'),
          margins: { top: margin, right: margin, bottom: margin, left: margin },
        }
      : // Without `textZoom`, Android's WebView applies the system font scale.
        { html: serializeDocument(document, 'blink'), textZoom: 100 }),
  });
  return new File(uri);
}

export function createDocumentService(): DocumentService {
  return {
    getRegionCode: () => getLocales()[0].regionCode,

    async sharePdf(baseName, document) {
      const printedFile = await withTimeout(() => printToFile(document), PRINT_TIMEOUT_MS);
      const file = createOutputFile(`${baseName}.pdf`);
      await printedFile.move(file);
      await openShareSheet(file, PDF_TYPE);
    },

    async shareCsv(baseName, text) {
      const file = createOutputFile(`${baseName}.csv`);
      file.write(text);
      await openShareSheet(file, CSV_TYPE);
    },

    async shareViewImage(baseName, viewRef) {
      const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
      const file = createOutputFile(`${baseName}.png`);
      file.write(base64, { encoding: 'base64' });
      await openShareSheet(file, PNG_TYPE);
    },

    deleteCachedFiles() {
      for (const name of [EXPORT_DIRECTORY_NAME, IMPORT_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
