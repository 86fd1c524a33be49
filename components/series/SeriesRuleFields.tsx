import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DistanceField } from '@/components/form/DistanceField';
import { ParsedTextField } from '@/components/form/ParsedTextField';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import type { SeriesRuleControl } from '@/hooks/useSeriesRuleForm';
import { useFormatter } from '@/hooks/useSettings';
import { formatExactDuration } from '@/src/plan/units/formatInput';
import { parseMinutes } from '@/src/plan/units/parseTime';

const INTERVAL_TYPES = ['distance', 'time'] as const;

export function SeriesRuleFields({ control }: { control: SeriesRuleControl }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { value: intervalType, onChange } = useController({ control, name: 'intervalType' }).field;

  return (
    <>
      <Row style={styles.row}>
        {intervalType === 'distance' ? (
          <DistanceField
            style={layout.fill}
            control={control}
            name="distance"
            label={t('series.every')}
          />
        ) : (
          <ParsedTextField
            control={control}
            name="duration"
            label={t('series.every')}
            unit={t('units.symbol.min')}
            keyboardType="numbers-and-punctuation"

            selectTextOnFocus
            parse={parseMinutes}
            formatValue={(durationS) => formatExactDuration(durationS, formatter)}
            style={layout.fill}
          />
        )}
        <ChipGroup label={t('series.repeatBy')}>
          {INTERVAL_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`series.intervalType.${type}`)}
              isSelected={type === intervalType}
              onPress={() => onChange(type)}
            />
          ))}
        </ChipGroup>
      </Row>
      <Row style={styles.row}>
        <DistanceField
          style={layout.fill}
          control={control}
          name="from"
          label={t('series.from')}
          placeholder={t('timeline.start')}
        />
        <DistanceField
          style={layout.fill}
          control={control}
          name="to"
          label={t('series.to')}
          placeholder={t('timeline.finish')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
