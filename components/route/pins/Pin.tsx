import { StyleSheet, View } from 'react-native';

import type { PinnedCue } from '@/src/services/routeMap';
import { colors, radii } from '@/src/theme';

import { CuePin } from './CuePin';
import { GroupPin } from './GroupPin';

export const DIMMED_OPACITY = 0.5;

/** The picture of one cue or of a group. */
export function Pin({ cues, size }: { cues: readonly PinnedCue[]; size: number }) {
  return (
    <View style={styles.backing}>
      <View style={cues.every((cue) => cue.isDimmed) && styles.dimmed}>
        {cues.length === 1 ? (
          <CuePin kind={cues[0].kind} size={size} />
        ) : (
          <GroupPin kinds={cues.map((cue) => cue.kind)} size={size} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the line from showing through a dimmed pin.
  backing: { backgroundColor: colors.background, borderRadius: radii.pill },
  dimmed: { opacity: DIMMED_OPACITY },
});
