import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { RouteFlag } from '@/src/route/display/flags';
import { colors, radii } from '@/src/theme';

export const FLAG_SIZE = 28;
const OUTLINE_PATH = 'M2 13.5V2h10.5v7H2';
const SOLID_PATH = 'M2 2h10.5v7H2z';
const CHECKERED_PATH = 'M2 2h3.5v3.5H2zM9 2h3.5v3.5H9zM5.5 5.5H9V9H5.5z';

/** A solid flag for the start, and a checkered one wherever the route finishes. */
export function Flag({ type }: Pick<RouteFlag, 'type'>) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`route.flag.${type}`)} style={styles.flag}>
      <Svg width={14} height={14}>
        <Path d={type === 'start' ? SOLID_PATH : CHECKERED_PATH} fill={colors.onAccent} />
        <Path d={OUTLINE_PATH} fill="none" stroke={colors.onAccent} strokeWidth={1.3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {
    width: FLAG_SIZE,
    height: FLAG_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
    borderColor: colors.background,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
