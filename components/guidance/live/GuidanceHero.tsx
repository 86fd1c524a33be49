import type { ActiveSession } from '@/src/guidance/session/session';
import type { GuidanceStatus } from '@/src/guidance/view/guidanceStatus';
import type { Outlook } from '@/src/guidance/view/outlook';

import { DirectionHero } from './DirectionHero';
import { LegHero } from './LegHero';
import { StatusHero } from './StatusHero';

interface GuidanceHeroProps {
  active: ActiveSession;
  status: GuidanceStatus;
  outlook: Outlook;
}

export function GuidanceHero({ active, status, outlook }: GuidanceHeroProps) {
  switch (status) {
    case 'on_course':
      return <LegHero {...(outlook.upcomingCues.at(0) ?? outlook.finish)} />;
    case 'off_course':
    case 'before_start':
      return <DirectionHero active={active} status={status} />;
    default:
      return <StatusHero status={status} />;
  }
}
