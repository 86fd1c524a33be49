import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/IconAvatar';
import { LabelStack } from '@/components/ui/LabelStack';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import { listCarryLegs } from '@/src/plan/fuel/carryList';
import type { Plan } from '@/src/plan/plan';
import { colors, radii } from '@/src/theme';

export function CarrySection({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDistance } = formatter;
  const legs = listCarryLegs(plan, formatter);

  return (
    <Section title={t('fuel.carry.title')} icon="bag-handle">
      {legs.map(({ title, fromM, toM, items }, legIndex) => (
        <Card key={legIndex} accessible role="group">
          <Row style={styles.header}>
            <IconAvatar icon={legIndex === 0 ? 'flag' : 'bag'} color={colors.success} size={36} />
            <LabelStack
              title={title}
              description={t('fuel.range', {
                from: formatDistance(fromM),
                to: formatDistance(toM),
              })}
            />
          </Row>
          <Row style={styles.items}>
            {items.map((item, index) => (
              <Text key={index} variant="label" style={styles.item}>
                {item}
              </Text>
            ))}
            {items.length === 0 && <Text color={colors.muted}>{t('fuel.carry.nothing')}</Text>}
          </Row>
          {legs.length === 1 && (
            <Text variant="caption" color={colors.muted}>
              {t('fuel.carry.hint')}
            </Text>
          )}
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  items: { flexWrap: 'wrap', gap: 6 },
  item: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 6,
    backgroundColor: colors.raised,
    borderRadius: radii.sm,
  },
});
