/** Saves edited rows in order, and tracks whether everything typed has been stored. */
import { debounce } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/services/task-queue';

export const AUTOSAVE_DELAY_MS = 300;

/** Worst first. `failed` is a write that the storage refused; `rejected` is text that is not valid. */
const STATUS_PRIORITY = ['failed', 'rejected', 'saving', 'saved'] as const;
export type SaveStatus = (typeof STATUS_PRIORITY)[number];

export function isSaveProblem(status: SaveStatus): boolean {
  return status === 'failed' || status === 'rejected';
}

export interface AutosavedRow {
  readonly recordId: string;
  getStatus(): SaveStatus;
  saveValues(): Promise<void>;
}

export class Autosaver {
  readonly status: StoreApi<SaveStatus> = createStore<SaveStatus>(() => 'saved');
  readonly problemRecordIds: StoreApi<string[]> = createStore<string[]>(() => []);
  /** In order of first edit. */
  private readonly unsavedRows = new Set<AutosavedRow>();
  private readonly enqueueTask = createTaskQueue();
  private readonly scheduleFlush = debounce(() => void this.flushRows(), AUTOSAVE_DELAY_MS);
  private isWriting = false;
  /** A run of failures is reported once, and not again on every keystroke. */
  private hasReportedFailure = false;

  constructor(private readonly reportFailure: (error: unknown) => void) {}

  scheduleSave(row: AutosavedRow): void {
    this.unsavedRows.add(row);
    this.updateStatus();
    this.scheduleFlush();
  }

  /** Saves every unsaved row now, including failed ones. Never rejects: a failure goes to `reportFailure`. */
  flushRows(): Promise<void> {
    this.scheduleFlush.cancel();
    return this.enqueueTask(async () => {
      const errors: unknown[] = [];
      this.isWriting = true;
      for (const row of [...this.unsavedRows]) {
        await row.saveValues().catch((error: unknown) => errors.push(error));
        if (row.getStatus() === 'saved') this.unsavedRows.delete(row);
      }
      this.isWriting = false;
      this.updateStatus();
      if (errors.length > 0 && !this.hasReportedFailure) this.reportFailure(errors[0]);
      this.hasReportedFailure = errors.length > 0;
    });
  }

  /** A flush that the user asked for, whose failure is always reported. */
  retryRows(): Promise<void> {
    this.hasReportedFailure = false;
    return this.flushRows();
  }

  private updateStatus(): void {
    const statuses = [...this.unsavedRows].map((row) => row.getStatus());
    // A row edited back to its old value looks saved while the write of the new value is still running.
    if (this.isWriting) statuses.push('saving');
    this.status.setState(STATUS_PRIORITY.find((status) => statuses.includes(status)) ?? 'saved');
    const problemRows = [...this.unsavedRows].filter((row) => isSaveProblem(row.getStatus()));
    this.problemRecordIds.setState(
      problemRows.map((row) => row.recordId),
      true,
    );
  }
}
