import type { DatePickerService } from '@/services/interfaces/datePicker';

export function createDatePickerService(): DatePickerService {
  return {} as DatePickerService; // SKELETON
}
