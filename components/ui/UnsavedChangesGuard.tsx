import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** Set once the form has been saved: the guard then releases and closes the screen. */
  isSaved?: boolean;
}

/** Asks for confirmation before the enclosing screen is closed by a button, a swipe or Back. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  isSaved = false,
}: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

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
