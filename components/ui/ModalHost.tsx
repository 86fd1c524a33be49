import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { layout } from './layout';
import { ToastHost } from './ToastHost';

const BackHandlersContext = createContext<Set<() => void> | null>(null);

/**
 * One native modal, shared by every sheet and dialog inside it. iOS drops a presentation or a
 * dismissal that starts during another, so overlays that stack or replace each other share a host.
 */
export function ModalHost({ label, children }: { label: string; children: ReactNode }) {
  const isInsideHost = useContext(BackHandlersContext) !== null;
  const [backHandlers] = useState(() => new Set<() => void>());
  const isScreenFocused = useIsFocused();
  if (isInsideHost) return children;

  const dismissTopOverlay = () => [...backHandlers].at(-1)?.();

  return (
    <Modal
      aria-label={label}
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dismissTopOverlay}
    >
      {/* On Android a Modal is a separate native root, outside the app's gesture root. */}
      <GestureHandlerRootView style={layout.fill} onAccessibilityEscape={dismissTopOverlay}>
        <BackHandlersContext value={backHandlers}>{children}</BackHandlersContext>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Calls `onBack` for Android's back button and the escape gesture while the caller is topmost. */
export function useModalBackHandler(onBack: () => void): void {
  const backHandlers = useContext(BackHandlersContext);
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    const handler = () => handleBack();
    backHandlers?.add(handler);
    return () => {
      backHandlers?.delete(handler);
    };
  }, [backHandlers]);
}
