import type { FilePickerService } from '@/services/interfaces/filePicker';

/** Picks a file with `content`, or cancels when it is absent. */
export function createMockFilePicker(content?: string | Uint8Array): FilePickerService {
  const bytes = content === undefined ? null : Uint8Array.from(Buffer.from(content));
  return {
    pickFile: jest.fn(
      async () =>
        bytes && { name: 'guests.csv', byteCount: bytes.length, readBytes: async () => bytes },
    ),
  };
}
