import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/src/theme';

// Ionicons has no magnifier with a sign, and a bare sign would look like the editor's nudge buttons.
const ZOOM_OUT_PATH = 'M2.5 9.5a7 7 0 1 0 14 0a7 7 0 1 0-14 0M14.6 14.6L19.5 19.5M6.5 9.5h6';
const ICON_PATHS = { zoomOut: ZOOM_OUT_PATH, zoomIn: `${ZOOM_OUT_PATH}M9.5 6.5v6` };

interface ZoomButtonProps {
  direction: keyof typeof ICON_PATHS;
  isDisabled: boolean;
  onPress: () => void;
}

export function ZoomButton({ direction, isDisabled, onPress }: ZoomButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t(`route.profile.${direction}`)}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Svg width={22} height={22}>
        <Path
          d={ICON_PATHS[direction]}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.7}
          strokeLinecap="round"
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
