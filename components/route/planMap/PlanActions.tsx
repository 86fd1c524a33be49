import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { useFormatter } from '@/hooks/useSettings';
import { formatPosition } from '@/src/plan/positionText';
import type { RouteCursor } from '@/src/route/cursor';
import { colors, spacing } from '@/src/theme';

import type { SizeClass } from '../sizeClass';

interface PlanActionsProps {
  cursor: RouteCursor;
  sizeClass: SizeClass;
  /** Whether a session is running on this plan. */
  isGuiding: boolean;
  onAddCue: () => void;
  onAddSeries: () => void;
  onSendToWatch: () => void;
  onStartGuidance: () => void;
}

export function PlanActions({
  cursor,
  sizeClass,
  isGuiding,
  onAddCue,
  onAddSeries,
  onSendToWatch,
  onStartGuidance,
}: PlanActionsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const distance = useStore(cursor.state, (state) => formatPosition(state.distanceM, formatter));
  const guidanceColor = isGuiding ? colors.success : colors.accent;
  const seriesButton = (
    <IconButton
      label={t('route.actions.addSeries')}
      icon="repeat"
      variant="tinted"
      onPress={onAddSeries}
    />
  );

  if (sizeClass === 'compact') {
    return (
      <Row>
        <Button label={t('route.actions.addCue')} onPress={onAddCue} style={styles.flexible} />
        {seriesButton}
        <IconButton
          label={t('route.actions.sendToWatch')}
          icon="watch"
          variant="tinted"
          onPress={onSendToWatch}
        />
        <Button
          label={t(isGuiding ? 'route.actions.live' : 'route.actions.start')}
          color={guidanceColor}
          variant="filled"
          onPress={onStartGuidance}
          style={styles.flexible}
        />
      </Row>
    );
  }

  const rowStyle = sizeClass === 'wide' && layout.fill;
  return (
    <View style={[styles.actions, sizeClass === 'wide' && styles.singleRow]}>
      <Row style={rowStyle}>
        <Button
          label={t('route.actions.addCueAt', { distance })}
          icon="add"
          onPress={onAddCue}
          style={layout.fill}
        />
        {seriesButton}
      </Row>
      <Row style={rowStyle}>
        <Button
          label={t('route.actions.sendToWatch')}
          icon="watch"
          onPress={onSendToWatch}
          style={styles.flexible}
        />
        <Button
          label={t(isGuiding ? 'route.actions.showGuidance' : 'route.actions.startGuidance')}
          color={guidanceColor}
          icon={isGuiding ? 'navigate' : 'play'}
          variant="filled"
          onPress={onStartGuidance}
          style={styles.flexible}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  singleRow: { flexDirection: 'row' },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
