import { type Directory, type File, Paths } from 'expo-file-system';

import { STORAGE_FULL_MESSAGE, UserFacingError } from '@/services/errors';

/** Below this much free space, a failed write is taken to mean a full disk. */
const LOW_SPACE_BYTES = 100 * 1024 * 1024;

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Expo's file writes report a full disk with no error code, and SQLite may report it as an I/O error. */
export async function runFileWrite<Result>(write: () => Promise<Result> | Result): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw Paths.availableDiskSpace < LOW_SPACE_BYTES
      ? new UserFacingError(STORAGE_FULL_MESSAGE, { cause: error })
      : error;
  }
}
