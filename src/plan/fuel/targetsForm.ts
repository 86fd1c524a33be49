import { z } from 'zod';

import { formatOptionalInput } from '../cueForm/formValues';
import { createMassField, createVolumeField, limitField } from '../cueForm/quantityFields';
import { type FuelTargets, planSchema } from '../plan';
import type { UnitSystem } from '../settings';
import { createOptionalParsedSchema } from '../units/parseResult';

import { mapNutrients } from './intake';

export function createTargetsFormModel(targets: FuelTargets, units: UnitSystem) {
  const unboundedFields = {
    carbohydrateG: createMassField('g'),
    fluidMl: createVolumeField(units),
    sodiumMg: createMassField('mg'),
    caffeineMg: createMassField('mg'),
  };
  const fields = mapNutrients((nutrient) =>
    limitField(unboundedFields[nutrient], planSchema.shape.fuelTargets.shape[nutrient].unwrap()),
  );

  return {
    fields,
    schema: z.object(
      mapNutrients((nutrient) => createOptionalParsedSchema(fields[nutrient].parse)),
    ),
    defaultValues: mapNutrients((nutrient) =>
      formatOptionalInput(fields[nutrient], targets[nutrient]),
    ),
  };
}
