import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/src/theme';

/** How much of the map's right side a framed route leaves free for these buttons. */
export const MAP_CONTROLS_INSET = sizes.touchTarget;
const ZOOM_FACTOR = 2;

interface MapControlsProps {
  onFit: () => void;
  onZoom: (factor: number) => void;
}

export function MapControls({ onFit, onZoom }: MapControlsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <IconButton label={t('route.map.fit')} icon="scan" variant="overlay" onPress={onFit} />
      <IconButton
        label={t('route.map.zoomIn')}
        icon="add"
        variant="overlay"
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
      <IconButton
        label={t('route.map.zoomOut')}
        icon="remove"
        variant="overlay"
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: spacing.sm, right: spacing.sm, gap: spacing.xs },
});
