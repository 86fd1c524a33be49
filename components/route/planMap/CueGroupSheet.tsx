import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CueKindAvatar } from '@/components/cue/CueKindAvatar';
import { LabelStack } from '@/components/ui/LabelStack';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useSettings';
import { formatPosition } from '@/src/plan/positionText';
import type { PinnedCue } from '@/src/services/routeMap';
import { sizes } from '@/src/theme';

import { describePin } from '../pins/describePin';

interface CueGroupSheetProps {
  cues: readonly PinnedCue[];
  onSelect: (cue: PinnedCue) => void;
  onClose: () => void;
}

/** Lists a group's cues, since no zoom separates those that share a coordinate on different laps. */
export function CueGroupSheet({ cues, onSelect, onClose }: CueGroupSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <Sheet title={t('route.pin.groupTitle', { count: cues.length })} onClose={onClose}>
      <ScrollContent>
        {cues.map((cue) => (
          <Touchable
            key={cue.id}
            label={describePin([cue], formatter)}
            onPress={() => onSelect(cue)}
            style={styles.row}
          >
            <CueKindAvatar kind={cue.kind} />
            <LabelStack title={cue.title} description={t(`common.cueKind.${cue.kind}`)} />
            <Text variant="figure">{formatPosition(cue.distanceFromStartM, formatter)}</Text>
          </Touchable>
        ))}
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
