export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePickerService {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
