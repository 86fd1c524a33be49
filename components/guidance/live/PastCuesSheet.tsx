import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CueKindAvatar } from '@/components/cue/CueKindAvatar';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useSettings';
import type { ActiveSession } from '@/src/guidance/session/session';
import { listDoneCues } from '@/src/guidance/view/outlook';
import { summarizeAction } from '@/src/plan/delivery/actionText';
import { formatTimeOfDay } from '@/src/plan/pacing/startTime';
import { colors } from '@/src/theme';

import { FigureRow } from '../FigureRow';

interface PastCuesSheetProps {
  active: ActiveSession;
  onSelect: (cueId: string) => void;
  onClose: () => void;
}

export function PastCuesSheet({ active, onSelect, onClose }: PastCuesSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  // Captured on opening, so that a cue that fires meanwhile does not shift the rows.
  const [doneCues] = useState(() => listDoneCues(active));
  const { startedAtMs } = active.session;

  return (
    <Sheet title={t('guidance.pastCues.title')} onClose={onClose}>
      <ScrollContent>
        <Text color={colors.muted}>
          {t(doneCues.length > 0 ? 'guidance.pastCues.hint' : 'guidance.pastCues.empty')}
        </Text>
        <View>
          {doneCues.map(({ cue, outcome }) => (
            <Touchable key={cue.id} label={cue.title} onPress={() => onSelect(cue.id)}>
              <FigureRow
                avatar={<CueKindAvatar kind={cue.kind} />}
                title={cue.title}
                description={summarizeAction(cue, formatter)}
                figure={formatter.formatDistance(cue.distanceFromStartM)}
                caption={t(`history.outcomeAt.${outcome.type}`, {
                  time: formatTimeOfDay(outcome.timeMs, startedAtMs),
                })}
                captionColor={outcome.type === 'passed' ? colors.warning : colors.muted}
              />
            </Touchable>
          ))}
        </View>
      </ScrollContent>
    </Sheet>
  );
}
