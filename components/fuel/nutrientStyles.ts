import type { IconName } from '@/components/ui/Icon';
import type { Nutrient } from '@/src/plan/fuel/intake';
import { colors, cueKindColors } from '@/src/theme';

export const nutrientStyles: Record<Nutrient, { color: string; icon: IconName }> = {
  carbohydrateG: { color: cueKindColors.nutrition, icon: 'nutrition' },
  fluidMl: { color: cueKindColors.drink, icon: 'water' },
  sodiumMg: { color: colors.accent, icon: 'cube' },
  caffeineMg: { color: cueKindColors.equipment, icon: 'cafe' },
};
