import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '@/services/ports/files';

import { deleteIfPresent, runFileWrite } from './files';

export const printer: Printer = {
  async printToPdf(html, paper) {
    // Without textZoom, Android applies the system's font size and breaks the page layout.
    const { uri } = await runFileWrite(() =>
      printToFileAsync({ html, width: paper.widthPt, height: paper.heightPt, textZoom: 100 }),
    );
    const file = new File(uri);
    return file.bytes().finally(() => deleteIfPresent(file));
  },
};
