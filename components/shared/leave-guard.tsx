import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet, DISCARD_CHANGES_TEXT } from './confirm-sheet';

interface LeaveGuardProps {
  isActive: boolean;
  /** Asked at the moment of leaving; false shows the confirmation. Must not reject. */
  canLeave: () => Promise<boolean> | boolean;
  text?: typeof DISCARD_CHANGES_TEXT;
}

/** Asks before the screen is left by any route: the back button, a swipe or Android's back gesture. */
export function LeaveGuard({ isActive, canLeave, text = DISCARD_CHANGES_TEXT }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  async function handleLeave(action: NavigationAction): Promise<void> {
    if (await canLeave()) navigation.dispatch(action);
    else setBlockedAction(action);
  }
  usePreventRemove(isActive, ({ data }) => void handleLeave(data.action));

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
