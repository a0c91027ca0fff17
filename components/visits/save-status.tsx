/** The parts of the visit screen that show, or depend on, whether everything typed is stored. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { LeaveGuard } from '@/components/shared/leave-guard';
import { Notice } from '@/components/shared/notice';
import { formatDate } from '@/domain/dates';
import { getSectionLabel } from '@/domain/log/descriptions';
import { useLayout } from '@/hooks/use-layout';
import { isSaveProblem, type SaveStatus } from '@/services/autosave/autosaver';

import { useOpenVisit, useUnsavedTabKeys } from './visit-context';

const STATUS_LABELS: Record<SaveStatus, string> = {
  saved: 'Saved',
  saving: 'Saving…',
  failed: 'Not saved',
  rejected: 'Not saved',
};

const LEAVE_TEXT = {
  title: 'Leave with entries not saved?',
  confirmLabel: 'Leave anyway',
  cancelLabel: 'Stay',
};

export function VisitSubtitle(): ReactNode {
  const { visit, editors } = useOpenVisit();
  const { isLargeText, isNarrow } = useLayout();
  const status = useStore(editors.autosaver.status);
  const hasProblem = isSaveProblem(status);
  return (
    <AppText variant="detail" color="onHeaderMuted">
      {!isLargeText && `${formatDate(visit.visitedAt, isNarrow ? 'day' : 'dayTime')} · `}
      <AppText
        variant={hasProblem ? 'control' : 'detail'}
        color={hasProblem ? 'tabIndicator' : 'onHeaderMuted'}
      >
        {STATUS_LABELS[status]}
      </AppText>
    </AppText>
  );
}

/** Offers a retry after a failed write, and warns before the screen is left with anything unsaved. */
export function UnsavedEntriesGuard(): ReactNode {
  const { log, editors } = useOpenVisit();
  const { autosaver } = editors;
  const status = useStore(autosaver.status);
  const tabNames = useUnsavedTabKeys().map((key) =>
    getSectionLabel(log, log.rooms.find((room) => room.id === key) ?? null),
  );
  const message = `The fields marked “Not saved” in ${tabNames.join(', ')} will go back to their last saved values.`;

  async function canLeave(): Promise<boolean> {
    await autosaver.flushRows();
    return autosaver.status.getState() === 'saved';
  }

  return (
    <>
      {status === 'failed' && (
        <View className="px-4 py-2">
          <Notice
            message="Saving failed."
            action={<Button label="Retry" variant="plainDanger" onPress={() => void autosaver.retryRows()} />}
          />
        </View>
      )}
      <LeaveGuard isActive={status !== 'saved'} canLeave={canLeave} text={{ ...LEAVE_TEXT, message }} />
    </>
  );
}
