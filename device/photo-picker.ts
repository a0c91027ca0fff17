import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { parseExifTimestamp } from '@/domain/exif';
import type { PhotoPicker, PickedImage } from '@/services/ports/platform';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true };

export const photoPicker: PhotoPicker = {
  async isCameraDenied() {
    return (await ImagePicker.getCameraPermissionsAsync()).status === ImagePicker.PermissionStatus.DENIED;
  },

  async pickImage(source) {
    const [requestPermission, launchPicker] =
      source === 'camera'
        ? [ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync]
        : [ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync];
    if (!(await requestPermission()).granted) return { status: 'denied' };
    try {
      const image = getPickedImage(await launchPicker(PICKER_OPTIONS));
      return image ? { status: 'picked', image } : { status: 'cancelled' };
    } catch (error) {
      // Up to Android 9, launching the camera also asks for storage access, and throws if that is refused.
      if (error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS')
        return { status: 'denied' };
      throw error;
    }
  },

  async recoverImage() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'code' in result)
      throw new Error(`getPendingResultAsync returned ${result.code}: ${result.message}`);
    return result ? getPickedImage(result) : null;
  },

  openSystemSettings: () => Linking.openSettings(),
};

function getPickedImage(result: ImagePicker.ImagePickerResult): PickedImage | null {
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, takenAt: parseExifTimestamp(asset.exif ?? {}) } : null;
}
