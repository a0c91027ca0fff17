/** The open jobs' records in memory, and the only path by which a stored job changes. */
import { omit, takeRight } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { READ_ONLY_MESSAGE } from '@/constants/labels';
import { createTimestamp } from '@/domain/dates';
import type { Job, JobRecords } from '@/types/records';

import { applyChangeToRecords, planJobDelete } from './changes';
import { UserFacingError } from './errors';
import type { Change, Repository } from './ports/repository';
import { createTaskQueue } from './task-queue';

/** The job on screen, plus one that background work such as photo recovery may load. */
const MAX_CACHED_JOBS = 2;

export class JobStore {
  /** Records by job id. It changes only after the repository has committed. */
  readonly cache: StoreApi<Record<string, JobRecords>> = createStore(() => ({}));
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly repository: Repository) {}

  loadJob(jobId: string): Promise<JobRecords> {
    return this.enqueueTask(() => this.readRecords(jobId));
  }

  /** Commits the changes that `planChanges` derives from the current records. Rejects a completed job. */
  changeJob(jobId: string, planChanges: (records: JobRecords) => Change[]): Promise<void> {
    return this.enqueueTask(async () => {
      const records = await this.readRecords(jobId);
      if (records.job.status === 'complete') throw new UserFacingError(READ_ONLY_MESSAGE);
      await this.commitChanges(records, planChanges(records));
    });
  }

  setJobStatus(jobId: string, status: Job['status']): Promise<void> {
    return this.enqueueTask(async () => {
      const records = await this.readRecords(jobId);
      if (records.job.status === status) return;
      const completedAt = status === 'complete' ? createTimestamp(new Date()) : null;
      await this.commitChanges(records, [
        { type: 'update', table: 'jobs', id: jobId, values: { status, completedAt } },
      ]);
    });
  }

  deleteJobRecords(jobId: string): Promise<void> {
    return this.enqueueTask(async () => {
      const records = await this.repository.readJobRecords(jobId);
      if (records) await this.repository.applyChanges(planJobDelete(records));
      this.cache.setState(omit(this.cache.getState(), [jobId]), true);
    });
  }

  deleteAllRecords(): Promise<void> {
    return this.enqueueTask(async () => {
      await this.repository.deleteAllRecords();
      this.cache.setState({}, true);
    });
  }

  private async readRecords(jobId: string): Promise<JobRecords> {
    const records = this.cache.getState()[jobId] ?? (await this.repository.readJobRecords(jobId));
    if (!records) throw new UserFacingError('This job has been deleted.');
    this.cacheRecords(records);
    return records;
  }

  private async commitChanges(records: JobRecords, changes: Change[]): Promise<void> {
    const values = { updatedAt: createTimestamp(new Date()) };
    const allChanges: Change[] = [...changes, { type: 'update', table: 'jobs', id: records.job.id, values }];
    await this.repository.applyChanges(allChanges);
    this.cacheRecords(allChanges.reduce(applyChangeToRecords, records));
  }

  /** Stores `records` as the most recently used entry. */
  private cacheRecords(records: JobRecords): void {
    const otherEntries = Object.entries(this.cache.getState()).filter(([jobId]) => jobId !== records.job.id);
    const keptEntries = takeRight(otherEntries, MAX_CACHED_JOBS - 1);
    this.cache.setState({ ...Object.fromEntries(keptEntries), [records.job.id]: records }, true);
  }
}
