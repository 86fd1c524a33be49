import { i18n } from '@/src/i18n';
import { listCarryLegs } from '@/src/plan/fuel/carryList';

import type { SheetContext } from './sheetContext';
import { createLines, type Table } from './table';

export function buildCarryTable({ plan, formatter }: SheetContext): Table {
  const { formatDistance } = formatter;
  const legs = listCarryLegs(plan, formatter).filter(({ items }) => items.length > 0);
  return {
    title: i18n.t('export.sheet.carry'),
    columns: ['distance', 'from', 'items'],
    rows: legs.map(({ title, fromM, toM, items }) => ({
      cells: [
        [
          ...createLines('strong', formatDistance(fromM)),
          ...createLines('muted', i18n.t('export.sheet.until', { distance: formatDistance(toM) })),
        ],
        createLines('strong', title),
        createLines('task', ...items),
      ],
    })),
  };
}
