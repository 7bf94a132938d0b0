import type { FilePickerService, PickedFile } from '@/services/interfaces/filePicker';

function wrapFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Opens the browser's file dialog. */
export function createFakeFilePicker(): FilePickerService {
  return {
    pickFile: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), {
          type: 'file',
          hidden: true,
        });
        function resolveSelection(): void {
          const file = input.files?.[0];
          input.remove();
          resolve(file ? wrapFile(file) : null);
        }
        input.addEventListener('change', resolveSelection);
        input.addEventListener('cancel', resolveSelection);
        document.body.append(input);
        input.click();
      }),
  };
}
