import { z } from 'zod';

import { i18n } from '@/src/i18n';

import { type CueContent, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../cue';
import { KIND_DEFAULTS } from '../cueDefaults';
import type { UnitSystem } from '../settings';
import { createParsedSchema } from '../units/parseResult';

import { createActionSchema, createTextSchema } from './actionSchema';
import type { CueFormValues } from './formValues';
import { createCueQuantityFields } from './quantityFields';

/** The cue form's validation, and its conversion to content, for one unit system. */
export function createCueFormModel(units: UnitSystem) {
  const fields = createCueQuantityFields(units);
  const radiusSchema = createParsedSchema(fields.radius.parse);
  const actionSchema = createActionSchema(fields);
  const commonSchema = z.object({
    title: createTextSchema(MAX_TITLE_LENGTH).min(1, i18n.t('cueForm.error.titleRequired')),
    note: createTextSchema(MAX_NOTE_LENGTH),
    radius: radiusSchema,
  });

  /** An invalid action or radius keeps its value from `previous`, so the preview stays steady. */
  function readContent(values: CueFormValues, previous: CueContent): CueContent {
    const defaults = KIND_DEFAULTS[values.kind];
    const fallback = previous.kind === values.kind ? previous : defaults;
    return {
      ...(actionSchema.safeParse(values).data ?? fallback),
      title: values.title.trim(),
      note: values.note.trim(),
      radiusM: radiusSchema.safeParse(values.radius).data ?? previous.radiusM,
      repeatReminder: values.repeatReminder ?? defaults.repeatReminder,
      facts: values.facts ?? defaults.facts,
      alert: { strength: values.strength ?? defaults.alert.strength, isSpoken: values.isSpoken },
    };
  }

  const schema = z.custom<CueFormValues>().superRefine((values, context) => {
    const issues = [commonSchema, actionSchema].flatMap(
      (part) => part.safeParse(values).error?.issues ?? [],
    );
    for (const { path, message } of issues) context.addIssue({ code: 'custom', path, message });
  });

  return { fields, schema, readContent };
}
