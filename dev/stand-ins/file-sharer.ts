import type { FileSharer } from '@/services/ports/files';

const objectUrls: string[] = [];

/** Downloads the file in place of a share sheet. */
export const downloadSharer: FileSharer = {
  async shareFile({ name, mimeType, content }) {
    const url = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
    objectUrls.push(url);
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
  },

  async deleteExportedFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
