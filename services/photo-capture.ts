/** Picking an image, and recovering one that was picked while Android had killed the app. */
import { createTimestamp } from '@/domain/dates';
import type { PendingCapture } from '@/types/records';

import { planDelete } from './changes';
import type { Services } from './container';
import { UserFacingError } from './errors';
import { assertPhotoCapacity, type NewPhoto } from './photos';
import type { PhotoSource, PickedImage } from './ports/platform';

export type PhotoDestination = Omit<PendingCapture, 'id'>;
type CaptureResult = { status: 'picked'; photo: NewPhoto } | { status: 'cancelled' | 'denied' };

const PENDING_CAPTURE_ID = 'latest';

/** Call before `capturePhoto`. The row stays until the next capture replaces it. */
export function saveCaptureDestination(services: Services, destination: PhotoDestination): Promise<void> {
  const capture: PendingCapture = { id: PENDING_CAPTURE_ID, ...destination };
  return services.repository.applyChanges([
    planDelete('pendingCaptures', [capture]),
    { type: 'insert', table: 'pendingCaptures', rows: [capture] },
  ]);
}

/** Returns the picked image as an unsaved photo, for the user to caption and save. */
export async function capturePhoto(
  services: Services,
  source: PhotoSource,
  destination: PhotoDestination,
): Promise<CaptureResult> {
  assertPhotoCapacity(await services.jobStore.loadJob(destination.jobId));
  const result = await services.photoPicker.pickImage(source);
  return result.status === 'picked'
    ? { status: 'picked', photo: createNewPhoto(result.image, destination) }
    : result;
}

export async function recoverCapturedPhoto(services: Services): Promise<NewPhoto | null> {
  const image = await services.photoPicker.recoverImage();
  if (!image) return null;
  const destination = await services.repository.readPendingCapture();
  if (!destination)
    throw new UserFacingError(
      'Dryline closed before it could note which job the photo was for. Take it again.',
    );
  return createNewPhoto(image, destination);
}

function createNewPhoto(image: PickedImage, { jobId, visitId, roomId }: PhotoDestination): NewPhoto {
  const takenAt = image.takenAt ?? createTimestamp(new Date());
  return { jobId, visitId, roomId, pointId: null, caption: null, sourceUri: image.uri, takenAt };
}
