import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/src/theme';

import { layout } from './layout';

interface OverlayProps {
  label: string;
  alignment: 'center' | 'flex-end';
  /** Called for a backdrop tap, Android's back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal layer, shown while mounted. To stack two, nest them: iOS cannot present siblings. */
export function Overlay({ label, alignment, onDismiss, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      {/* On Android a Modal is a separate native root, outside the app's gesture root. */}
      <GestureHandlerRootView style={layout.fill} onAccessibilityEscape={onDismiss}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[layout.fill, { justifyContent: alignment, paddingTop: insets.top + spacing.md }]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onDismiss()}
            style={styles.backdrop}
          />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
});
