import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { PrintDocument } from '@/lib/export/printDocument';

/**
 * Each share method writes a file named `baseName` plus its extension, without a network, and
 * resolves once the share sheet is open. A dismissed share sheet is not reported.
 */
export interface DocumentService {
  /** Returns the device's ISO 3166 region code. */
  getRegionCode(): string | null;
  sharePdf(baseName: string, document: PrintDocument): Promise<void>;
  shareCsv(baseName: string, text: string): Promise<void>;
  /** `viewRef` must refer to an on-screen view with a background and `collapsable={false}`. */
  shareViewImage(baseName: string, viewRef: RefObject<View | null>): Promise<void>;
  /** Deletes the app's copies of exported and imported files. */
  deleteCachedFiles(): void;
}
