import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ElevationProfile } from '@/components/route/ElevationProfile';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useRehearsal } from '@/hooks/useRehearsal';
import { useServices } from '@/hooks/useRuntime';
import type { Plan } from '@/src/plan/plan';
import type { Route } from '@/src/route/route';
import { radii } from '@/src/theme';

import { RehearsalAlertCard } from './RehearsalAlertCard';
import { RehearsalStats } from './RehearsalStats';

export function RehearsalPlayer({ plan, route }: { plan: Plan; route: Route }) {
  const { t } = useTranslation();
  const { RouteMapView } = useServices();
  const rehearsal = useRehearsal(plan, route);
  const { distanceM, lastAlert, isPlaying, isComplete } = rehearsal;
  const playLabel = t(isComplete ? 'rehearsal.replay' : 'rehearsal.play');

  return (
    <>
      <ScrollContent>
        <RehearsalAlertCard delivery={lastAlert?.delivery} />
        <ElevationProfile route={route} cues={plan.cues} positionM={distanceM} height={130} />
        <RehearsalStats plan={plan} route={route} distanceM={distanceM} cueId={lastAlert?.cueId} />
        <View style={styles.map}>
          <RouteMapView route={route} cues={plan.cues} positionM={distanceM} />
        </View>
      </ScrollContent>
      <Footer>
        <Row>
          <IconButton
            label={t('rehearsal.previous')}
            icon="play-skip-back"
            variant="tinted"
            isDisabled={!rehearsal.canStepBack}
            onPress={rehearsal.stepBack}
          />
          <Button
            label={isPlaying ? t('rehearsal.pause') : playLabel}
            icon={isPlaying ? 'pause' : 'play'}
            variant="filled"
            onPress={rehearsal.togglePlayback}
            style={layout.fill}
          />
          <IconButton
            label={t('rehearsal.next')}
            icon="play-skip-forward"
            variant="tinted"
            isDisabled={isComplete}
            onPress={rehearsal.stepForward}
          />
        </Row>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 180, overflow: 'hidden', borderRadius: radii.lg },
});
