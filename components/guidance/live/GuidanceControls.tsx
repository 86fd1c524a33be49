import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Row } from '@/components/ui/Row';
import { useInputDelay } from '@/hooks/useInputDelay';
import { useRuntime } from '@/hooks/useRuntime';
import { colors } from '@/src/theme';

import type { OverlayName } from './GuidanceOverlay';
import { QuickAction } from './QuickAction';

interface GuidanceControlsProps {
  isPaused: boolean;
  showsMap: boolean;
  onToggleMap: () => void;
  onOpen: (overlayName: OverlayName) => void;
}

export function GuidanceControls({
  isPaused,
  showsMap,
  onToggleMap,
  onOpen,
}: GuidanceControlsProps) {
  const { t } = useTranslation();
  const { dispatchAction } = useRuntime().guidance;
  const inputDelayStyle = useInputDelay(isPaused);

  return (
    <View style={[styles.bar, inputDelayStyle]}>
      <Footer>
        <Row>
          <QuickAction
            label={t(showsMap ? 'guidance.showProfile' : 'guidance.showMap')}
            icon={showsMap ? 'analytics' : 'map'}
            onPress={onToggleMap}
          />
          <QuickAction
            label={t('guidance.pastCues.title')}
            icon="albums"
            onPress={() => onOpen('pastCues')}
          />
          <QuickAction
            label={t('guidance.relocate.title')}
            icon="location"
            onPress={() => onOpen('relocate')}
          />
          <QuickAction
            label={t('guidance.options.title')}
            icon="options"
            onPress={() => onOpen('options')}
          />
        </Row>
        <Row>
          <Button
            label={t(isPaused ? 'guidance.resume' : 'guidance.pause')}
            icon={isPaused ? 'play' : 'pause'}
            variant={isPaused ? 'filled' : 'tinted'}
            onPress={() => dispatchAction({ type: isPaused ? 'resume' : 'pause' })}
            style={styles.button}
          />
          <Button
            label={t('guidance.stop')}
            icon="stop"
            color={colors.danger}
            onPress={() => onOpen('stop')}
            style={styles.button}
          />
        </Row>
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderColor: colors.border, borderTopWidth: 1 },

  button: { flex: 1, minHeight: 52 },
});
