import { i18n } from '@/src/i18n';
import type { DeliveryContext } from '@/src/plan/delivery/composeDelivery';

import { type Markup, markup } from '../markup';

import { buildCueSheet } from './buildCueSheet';
import { STYLESHEET } from './stylesheet';
import { type Cell, type CueMarker, getColumnHeading, type Table } from './table';
import { MARKER_SIZE, writeMarker } from './writeMarker';
import { writeProfile } from './writeProfile';

function writeMarkerCell(marker: CueMarker | undefined): Markup {
  if (!marker) return markup`<td></td>`;
  const shape = writeMarker(marker, MARKER_SIZE / 2, MARKER_SIZE / 2);
  return markup`<td><svg viewBox="0 0 ${MARKER_SIZE} ${MARKER_SIZE}">${shape}</svg></td>`;
}

function writeCell(cell: Cell): Markup {
  const lines = cell.map(({ text, style }) => markup`<p class="${style}"><bdi>${text}</bdi></p>`);
  return markup`<td>${lines}</td>`;
}

function writeTable({ title, columns, rows }: Table): Markup {
  const headings = columns.map(
    (column) => markup`<th class="${column}">${getColumnHeading(column)}</th>`,
  );
  const bodyRows = rows.map(
    ({ marker, cells }) => markup`<tr>${writeMarkerCell(marker)}${cells.map(writeCell)}</tr>`,
  );
  return markup`<section>
  <h2>${title}</h2>
  <table><thead><tr><th class="marker"></th>${headings}</tr></thead><tbody>${bodyRows}</tbody></table>
</section>`;
}

/** A self-contained page, laid out for A4 and US Letter. */
export function writeCueSheetHtml(context: DeliveryContext): string {
  const { title, subtitle, figures, tables } = buildCueSheet(context);
  return markup`<!DOCTYPE html>
<html lang="${i18n.language}">
<head>
  <meta charset="utf-8">
  <title>${title}</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <header>
    <p class="brand">${i18n.t('export.sheet.brand')}</p>
    <h1>${title}</h1>
    <p>${subtitle}</p>
  </header>
  <dl>${figures.map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
  ${writeProfile(context)}
  ${tables.map(writeTable)}
</body>
</html>`.source;
}
