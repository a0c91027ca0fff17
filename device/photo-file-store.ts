import { Directory, File, Paths } from 'expo-file-system';

import { PHOTO_DIRECTORY, type PhotoFileStore } from '@/services/ports/files';

import { deleteIfPresent, runFileWrite } from './files';

export const photoFileStore: PhotoFileStore = {
  saveFile: (sourceUri, fileUri) =>
    runFileWrite(() => {
      new Directory(Paths.document, PHOTO_DIRECTORY).create({ idempotent: true });
      return new File(sourceUri).copy(new File(Paths.document, fileUri));
    }),

  async deleteFile(fileUri) {
    deleteIfPresent(new File(Paths.document, fileUri));
  },

  async listFiles() {
    const directory = new Directory(Paths.document, PHOTO_DIRECTORY);
    return directory.exists ? directory.list().map((entry) => `${PHOTO_DIRECTORY}/${entry.name}`) : [];
  },

  async resolveUri(fileUri) {
    const file = new File(Paths.document, fileUri);
    return file.exists ? file.uri : null;
  },
};
