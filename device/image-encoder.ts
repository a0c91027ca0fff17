import { File } from 'expo-file-system';

import type { ImageEncoder } from '@/services/ports/files';

import { encodeJpeg } from './encode-jpeg';
import { deleteIfPresent, runFileWrite } from './files';

export const imageEncoder: ImageEncoder = {
  encodeToFile: (sourceUri, options) => runFileWrite(() => encodeJpeg(sourceUri, options)),

  async encodeToBase64(sourceUri, options) {
    const file = new File((await imageEncoder.encodeToFile(sourceUri, options)).uri);
    return file.base64().finally(() => deleteIfPresent(file));
  },

  deleteTemporaryFile: (uri) => deleteIfPresent(new File(uri)),
};
