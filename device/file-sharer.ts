import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportFile, FileSharer } from '@/services/ports/files';

import { deleteIfPresent, runFileWrite } from './files';

const EXPORT_DIRECTORY = 'exports';
const APPLE_TYPE_IDENTIFIERS: Record<ExportFile['mimeType'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

export const fileSharer: FileSharer = {
  // The file outlives the call, because the receiving app may read it after the sheet has closed.
  async shareFile({ name, mimeType, content }) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
    const file = new File(directory, name);
    await runFileWrite(() => {
      directory.create({ idempotent: true });
      file.create({ overwrite: true });
      file.write(content);
    });
    await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPE_IDENTIFIERS[mimeType], dialogTitle: name });
  },

  async deleteExportedFiles() {
    deleteIfPresent(new Directory(Paths.cache, EXPORT_DIRECTORY));
  },
};
