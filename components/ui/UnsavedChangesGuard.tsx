import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** Set once the form has been saved: the guard then releases and closes the screen. */
  isSaved?: boolean;
  /** Replaces the default navigation after saving, which is to go back. */
  onLeave?: () => void;
}

/** Asks for confirmation before the enclosing screen is closed by a button, a swipe or Back. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  isSaved = false,
  onLeave,
}: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  const leaveScreen = useEffectEvent(onLeave ?? navigation.goBack);
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
