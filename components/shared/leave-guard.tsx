import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { ConfirmSheet, DISCARD_CHANGES_TEXT } from './confirm-sheet';

interface LeaveGuardProps {
  isActive: boolean;
  /** Asked at the moment of leaving; false shows the confirmation. Must not reject. */
  canLeave: () => Promise<boolean> | boolean;
  text?: typeof DISCARD_CHANGES_TEXT;
}

/** Asks before the screen is left by its Back button or by Android's back gesture. */
export function LeaveGuard({ isActive, canLeave, text = DISCARD_CHANGES_TEXT }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  async function handleLeave(action: NavigationAction): Promise<void> {
    if (await canLeave()) navigation.dispatch(action);
    else setBlockedAction(action);
  }
  usePreventRemove(isActive, ({ data }) => void handleLeave(data.action));

  // iOS cannot present the confirmation while it is undoing a cancelled swipe.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isActive }), [navigation, isActive]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      {...text}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
