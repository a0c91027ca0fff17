import { type ReactNode, useState } from 'react';

import type { EditorForm } from '@/hooks/use-editor-form';

import { Button } from './button';
import { ConfirmPanel, DISCARD_CHANGES_TEXT } from './confirm-sheet';
import { SheetModal } from './sheet-modal';
import { SheetPanel } from './sheet-panel';

interface FormSheetProps {
  title: string;
  form: Pick<EditorForm<unknown>, 'isDirty' | 'isSaving' | 'failureMessage'>;
  saveLabel?: string;
  cancelLabel?: string;
  onSave: () => void;
  onClose: () => void;
  /** A button between Cancel and Save. */
  secondaryAction?: ReactNode;
  /** Another step of the same sheet, shown in place of the form. */
  replacementPanel?: ReactNode;
  children: ReactNode;
}

/** A form in a sheet, which asks before it discards changes. */
export function FormSheet({
  title,
  form,
  saveLabel = 'Save',
  cancelLabel = 'Cancel',
  onSave,
  onClose,
  secondaryAction,
  replacementPanel,
  children,
}: FormSheetProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = (): void => (form.isDirty ? setIsConfirmingDiscard(true) : onClose());

  const formPanel = (
    <SheetPanel
      title={title}
      failureMessage={form.failureMessage}
      actions={
        <>
          <Button label={cancelLabel} variant="secondary" onPress={requestClose} />
          {secondaryAction}
          <Button label={saveLabel} isBusy={form.isSaving} onPress={onSave} className="grow" />
        </>
      }
    >
      {children}
    </SheetPanel>
  );
  return (
    <SheetModal onClose={requestClose}>
      {isConfirmingDiscard ? (
        <ConfirmPanel
          {...DISCARD_CHANGES_TEXT}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      ) : (
        replacementPanel || formPanel
      )}
    </SheetModal>
  );
}
