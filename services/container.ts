/** Builds the app's long-lived objects from the adapters that the entry point hands in. */
import { JobStore } from './job-store';
import type { PlatformAdapters } from './ports/platform';
import type { Repository } from './ports/repository';
import { SettingsStore } from './settings-store';
import { createTaskQueue, type TaskQueue } from './task-queue';

/** The first argument of every operation in `services/`. */
export interface Services extends PlatformAdapters {
  repository: Repository;
  jobStore: JobStore;
  settingsStore: SettingsStore;
  /** Keeps the orphan sweep from deleting a file whose row is about to be inserted. */
  enqueuePhotoTask: TaskQueue;
  /** The printer and the share sheet reject overlapping calls. */
  enqueueExportTask: TaskQueue;
}

export async function openServices(adapters: PlatformAdapters): Promise<Services> {
  const repository = await adapters.openRepository();
  return {
    ...adapters,
    repository,
    jobStore: new JobStore(repository),
    settingsStore: new SettingsStore(repository, await repository.readSettings()),
    enqueuePhotoTask: createTaskQueue(),
    enqueueExportTask: createTaskQueue(),
  };
}
