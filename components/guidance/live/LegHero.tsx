import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { cueKindIcons } from '@/components/cue/cueKindIcons';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import type { Leg } from '@/src/guidance/view/outlook';
import type { Cue } from '@/src/plan/cue';
import { summarizeAction } from '@/src/plan/delivery/actionText';
import { colors, cueKindColors } from '@/src/theme';

import { HeroCard } from '../HeroCard';
import { HeroDistance } from './HeroDistance';

interface LegHeroProps extends Leg {
  /** The cue at the end of the leg; absent on the leg to the finish. */
  cue?: Cue;
}

export function LegHero({ cue, aheadM, durationS }: LegHeroProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const color = cue ? cueKindColors[cue.kind] : colors.accent;
  const details = [
    cue && summarizeAction(cue, formatter),
    durationS && t('guidance.inAbout', { duration: formatter.formatDuration(durationS) }),
  ];

  return (
    <HeroCard color={color}>
      <Text variant="caption" color={colors.muted}>
        {cue
          ? t('guidance.nextCue', { kind: t(`common.cueKind.${cue.kind}`) })
          : t('guidance.noMoreCues')}
      </Text>
      <HeroDistance distanceM={aheadM} />
      <Row style={styles.titleRow}>
        <Icon name={cue ? cueKindIcons[cue.kind] : 'flag'} size={26} color={color} />
        <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
          {cue?.title ?? t('guidance.finish')}
        </Text>
      </Row>
      <Text color={colors.muted} isCentered numberOfLines={2}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  titleRow: { maxWidth: '100%' },
  title: { flexShrink: 1 },
});
