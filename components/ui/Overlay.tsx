import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useInputDelay } from '@/hooks/useInputDelay';
import { colors, spacing } from '@/src/theme';

import { useModalBackHandler } from './ModalHost';

interface OverlayProps {
  alignment: 'center' | 'flex-end';
  /** Hides the content from screen readers while another overlay covers it. */
  isCovered?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** Content over a dimmed backdrop. Render it directly inside a ModalHost. */
export function Overlay({ alignment, isCovered = false, onDismiss, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const inputDelayStyle = useInputDelay();
  useModalBackHandler(onDismiss);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={isCovered}
      style={[
        StyleSheet.absoluteFill,
        { justifyContent: alignment, paddingTop: insets.top + spacing.md },
      ]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={[StyleSheet.absoluteFill, styles.backdrop, inputDelayStyle]}
      />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop, outlineStyle: 'solid', outlineWidth: 0 },
});
