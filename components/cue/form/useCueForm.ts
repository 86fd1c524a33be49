import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type Path, type PathValue, useForm, useFormState } from 'react-hook-form';

import { useSettings } from '@/hooks/useSettings';
import type { CueContent } from '@/src/plan/cue';
import { createCueFormModel } from '@/src/plan/cueForm/formModel';
import { createFormValues, type CueFormValues } from '@/src/plan/cueForm/formValues';
import type { Plan } from '@/src/plan/plan';
import { applyDeliveryToKind } from '@/src/plan/presets/applyToKind';

export type CueForm = ReturnType<typeof useCueForm>;

export function useCueForm(initialContent: CueContent) {
  const { units } = useSettings();
  const [{ fields, schema, readContent }] = useState(() => createCueFormModel(units));
  const [defaultValues] = useState(() => createFormValues(initialContent, fields));
  const [content, setContent] = useState(() => readContent(defaultValues, initialContent));
  const { control, getValues, handleSubmit, reset, setValue, subscribe } = useForm<CueFormValues>({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(schema),
  });
  const { isDirty } = useFormState({ control });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => setContent((previous) => readContent(getValues(), previous)),
      }),
    [getValues, readContent, subscribe],
  );

  function setField<Name extends Path<CueFormValues>>(
    name: Name,
    value: PathValue<CueFormValues, Name>,
  ): void {
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  /** Keeps the draft actions of the other kinds. */
  function replaceContent(nextContent: CueContent): void {
    reset(createFormValues(nextContent, fields, getValues()), { keepDefaultValues: true });
  }

  return {
    control,
    fields,
    /** The live content. Its title can be empty, and an invalid field has its last valid value. */
    content,
    isDirty,
    canSave: content.title !== '',
    setField,
    replaceContent,
    /** Calls `onValid`, or else shows each error at its field. */
    submit: (onValid: (content: CueContent) => unknown) =>
      handleSubmit((values) => onValid(readContent(values, content)))(),
    /** Copies the delivery to every cue of its kind, if the athlete chose that. */
    applyBulkEdit: (plan: Plan, savedContent: CueContent) =>
      getValues('bulkEditKind') === savedContent.kind
        ? applyDeliveryToKind(plan, savedContent)
        : plan,
  };
}
