export interface DatePickerService {}
