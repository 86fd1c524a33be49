import { IconAvatar } from '@/components/ui/IconAvatar';
import type { CueKind } from '@/src/plan/cue';
import { cueKindColors } from '@/src/theme';

import { cueKindIcons } from './cueKindIcons';

export function CueKindAvatar({ kind, size }: { kind: CueKind; size?: number }) {
  return <IconAvatar icon={cueKindIcons[kind]} color={cueKindColors[kind]} size={size} />;
}
