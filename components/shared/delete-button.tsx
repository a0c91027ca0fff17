import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { Button } from './button';
import { ConfirmSheet } from './confirm-sheet';
import { IconButton } from './icon-button';

interface DeleteButtonProps {
  /** Such as "Delete room"; also the confirming button's label. */
  label: string;
  title: string;
  /** Called when the sheet opens, so that it counts the records as they are then. */
  getMessage: () => string;
  placement?: 'header' | 'content';
  onDelete: () => Promise<void>;
  onDeleted: () => void;
}

/** A button that deletes the screen's record after a confirmation. */
export function DeleteButton({
  label,
  title,
  getMessage,
  placement = 'header',
  onDelete,
  onDeleted,
}: DeleteButtonProps): ReactNode {
  const [message, setMessage] = useState<string | null>(null);

  async function handleConfirm(): Promise<void> {
    await onDelete();
    setMessage(null);
    onDeleted();
  }

  const buttonProps = { label, icon: Trash, onPress: () => setMessage(getMessage()) };
  return (
    <>
      {placement === 'header' ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button variant="plainDanger" {...buttonProps} />
      )}
      {message !== null && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel={label}
          onConfirm={handleConfirm}
          onCancel={() => setMessage(null)}
        />
      )}
    </>
  );
}
