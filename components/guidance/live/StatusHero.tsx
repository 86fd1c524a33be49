import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconAvatar } from '@/components/ui/IconAvatar';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/src/theme';

import { HeroCard } from '../HeroCard';

const APPEARANCES = {
  paused: { icon: 'pause', color: colors.accent },
  waiting_for_gps: { icon: 'locate', color: colors.accent },
  weak_gps: { icon: 'cellular', color: colors.warning },
} as const;

export function StatusHero({ status }: { status: keyof typeof APPEARANCES }) {
  const { t } = useTranslation();
  const { icon, color } = APPEARANCES[status];
  return (
    <HeroCard color={color}>
      <IconAvatar icon={icon} color={color} size={64} />
      <Text variant="title" role="heading" isCentered style={styles.title}>
        {t(`guidance.status.${status}`)}
      </Text>
      <Text color={colors.muted} isCentered>
        {t(`guidance.advice.${status}`)}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
