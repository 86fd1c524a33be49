import { i18n } from '@/src/i18n';
import { roundToDigits } from '@/src/route/math';

import type { CueContent } from '../cue';
import type { Formatter } from '../units/format';

export const NUTRIENTS = ['carbohydrateG', 'fluidMl', 'sodiumMg', 'caffeineMg'] as const;

export type Nutrient = (typeof NUTRIENTS)[number];
export type Intake = Readonly<Record<Nutrient, number>>;

const MILLILITERS_PER_LITER = 1000;
const NO_INTAKE: Intake = { carbohydrateG: 0, fluidMl: 0, sodiumMg: 0, caffeineMg: 0 };

export function mapNutrients<Value>(
  getValue: (nutrient: Nutrient) => Value,
): Record<Nutrient, Value> {
  return {
    carbohydrateG: getValue('carbohydrateG'),
    fluidMl: getValue('fluidMl'),
    sodiumMg: getValue('sodiumMg'),
    caffeineMg: getValue('caffeineMg'),
  };
}

export function getIntake({ kind, action }: CueContent): Intake {
  switch (kind) {
    case 'nutrition':
      return {
        carbohydrateG: action.amount * action.carbohydrateG,
        fluidMl: 0,
        sodiumMg: action.amount * (action.sodiumMg ?? 0),
        caffeineMg: action.amount * (action.caffeineMg ?? 0),
      };
    case 'drink':
      return { ...NO_INTAKE, carbohydrateG: action.carbohydrateG, fluidMl: action.volumeMl };
    default:
      return NO_INTAKE;
  }
}

export function getTotalIntake(cues: readonly CueContent[]): Intake {
  const intakes = cues.map(getIntake);
  return mapNutrients((nutrient) => intakes.reduce((sum, intake) => sum + intake[nutrient], 0));
}

export function formatIntake(nutrient: Nutrient, value: number, formatter: Formatter): string {
  if (nutrient === 'fluidMl') return formatter.formatVolume(value);
  return formatter.formatQuantity(value, nutrient === 'carbohydrateG' ? 'g' : 'mg');
}

/** Like `formatIntake`, but a metric volume of a liter or more is in liters: "6.25 L". */
export function formatTotalIntake(nutrient: Nutrient, value: number, formatter: Formatter): string {
  const liters = value / MILLILITERS_PER_LITER;
  return nutrient === 'fluidMl' && formatter.units === 'metric' && liters >= 1
    ? i18n.t('fuel.liters', { value: roundToDigits(liters, 2) })
    : formatIntake(nutrient, value, formatter);
}
