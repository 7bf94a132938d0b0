export type PdfFormat = 'listByTable' | 'listByGuest' | 'tableView' | 'catering' | 'placeCards';

export type ExportFormat = PdfFormat | 'csv';

export type PaperSize = 'a4' | 'letter';

/** The choices on the Export screen, remembered on the device. */
export interface ExportOptions {
  format: ExportFormat;
  includesTags: boolean;
  paperSize: PaperSize;
}

/** Page dimensions in points (1/72 inch), as integers. */
export interface PageSetup {
  width: number;
  height: number;
  margin: number;
}
