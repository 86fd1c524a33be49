import { z } from 'zod';

import { formatOptionalInput } from '../cueForm/formValues';
import { createMassField, createVolumeField, limitField } from '../cueForm/quantityFields';
import type { FuelTargets } from '../plan';
import type { UnitSystem } from '../settings';
import { mapNutrients } from './intake';
import { createOptionalParsedSchema } from '../units/parseResult';

/** Bounds that catch typing errors. They are not recommendations. */
const MAX_HOURLY_TARGETS = {
  carbohydrateG: 500,
  fluidMl: 5000,
  sodiumMg: 10_000,
  caffeineMg: 1000,
};

export function createTargetsFormModel(targets: FuelTargets, units: UnitSystem) {
  const unboundedFields = {
    carbohydrateG: createMassField('g'),
    fluidMl: createVolumeField(units),
    sodiumMg: createMassField('mg'),
    caffeineMg: createMassField('mg'),
  };
  const fields = mapNutrients((nutrient) =>
    limitField(unboundedFields[nutrient], z.number().max(MAX_HOURLY_TARGETS[nutrient])),
  );

  return {
    fields,
    // Zero, like a blank field, means no target.
    schema: z.object(
      mapNutrients((nutrient) =>
        createOptionalParsedSchema(fields[nutrient].parse).transform((value) => value || null),
      ),
    ),
    defaultValues: mapNutrients((nutrient) =>
      formatOptionalInput(fields[nutrient], targets[nutrient]),
    ),
  };
}
