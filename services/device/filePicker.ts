import type { FilePickerService } from '@/services/interfaces/filePicker';

export function createFilePickerService(): FilePickerService {
  return {} as FilePickerService; // SKELETON
}
