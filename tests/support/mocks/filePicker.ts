import type { FilePickerService } from '@/services/interfaces/filePicker';

export function createMockFilePicker(): FilePickerService {
  return {} as FilePickerService; // SKELETON
}
