/** Opens the real SQLite repository for the preview, with sample jobs, a storage fault and test hooks. */
import { openExpoConnection } from '@/database/expo-connection';
import { openSqliteRepository } from '@/database/sqlite-repository';
import { SQLITE_FULL_TEXT, UserFacingError } from '@/services/errors';
import type { Repository } from '@/services/ports/repository';

import { type ImportedJob, importJob } from './samples/import-job';
import { SAMPLE_JOB_FACTORIES } from './samples/sample-jobs';
import { indexedDbPhotoStore, storeSamplePhotos } from './stand-ins/photo-file-store';
import { switches } from './switches';

declare global {
  interface Window {
    /** With `drawPhotos`, each photo row gets a generated image; otherwise its file is missing. */
    importJob(records: ImportedJob, options?: { drawPhotos?: boolean }): Promise<void>;
    setStorageFull(isFull: boolean): void;
  }
}

const opened = Promise.withResolvers<Repository>();
let isStorageFull = switches.isStorageFull;

window.importJob = async (records, options) => {
  const { photos } = await importJob(await opened.promise, records);
  if (options?.drawPhotos) await storeSamplePhotos(photos);
};
window.setStorageFull = (isFull) => {
  isStorageFull = isFull;
};

export async function openPreviewRepository(): Promise<Repository> {
  const repository = await openSqliteRepository(await openExpoConnection(), indexedDbPhotoStore);
  for (const name of switches.sampleNames) await loadSample(repository, name);
  opened.resolve(repository);

  const rejectWrite = (): Promise<never> => Promise.reject(new Error(SQLITE_FULL_TEXT));
  return {
    ...repository,
    applyChanges: (changes) => (isStorageFull ? rejectWrite() : repository.applyChanges(changes)),
    writeSettings: (settings) => (isStorageFull ? rejectWrite() : repository.writeSettings(settings)),
  };
}

/** A sample that is already stored is left alone, so that edits to it survive a reload. */
async function loadSample(repository: Repository, name: string): Promise<void> {
  const createRecords = new Map(Object.entries(SAMPLE_JOB_FACTORIES)).get(name);
  if (!createRecords)
    throw new UserFacingError(
      `There is no sample named “${name}”. Use ${Object.keys(SAMPLE_JOB_FACTORIES).join(', ')}.`,
    );
  const headers = await repository.listJobHeaders();
  if (headers.some((header) => header.id === name)) return;
  const { photos } = await importJob(repository, createRecords());
  await storeSamplePhotos(photos);
}
