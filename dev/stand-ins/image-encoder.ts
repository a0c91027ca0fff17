import { encodeJpeg } from '@/device/encode-jpeg';
import type { ImageEncoder } from '@/services/ports/files';

import { getCanvasContext } from '@/dev/samples/draw-photo';

export const browserImageEncoder: ImageEncoder = {
  encodeToFile: encodeJpeg,

  // The manipulator's browser build resizes in JavaScript, which would freeze the page during an export.
  async encodeToBase64(sourceUri, { maxEdgePx, quality }) {
    const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
    const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
    getCanvasContext(canvas).drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();
    const dataUrl = await readAsDataUrl(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },

  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
