import type { CueContent } from '../cue';

export const NUTRIENTS = ['carbohydrateG', 'fluidMl', 'sodiumMg', 'caffeineMg'] as const;

export type Nutrient = (typeof NUTRIENTS)[number];
export type Intake = Readonly<Record<Nutrient, number>>;

const NO_INTAKE: Intake = { carbohydrateG: 0, fluidMl: 0, sodiumMg: 0, caffeineMg: 0 };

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
  const total = { ...NO_INTAKE };
  for (const intake of cues.map(getIntake)) {
    for (const nutrient of NUTRIENTS) total[nutrient] += intake[nutrient];
  }
  return total;
}
