/** Stored photos. A file is written before its row and deleted after it, so a row never lacks its file. */
import { difference } from 'es-toolkit';

import { MAX_PHOTOS_PER_JOB } from '@/constants/limits';
import type { PhotoFields } from '@/domain/input/form-schemas';
import { formatGroupedNumber } from '@/domain/units/numbers';
import type { JobRecords, Photo, Timestamp } from '@/types/records';

import { planDelete } from './changes';
import type { Services } from './container';
import { UserFacingError } from './errors';
import { type JpegOptions, PHOTO_DIRECTORY } from './ports/files';

const STORED_PHOTO_OPTIONS: JpegOptions = { maxEdgePx: 2048, quality: 0.8 };

export interface NewPhoto extends PhotoFields {
  jobId: string;
  visitId: string | null;
  sourceUri: string;
  takenAt: Timestamp;
}

export function assertPhotoCapacity(records: JobRecords): void {
  if (records.photos.length >= MAX_PHOTOS_PER_JOB) {
    throw new UserFacingError(
      `A job can hold ${formatGroupedNumber(MAX_PHOTOS_PER_JOB)} photos. Delete one to add another.`,
    );
  }
}

/** On failure, leaves no row or stored file, and keeps `sourceUri` for a retry. */
export function createPhoto(services: Services, { sourceUri, ...fields }: NewPhoto): Promise<void> {
  const { photoFiles } = services.repository;
  return services.enqueuePhotoTask(async () => {
    const { uri: encodedUri, ...size } = await services.imageEncoder.encodeToFile(
      sourceUri,
      STORED_PHOTO_OPTIONS,
    );
    const id = services.createId();
    const photo: Photo = { id, ...fields, ...size, fileUri: `${PHOTO_DIRECTORY}/${id}.jpg` };
    try {
      await photoFiles.saveFile(encodedUri, photo.fileUri);
      await services.jobStore.changeJob(photo.jobId, (records) => {
        assertPhotoCapacity(records);
        return [{ type: 'insert', table: 'photos', rows: [photo] }];
      });
    } catch (error) {
      await photoFiles.deleteFile(photo.fileUri);
      throw error;
    } finally {
      services.imageEncoder.deleteTemporaryFile(encodedUri);
    }
  });
}

export function updatePhoto(services: Services, photo: Photo, fields: PhotoFields): Promise<void> {
  return services.jobStore.changeJob(photo.jobId, () => [
    { type: 'update', table: 'photos', id: photo.id, values: fields },
  ]);
}

export async function deletePhoto(services: Services, photo: Photo): Promise<void> {
  await services.jobStore.changeJob(photo.jobId, () => [planDelete('photos', [photo])]);
  await services.repository.photoFiles.deleteFile(photo.fileUri);
}

/** Deletes every stored file that no photo row refers to. */
export function deleteOrphanPhotoFiles(services: Services): Promise<void> {
  const { repository } = services;
  return services.enqueuePhotoTask(async () => {
    const orphanUris = difference(
      await repository.photoFiles.listFiles(),
      await repository.listPhotoFileUris(),
    );
    for (const fileUri of orphanUris) await repository.photoFiles.deleteFile(fileUri);
  });
}
