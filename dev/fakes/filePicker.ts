import type { FilePickerService } from '@/services/interfaces/filePicker';

export function createFakeFilePicker(): FilePickerService {
  return {} as FilePickerService; // SKELETON
}
