import { i18n } from '@/src/i18n';
import type { CueKind } from '@/src/plan/cue';

interface TextLine {
  readonly text: string;
  readonly style: 'strong' | 'plain' | 'muted' | 'note' | 'task' | 'warning';
}

type Column =
  | 'distance'
  | 'planned'
  | 'cue'
  | 'action'
  | 'alert'
  | 'aidStation'
  | 'cutoff'
  | 'margin'
  | 'from'
  | 'items';

export type Cell = readonly TextLine[];

/** Ties a row to a cue's marker on the profile. `number` counts cues from 1 in course order. */
export interface CueMarker {
  readonly number: number;
  readonly kind: CueKind;
}

/** A table that is independent of its output format. A row has one cell per column. */
export interface Table {
  readonly title: string;
  readonly columns: readonly Column[];
  readonly rows: readonly { readonly marker?: CueMarker; readonly cells: readonly Cell[] }[];
}

/** One line for each of `texts` that is not empty. */
export function createLines(style: TextLine['style'], ...texts: (string | false | null)[]): Cell {
  return texts.flatMap((text) => (text ? { text, style } : []));
}

export function omitEmptyColumns({ title, columns, rows }: Table): Table {
  const isUsed = (_value: unknown, index: number) =>
    rows.some(({ cells }) => cells[index].length > 0);
  return {
    title,
    columns: columns.filter(isUsed),
    rows: rows.map((row) => ({ ...row, cells: row.cells.filter(isUsed) })),
  };
}

export function getColumnHeading(column: Column): string {
  return i18n.t(`export.sheet.column.${column}`);
}
