import type { ReactNode } from 'react';

import type { EditorForm } from '@/hooks/use-editor-form';

import { ActionBar } from './action-bar';
import { LeaveGuard } from './leave-guard';
import { Notice } from './notice';
import { ReadOnlyNotice } from './read-only-notice';
import { ScrollBody } from './scroll-body';

interface EditorBodyProps {
  form: Pick<EditorForm<unknown>, 'isDirty' | 'isSaved' | 'failureMessage'>;
  isReadOnly: boolean;
  isNarrow?: boolean;
  /** The save buttons. */
  actions: ReactNode;
  children: ReactNode;
}

/** The body of an editor screen, which asks before it discards changes. */
export function EditorBody({ form, isReadOnly, isNarrow, actions, children }: EditorBodyProps): ReactNode {
  return (
    <>
      <ScrollBody isNarrow={isNarrow}>
        {isReadOnly && <ReadOnlyNotice />}
        <Notice message={form.failureMessage} />
        {children}
      </ScrollBody>
      {!isReadOnly && <ActionBar>{actions}</ActionBar>}
      <LeaveGuard isActive={form.isDirty} canLeave={form.isSaved} />
    </>
  );
}
