import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { EncodedImage, JpegOptions } from '@/services/ports/files';

/** Re-encoding converts HEIC, applies the EXIF orientation and drops GPS tags. */
export async function encodeJpeg(
  sourceUri: string,
  { maxEdgePx, quality }: JpegOptions,
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  const images: ImageRef[] = [];
  try {
    // Only a rendered image has its upright size; the picker may report the size before rotation.
    let image = await context.renderAsync();
    images.push(image);
    if (Math.max(image.width, image.height) > maxEdgePx) {
      image = await context
        .resize(image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx })
        .renderAsync();
      images.push(image);
    }
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri, widthPx: width, heightPx: height };
  } finally {
    // Bitmaps are native memory, which the garbage collector frees too late for a long export.
    for (const image of images) image.release();
    context.release();
  }
}
