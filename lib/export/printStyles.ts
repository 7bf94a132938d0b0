import { LIGHT_THEME } from '@/constants/theme';
import { html } from '@/lib/html';

const PRINT_COLORS = LIGHT_THEME.colors;
const STRIPE_COLOR = LIGHT_THEME.gradient[1];

/**
 * WebKit paginates only block flow. It ignores `break-after: avoid`, splits table rows and does not
 * fragment columns, so every unit that must stay whole is a block with `break-inside: avoid`.
 */
export const PRINT_STYLES = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    color: ${PRINT_COLORS.text};
    font:
      1rem/1.25 -apple-system,
      Roboto,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  header,
  .unbroken,
  .row,
  .cells {
    break-inside: avoid;
  }
  .new-page {
    break-before: page;
  }

  .masthead {
    display: flex;
    justify-content: space-between;
    padding-bottom: 0.6rem;
    border-bottom: 0.15rem solid ${PRINT_COLORS.primary};
    color: ${PRINT_COLORS.textSecondary};
    font-size: 0.85rem;
  }
  .masthead b {
    color: ${PRINT_COLORS.primary};
    font-size: 1rem;
  }
  h1 {
    margin-top: 1.2rem;
    font-size: 2.4rem;
    line-height: 1.2;
  }
  .details {
    margin-top: 0.3rem;
    color: ${PRINT_COLORS.textSecondary};
    font-size: 1.1rem;
  }
  .totals {
    display: flex;
    gap: 0.8rem;
    margin-top: 1.2rem;
  }
  .totals p {
    flex: 1;
    padding: 0.7rem 1rem;
    border-radius: 0.6rem;
    background: ${PRINT_COLORS.primaryContainer};
    white-space: nowrap;
  }
  .totals b {
    font-size: 1.5rem;
  }

  section,
  .cells {
    margin-top: 1.6rem;
  }
  h2 {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 1rem;
    padding: 0 0.6rem 0.4rem;
    border-bottom: 0.1rem solid;
    font-size: 1.3em;
  }
  h2 small {
    flex: none;
    color: ${PRINT_COLORS.textSecondary};
    font-size: 0.7em;
    font-weight: 400;
  }
  .cells {
    display: flex;
    justify-content: space-between;
  }

  .row {
    display: flex;
    align-items: baseline;
    gap: 0.8em;
    padding: 0.2em 0.6rem;
  }
  .row:nth-of-type(even) {
    background: ${STRIPE_COLOR};
  }
  .tags {
    flex: none;
    max-width: 48%;
    font-size: 0.85em;
    font-style: italic;
  }
  .cells .tags {
    margin-left: auto;
    text-align: right;
  }
  .seat-number {
    flex: none;
    width: 1.3em;
    color: ${PRINT_COLORS.textSecondary};
    text-align: right;
  }
  .table-name {
    flex: none;
    width: 12rem;
    margin-left: auto;
    padding-left: 1rem;
    font-weight: 700;
  }
  .seat-name {
    flex: none;
    width: 4rem;
    color: ${PRINT_COLORS.textSecondary};
  }
  .row-heading {
    flex: none;
    width: 7rem;
  }
  .count {
    flex: 1 1 0;
    margin: 0 -0.2rem;
    text-align: center;
  }
  .row.column-headings {
    align-items: flex-end;
    padding-top: 0.5rem;
    border-bottom: 0.05rem solid ${PRINT_COLORS.outline};
  }
  .column-headings > * {
    font-size: 0.85em;
    font-weight: 700;
  }
  .row.total {
    padding-block: 0.5rem;
    border-bottom: 0.1rem solid;
    font-weight: 700;
  }
  .note {
    color: ${PRINT_COLORS.textSecondary};
    font-weight: 400;
  }
  .changes h2 {
    padding-top: 0.5rem;
    border-radius: 0.6rem 0.6rem 0 0;
    background: ${PRINT_COLORS.warningContainer};
  }
  .changes .row {
    font-size: 1.1rem;
  }

  svg {
    display: block;
    margin: 0 auto;
    overflow: visible;
    fill: ${PRINT_COLORS.text};
    text-anchor: middle;
    text-rendering: geometricPrecision;
  }
  .outline {
    fill: ${PRINT_COLORS.tableFill};
    stroke: ${PRINT_COLORS.textSecondary};
    stroke-width: 2;
  }
  .floor-object {
    fill: ${PRINT_COLORS.primaryContainer};
    stroke: ${PRINT_COLORS.outline};
    stroke-width: 2;
    stroke-dasharray: 10 8;
  }
  .occupied {
    fill: ${PRINT_COLORS.primary};
  }
  .on-occupied {
    fill: ${PRINT_COLORS.onPrimary};
    font-weight: 700;
  }
  .secondary {
    font-weight: 400;
    fill: ${PRINT_COLORS.textSecondary};
  }
  .bold {
    font-weight: 700;
  }
  .italic {
    font-style: italic;
  }
  .serif {
    font-family: Georgia, serif;
  }
  figure {
    padding-top: 1rem;
  }
  .hairline {
    fill: none;
    stroke: ${PRINT_COLORS.textSecondary};
    stroke-width: 0.4;
  }
</style>`;
