import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CueKindAvatar } from '@/components/cue/CueKindAvatar';
import { IconAvatar } from '@/components/ui/IconAvatar';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useSettings';
import type { Leg, Outlook } from '@/src/guidance/view/outlook';
import { summarizeAction } from '@/src/plan/delivery/actionText';
import { colors } from '@/src/theme';

import { FigureRow } from '../FigureRow';

export function UpAheadList({ upcomingCues, finish }: Outlook) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const getLegFigures = ({ aheadM, durationS }: Leg) => ({
    figure: formatter.formatProximity(aheadM),
    caption: durationS
      ? t('guidance.inDuration', { duration: formatter.formatDuration(durationS) })
      : undefined,
  });

  return (
    <Section title={t('guidance.upAhead')}>
      <View role="group" aria-label={t('guidance.upAhead')}>
        {upcomingCues.map(({ cue, ...leg }) => (
          <FigureRow
            key={cue.id}
            avatar={<CueKindAvatar kind={cue.kind} />}
            title={cue.title}
            description={summarizeAction(cue, formatter)}
            {...getLegFigures(leg)}
          />
        ))}
        <FigureRow
          avatar={<IconAvatar icon="flag" color={colors.text} />}
          title={t('guidance.finish')}
          {...getLegFigures(finish)}
        />
      </View>
    </Section>
  );
}
