import { range } from 'es-toolkit';

import { capturePhoto, recoverCapturedPhoto, saveCaptureDestination } from '@/services/photo-capture';
import { createPhoto, deleteOrphanPhotoFiles } from '@/services/photos';
import { openTestServices } from '@/test/support/fake-adapters';
import { buildJob, getAugustTimestamp, NEW_PHOTO } from '@/test/support/job-builder';

const DESTINATION = { jobId: 'job', visitId: 'visit1', roomId: 'room0' };

let services;
beforeEach(async () => {
  services = await openTestServices(buildJob());
});

test('a photo is re-encoded to at most 2,048 px', async () => {
  await createPhoto(services, NEW_PHOTO);
  expect(services.imageEncoder.encodeToFile).toHaveBeenCalledWith(
    NEW_PHOTO.sourceUri,
    expect.objectContaining({ maxEdgePx: 2048 }),
  );
  expect([...services.repository.photoFiles.files.values()]).toEqual(['file:///cache/encoded.jpg']);
});

test('a photo’s URI is relative to the documents directory', async () => {
  await createPhoto(services, NEW_PHOTO);
  expect((await services.readRecords()).photos[0].fileUri).toBe('photos/id1.jpg');
});

test('a failed copy leaves no row or partial file, and keeps the source for a retry', async () => {
  services.repository.photoFiles.isStorageFull = true;
  await expect(createPhoto(services, NEW_PHOTO)).rejects.toThrow('disk is full');
  expect([(await services.readRecords()).photos, await services.repository.photoFiles.listFiles()]).toEqual([
    [],
    [],
  ]);
  expect(services.imageEncoder.deleteTemporaryFile).not.toHaveBeenCalledWith(NEW_PHOTO.sourceUri);
});

test('the orphan sweep spares a photo that is being saved', async () => {
  await Promise.all([createPhoto(services, NEW_PHOTO), deleteOrphanPhotoFiles(services)]);
  expect(await services.repository.photoFiles.listFiles()).toHaveLength(1);
});

test('a job with 1,000 photos refuses another before the camera opens', async () => {
  services = await openTestServices(buildJob({ photos: range(1000).map(() => ({})) }));
  await expect(capturePhoto(services, 'camera', DESTINATION)).rejects.toThrow('A job can hold 1,000 photos');
  expect(services.photoPicker.pickImage).not.toHaveBeenCalled();
});

test('a library photo keeps the time at which it was taken', async () => {
  services.photoPicker.pickImage.mockResolvedValue({
    status: 'picked',
    image: { uri: 'file:///old.jpg', takenAt: getAugustTimestamp(2) },
  });
  expect((await capturePhoto(services, 'library', DESTINATION)).photo.takenAt).toBe(getAugustTimestamp(2));
});

test('a recovered photo returns to the visit and room that it was taken for', async () => {
  await saveCaptureDestination(services, { ...DESTINATION, roomId: null });
  await saveCaptureDestination(services, DESTINATION);
  services.photoPicker.recoverImage.mockResolvedValue({ uri: 'file:///cache/pending.jpg', takenAt: null });
  expect(await recoverCapturedPhoto(services)).toMatchObject({
    ...DESTINATION,
    sourceUri: 'file:///cache/pending.jpg',
  });
});
