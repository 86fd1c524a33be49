import { createContext, type ReactNode, useContext, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '@/src/theme';

const ScrollToOffsetContext = createContext<(offsetY: number) => void>(() => {});

/** The padded, scrolling body of a screen or a sheet. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const scrollToOffset = (offsetY: number) =>
    scrollRef.current?.scrollTo({ y: offsetY, animated: !isMotionReduced });

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ScrollToOffsetContext value={scrollToOffset}>{children}</ScrollToOffsetContext>
    </ScrollView>
  );
}

/** Scrolls the enclosing ScrollContent. `offsetY` is the layout y of one of its direct children. */
export function useScrollToOffset(): (offsetY: number) => void {
  return useContext(ScrollToOffsetContext);
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
});
