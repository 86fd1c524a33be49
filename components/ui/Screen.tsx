import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/src/theme';

import { layout } from './layout';

interface ScreenProps {
  /** Spans a tablet's full width instead of a centered column. */
  isFullWidth?: boolean;
  /** Typically a Header, then ScrollContent or a list, then a Footer. */
  children: ReactNode;
}

/** Keeps its children inside the safe area and above the keyboard. */
export function Screen({ isFullWidth = false, children }: ScreenProps) {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const safePadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[layout.fill, safePadding]}>
        <View style={[layout.fill, !isFullWidth && layout.column]}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
