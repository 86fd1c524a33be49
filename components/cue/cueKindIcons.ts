import type { IconName } from '@/components/ui/Icon';
import type { CueKind } from '@/src/plan/cue';

export const cueKindIcons: Record<CueKind, IconName> = {
  nutrition: 'nutrition',
  drink: 'water',
  aid_station: 'medkit',
  equipment: 'shirt',
  hazard: 'warning',
  note: 'chatbubble',
};
