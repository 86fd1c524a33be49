import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import { FormTextField } from '@/components/form/FormTextField';
import { QuantityInput } from '@/components/form/QuantityInput';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/hooks/useSettings';
import { REMINDER_DISTANCE_M } from '@/src/plan/delivery/reminder';
import { spacing } from '@/src/theme';

import { KindPicker } from './KindPicker';
import type { CueForm } from './useCueForm';

export function BasicFields({ form }: { form: CueForm }) {
  const { t } = useTranslation();
  const { formatProximity } = useFormatter();
  const { control, content, fields, setField } = form;

  return (
    <View style={styles.fields}>
      <KindPicker value={content.kind} onChange={(kind) => setField('kind', kind)} />
      <FormTextField
        control={control}
        name="title"
        label={t('cueForm.title')}
        placeholder={t(`cueForm.titlePlaceholder.${content.kind}`)}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('cueForm.note')}
        placeholder={t(content.kind === 'note' ? 'cueForm.notePlaceholder' : 'cueForm.optional')}

        multiline
      />
      <FieldRow>
        <QuantityInput
          control={control}
          name="radius"
          field={fields.radius}
          label={t('cueForm.radius')}
          style={styles.radius}
        />
        <View style={styles.reminder}>
          <SwitchRow
            label={t('cueForm.reminder')}
            description={t('cueForm.reminderHint', {
              distance: formatProximity(REMINDER_DISTANCE_M),
            })}
            value={content.repeatReminder}
            onValueChange={(isOn) => setField('repeatReminder', isOn)}
          />
        </View>
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
  radius: { flex: 3 },
  // The top padding skips the height of the radius field's label.
  reminder: { flex: 5, paddingTop: spacing.lg },
});
