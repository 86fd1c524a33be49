import { i18n } from '@/src/i18n';

import type { Cue } from '../cue';
import type { Plan } from '../plan';
import type { Formatter } from '../units/format';

import { formatServings } from './commonItems';
import { formatTotalIntake } from './intake';

/** What the cues between two resupply points consume. */
interface CarryLeg {
  /** The name of the resupply point at `fromM`. */
  readonly title: string;
  readonly fromM: number;
  readonly toM: number;
  readonly items: string[];
}

interface Supply {
  readonly kind: 'nutrition' | 'drink' | 'equipment';
  readonly item: string;
  /** Servings, milliliters or uses, by `kind`. */
  readonly quantity: number;
}

function isResupplyPoint({ kind, action }: Cue): boolean {
  return (
    kind === 'aid_station' &&
    (action.services.includes('drop_bag') || action.services.includes('crew'))
  );
}

function getSupply({ kind, action, title }: Cue): Supply | null {
  switch (kind) {
    case 'nutrition':
      // Without an item, "Gel 1" and "Gel 2" are grouped by their unnumbered title.
      return { kind, item: action.item || title.replace(/ \d+$/, ''), quantity: action.amount };
    case 'drink':
      return { kind, item: action.item, quantity: action.volumeMl };
    case 'equipment':
      if (action.operation === 'take_off') return null;
      return { kind, item: action.item || title, quantity: 1 };
    default:
      return null;
  }
}

function sumSupplies(cues: readonly Cue[]): Supply[] {
  const totals = new Map<string, Supply>();
  for (const supply of cues.flatMap((cue) => getSupply(cue) ?? [])) {
    const key = `${supply.kind}:${supply.item.toLowerCase()}`;
    const total = totals.get(key);
    totals.set(key, total ? { ...total, quantity: total.quantity + supply.quantity } : supply);
  }
  return [...totals.values()];
}

function formatSupply({ kind, item, quantity }: Supply, formatter: Formatter): string {
  if (kind === 'equipment') return item;
  if (kind === 'nutrition') return formatServings(item, quantity);
  const volume = formatTotalIntake('fluidMl', quantity, formatter);
  return i18n.t(item ? 'fuel.carry.drinkItem' : 'fuel.carry.drink', { volume, item });
}

/** Splits the plan at its drop bags and crew points. A cue at such a point is supplied by it. */
export function listCarryLegs(plan: Plan, formatter: Formatter): CarryLeg[] {
  const origins = [
    { title: i18n.t('fuel.start'), distanceFromStartM: 0 },
    ...plan.cues.filter(isResupplyPoint),
  ];
  return origins.map(({ title, distanceFromStartM: fromM }, index) => {
    const nextM = origins.at(index + 1)?.distanceFromStartM ?? Infinity;
    const cues = plan.cues.filter(
      (cue) => cue.distanceFromStartM >= fromM && cue.distanceFromStartM < nextM,
    );
    const items = sumSupplies(cues).map((supply) => formatSupply(supply, formatter));
    return { title, fromM, toM: Math.min(nextM, plan.distanceM), items };
  });
}
