import type { Size } from '@/lib/geometry/primitives';
import { type Html, html } from '@/lib/html';
import { isExpected } from '@/lib/seating/queries';
import type { PdfFormat } from '@/types/export';

import { renderCatering } from './catering';
import { renderHeader, renderUpdate } from './documentHeader';
import { getContentSize } from './documentParts';
import { type ExportSource, TITLE_BY_FORMAT } from './exportSource';
import { renderListByGuest } from './listByGuest';
import { renderListByTable } from './listByTable';
import { renderPlaceCards } from './placeCards';
import { getPageSetup, type PrintDocument } from './printDocument';
import { PRINT_STYLES } from './printStyles';
import { getTableViewPage, renderTableView } from './tableView';

const RENDERER_BY_FORMAT: Record<PdfFormat, (source: ExportSource, contentSize: Size) => Html> = {
  listByTable: renderListByTable,
  listByGuest: renderListByGuest,
  tableView: renderTableView,
  catering: renderCatering,
  placeCards: renderPlaceCards,
};

export function buildPrintDocument(source: ExportSource): PrintDocument {
  const { event, seatingPlan, format, paperSize, update } = source;
  const page = format === 'tableView' ? getTableViewPage(source) : getPageSetup(paperSize);
  const startsWithCardSheet =
    format === 'placeCards' && !update && Object.values(seatingPlan.guests).some(isExpected);
  return {
    title: `${event.name} - ${TITLE_BY_FORMAT[format]}`,
    page,
    body: html`${[
      PRINT_STYLES,
      !startsWithCardSheet && renderHeader(source),
      renderUpdate(source),
      RENDERER_BY_FORMAT[format](source, getContentSize(page)),
    ]}`,
  };
}
