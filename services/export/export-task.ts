/** Progress, cancellation and cooperative scheduling for one export. */
import { delay } from 'es-toolkit';

/** The longest that an export computes before it lets the screen respond. */
const TIME_SLICE_MS = 12;

export interface ExportProgress {
  completedPageCount: number;
  pageCount: number;
}

export class ExportCancelledError extends Error {}

export class ExportTask {
  private isCancelled = false;
  private sliceStartMs = -Infinity;

  constructor(private readonly onProgress: (progress: ExportProgress) => void) {}

  cancel(): void {
    this.isCancelled = true;
  }

  reportProgress(progress: ExportProgress): void {
    if (!this.isCancelled) this.onProgress(progress);
  }

  /** Yields to the event loop when the time slice is used up. Throws once the task has been cancelled. */
  async yieldControl(): Promise<void> {
    if (Date.now() - this.sliceStartMs >= TIME_SLICE_MS) {
      await delay(0);
      this.sliceStartMs = Date.now();
    }
    if (this.isCancelled) throw new ExportCancelledError('ExportTask.cancel() was called');
  }
}
