import type { DatePickerService } from '@/services/interfaces/datePicker';

export function createFakeDatePicker(): DatePickerService {
  return {} as DatePickerService; // SKELETON
}
