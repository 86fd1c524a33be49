import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ActiveSession } from '@/src/guidance/session/session';
import { getDirectionToRoute, getDirectionToStart } from '@/src/guidance/view/directions';
import { colors } from '@/src/theme';

import { HeroCard } from '../HeroCard';

import { HeroDistance } from './HeroDistance';

const VARIANTS = {
  off_course: { color: colors.danger, getDirection: getDirectionToRoute },
  before_start: { color: colors.accent, getDirection: getDirectionToStart },
};

interface DirectionHeroProps {
  active: ActiveSession;
  status: keyof typeof VARIANTS;
}

export function DirectionHero({ active, status }: DirectionHeroProps) {
  const { t } = useTranslation();
  const { color, getDirection } = VARIANTS[status];
  const direction = getDirection(active);
  if (!direction) return null;

  return (
    <HeroCard color={color}>
      <Text variant="heading" role="heading" color={color}>
        {t(`guidance.status.${status}`)}
      </Text>
      <HeroDistance distanceM={direction.distanceM} />
      <Row>
        <Icon name="compass" size={24} color={color} />
        <Text variant="heading">
          {t(`guidance.direction.${status}`, {
            direction: t(`guidance.compass.${direction.compassPoint}`),
          })}
        </Text>
      </Row>
      <Text variant="caption" color={colors.muted} isCentered>
        {t(`guidance.advice.${status}`)}
      </Text>
    </HeroCard>
  );
}
