import type { DatePickerService } from '@/services/interfaces/datePicker';

/** Returns a dialog that resolves to `pickedDate`; null stands for a dismissal. */
export function createMockDatePicker(pickedDate: string | null = null): DatePickerService {
  return { presentation: 'dialog', pickDate: jest.fn(async () => pickedDate) };
}
