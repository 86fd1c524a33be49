import type { DeliveryContext } from '@/src/plan/delivery/composeDelivery';
import { collapseWhitespace } from '@/src/plan/text';

import { buildCueSheet } from './buildCueSheet';
import { type Cell, getColumnHeading, type Table } from './table';

/** Inline syntax of CommonMark and of GitHub's dialect. Users' text never starts a line. */
const SYNTAX_CHARACTERS = /[\\`*_~[\]<>&|#$]/g;

function escapeMarkdown(text: string): string {
  return collapseWhitespace(text).replace(SYNTAX_CHARACTERS, '\\$&');
}

const writeCell = (cell: Cell) => cell.map(({ text }) => escapeMarkdown(text)).join(' · ');
const writeRow = (texts: readonly string[]) => `| ${texts.join(' | ')} |`;

function writeTable({ title, columns, rows }: Table): string {
  return [
    `## ${title}`,
    '',
    writeRow(columns.map(getColumnHeading)),
    writeRow(columns.map(() => '---')),
    ...rows.map(({ cells }) => writeRow(cells.map(writeCell))),
  ].join('\n');
}

export function writeCueSheetMarkdown(context: DeliveryContext): string {
  const { title, subtitle, figures, tables } = buildCueSheet(context);
  const blocks = [
    `# ${escapeMarkdown(title)}`,
    subtitle,
    figures.map(({ label, value }) => `${label} **${value}**`).join(' · '),
    ...tables.map(writeTable),
  ];
  return `${blocks.join('\n\n')}\n`;
}
