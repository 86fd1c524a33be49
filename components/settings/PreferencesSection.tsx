import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter, useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '@/src/plan/cue';
import { UNIT_SYSTEMS } from '@/src/plan/settings';
import { colors } from '@/src/theme';

const RADIUS_STEP_M = 10;

export function PreferencesSection({ onOpenPresets }: { onOpenPresets: () => void }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const { units, defaultRadiusM } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();

  return (
    <Section title={t('settings.preferences')} icon="options">
      <Card>
        <ChipGroup label={t('settings.units.label')}>
          {UNIT_SYSTEMS.map((unitSystem) => (
            <Chip
              key={unitSystem}
              label={t(`settings.units.${unitSystem}`)}
              isSelected={unitSystem === units}
              onPress={() => updateSettings({ units: unitSystem })}
            />
          ))}
        </ChipGroup>
        <Text variant="label" color={colors.muted}>
          {t('settings.radius.label')}
        </Text>
        <Row>
          <IconButton
            label={t('settings.radius.decrease')}
            icon="remove"
            variant="round"
            isDisabled={defaultRadiusM <= MIN_RADIUS_M}
            onPress={() => updateSettings({ defaultRadiusM: defaultRadiusM - RADIUS_STEP_M })}
          />
          <Text variant="figure" isCentered aria-live="polite" style={layout.fill}>
            {formatLength(defaultRadiusM)}
          </Text>
          <IconButton
            label={t('settings.radius.increase')}
            icon="add"
            variant="round"
            isDisabled={defaultRadiusM >= MAX_RADIUS_M}
            onPress={() => updateSettings({ defaultRadiusM: defaultRadiusM + RADIUS_STEP_M })}
          />
        </Row>
        <Text variant="caption" color={colors.muted}>
          {t('settings.radius.description')}
        </Text>
        <ListRow
          label={t('settings.presets.label')}
          description={t('settings.presets.description')}
          icon="bookmark"
          onPress={onOpenPresets}
        />
      </Card>
    </Section>
  );
}
