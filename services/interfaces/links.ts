/** Exchanges links and text with other apps. */
export interface LinkService {
  /** Reports the URL that launched the app and each later one. Returns the unsubscribe function. */
  subscribeToLinks(listener: (url: string) => void): () => void;
  /** Resolves to '' when the clipboard is empty or the user refuses access. */
  readClipboardText(): Promise<string>;
  copyText(text: string): Promise<void>;
  /** Opens the system share sheet. Resolves the same when the user cancels. */
  shareText(text: string): Promise<void>;
}
