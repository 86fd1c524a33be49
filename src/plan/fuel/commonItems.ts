import { i18n } from '@/src/i18n';
import { roundToDigits } from '@/src/route/math';

/** Starting values for one serving. The athlete replaces them with those on their own label. */
export const COMMON_FOODS = [
  { id: 'gel', carbohydrateG: 25, sodiumMg: null },
  { id: 'chew', carbohydrateG: 8, sodiumMg: null },
  { id: 'bar', carbohydrateG: 40, sodiumMg: null },
  { id: 'salt_tablet', carbohydrateG: 0, sodiumMg: 250 },
] as const;

export const COMMON_DRINKS = [
  { id: 'water', carbohydrateGPerMl: 0 },
  { id: 'sports_drink', carbohydrateGPerMl: 0.06 },
  { id: 'cola', carbohydrateGPerMl: 0.1 },
] as const;

export type CommonFood = (typeof COMMON_FOODS)[number];
export type CommonDrink = (typeof COMMON_DRINKS)[number];

/** The text that an action stores in `item` for a common food or drink. */
export function getItemName(id: (CommonFood | CommonDrink)['id']): string {
  return i18n.t(`delivery.item.${id}`);
}

/** "2 gels" for a common food. Free text cannot be pluralized, so it gives "2 × rice cake". */
export function formatServings(item: string, amount: number): string {
  const count = roundToDigits(amount, 2);
  const food = COMMON_FOODS.find(({ id }) => getItemName(id) === item.toLowerCase());
  if (food) return i18n.t(`delivery.servings.${food.id}`, { count });
  return count === 1 ? item : `${count} × ${item}`;
}

/** The carbohydrate in `volumeMl` of a common drink; null for any other `item`. */
export function estimateDrinkCarbohydrateG(item: string, volumeMl: number): number | null {
  const drink = COMMON_DRINKS.find(({ id }) => getItemName(id) === item.toLowerCase());
  return drink ? Math.round(drink.carbohydrateGPerMl * volumeMl) : null;
}
