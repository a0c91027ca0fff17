/** The real picker, plus the camera denial and settings page that a browser lacks. */
import { photoPicker } from '@/device/photo-picker';
import { UserFacingError } from '@/services/errors';
import type { PhotoPicker } from '@/services/ports/platform';

import { switches } from '@/dev/switches';

export const browserPhotoPicker: PhotoPicker = {
  ...photoPicker,
  isCameraDenied: async () => switches.isCameraDenied,
  pickImage: async (source) =>
    source === 'camera' && switches.isCameraDenied ? { status: 'denied' } : photoPicker.pickImage(source),
  openSystemSettings: () =>
    Promise.reject(
      new UserFacingError('The preview has no system settings. Remove camera=denied from the address.'),
    ),
};
