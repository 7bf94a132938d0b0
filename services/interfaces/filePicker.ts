export interface FilePickerService {}
