import type { DatePickerService } from '@/services/interfaces/datePicker';

export function createMockDatePicker(): DatePickerService {
  return {} as DatePickerService; // SKELETON
}
