import { StyleSheet } from 'react-native';

import { sizes } from '@/src/theme';

export const anchorStyles = StyleSheet.create({
  /** Centers its child on the parent's top left corner, from where a transform moves it. */
  anchor: {
    position: 'absolute',
    top: -sizes.touchTarget / 2,
    left: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  decorative: { pointerEvents: 'none' },
});
