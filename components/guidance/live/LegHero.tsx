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

/** The character count that fits one line of a 320 pt screen at title size. */
const MAX_LARGE_TITLE_LENGTH = 14;

interface LegHeroProps extends Leg {
  /** The cue at the end of the leg; absent on the leg to the finish. */
  cue?: Cue;
}

export function LegHero({ cue, aheadM, durationS }: LegHeroProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const color = cue ? cueKindColors[cue.kind] : colors.accent;
  const label = cue ? t(`common.cueKind.${cue.kind}`) : t('guidance.finishLine');
  const title = cue?.title ?? t('guidance.finish');

  return (
    <HeroCard color={color}>
      <Text color={colors.muted} isCentered>
        {durationS
          ? t('guidance.legIn', { label, duration: formatter.formatDuration(durationS) })
          : label}
      </Text>
      <HeroDistance distanceM={aheadM} />
      <Row style={styles.titleRow}>
        <Icon name={cue ? cueKindIcons[cue.kind] : 'flag'} size={26} color={color} />
        <Text
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      </Row>
      <Text color={colors.muted} isCentered numberOfLines={2}>
        {cue ? summarizeAction(cue, formatter) : t('guidance.noMoreCues')}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  titleRow: { maxWidth: '100%' },
  title: { flexShrink: 1 },
});
