import { useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { decodeFile, type EncodingOption, listEncodingOptions } from '@/lib/import/decodeFile';
import { catchImportError, ImportError, MAX_FILE_BYTES, REFUSALS } from '@/lib/import/importError';
import { type GuestSheet, readSheet } from '@/lib/import/readSheet';

export interface GuestFile {
  name: string;
  bytes: Uint8Array;
  content: GuestSheet | ImportError;
  /** Empty when the file is readable without choosing an encoding. */
  encodingOptions: EncodingOption[];
  encoding: string | null;
}

interface GuestFileState {
  file: GuestFile | null;
  /** Why the latest file was refused or could not be read. */
  error: Error | null;
  isPending: boolean;
  pickFile: () => void;
  selectEncoding: (encoding: string) => void;
  closeFile: () => void;
}

const WORKBOOK_EXTENSION = /\.(xls[xmb]?|numbers|ods)$/i;

function readContent(bytes: Uint8Array, encoding?: string): GuestFile['content'] {
  return catchImportError(() => readSheet(decodeFile(bytes, encoding)));
}

export function useGuestFile(): GuestFileState {
  const { filePicker } = useServices();
  const [file, setFile] = useState<GuestFile | null>(null);

  const { runAction, error, isPending, clearError } = useAsyncAction(async () => {
    const pickedFile = await filePicker.pickFile();
    if (!pickedFile) return;
    const { name, byteCount } = pickedFile;
    // Checked before reading, since any file on the device can be picked.
    if (byteCount > MAX_FILE_BYTES) {
      throw new ImportError(
        WORKBOOK_EXTENSION.test(name) ? REFUSALS.workbook : REFUSALS.tooManyBytes,
      );
    }
    const bytes = await pickedFile.readBytes();
    const content = readContent(bytes);
    const isRefused = content instanceof ImportError;
    const encodingOptions =
      isRefused && content.refusal.code === 'unknown-encoding' ? listEncodingOptions(bytes) : [];
    if (isRefused && encodingOptions.length === 0) throw content;
    setFile({ name, bytes, content, encodingOptions, encoding: null });
  });

  return {
    file,
    error,
    isPending,
    pickFile: runAction,
    selectEncoding: (encoding) =>
      setFile(file && { ...file, encoding, content: readContent(file.bytes, encoding) }),
    closeFile: () => {
      setFile(null);
      clearError();
    },
  };
}
