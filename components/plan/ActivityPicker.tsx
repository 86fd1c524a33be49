import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ACTIVITIES, type Activity } from '@/src/plan/plan';

import { activityIcons } from './activityIcons';

interface ActivityPickerProps {
  value: Activity;
  onChange: (activity: Activity) => void;
  isLabelHidden?: boolean;
}

export function ActivityPicker({ value, onChange, isLabelHidden }: ActivityPickerProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup label={t('common.activityLabel')} isLabelHidden={isLabelHidden}>
      {ACTIVITIES.map((activity) => (
        <Chip
          key={activity}
          label={t(`common.activity.${activity}`)}
          icon={activityIcons[activity]}
          isSelected={activity === value}
          onPress={() => onChange(activity)}
          style={styles.chip}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: { flexBasis: '40%', flexGrow: 1 },
});
