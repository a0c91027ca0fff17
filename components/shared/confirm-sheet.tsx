import type { ReactNode } from 'react';

import { useAction } from '@/hooks/use-action';

import { AppText } from './app-text';
import { Button } from './button';
import { SheetModal } from './sheet-modal';
import { SheetPanel } from './sheet-panel';

interface ConfirmProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Closes the sheet when it succeeds. A failure stays on the sheet, ready for another try. */
  onConfirm: () => Promise<void> | void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmProps): ReactNode {
  return (
    <SheetModal onClose={props.onCancel}>
      <ConfirmPanel {...props} />
    </SheetModal>
  );
}

/** A confirmation as a step inside a sheet that is already open. */
export function ConfirmPanel({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onCancel,
  children,
}: ConfirmProps): ReactNode {
  const { runAction, isRunning, failureMessage } = useAction('That didn’t work');
  return (
    <SheetPanel
      title={title}
      failureMessage={failureMessage}
      actions={
        <>
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isRunning}
            onPress={() => runAction(async () => onConfirm())}
            className="grow"
          />
        </>
      }
    >
      <AppText color="muted">{message}</AppText>
      {children}
    </SheetPanel>
  );
}

export const DISCARD_CHANGES_TEXT = {
  title: 'Discard changes?',
  message: 'What you typed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};
