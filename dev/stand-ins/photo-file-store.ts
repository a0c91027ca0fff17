/** Photo files in IndexedDB, because a browser has no documents directory. */
import type { PhotoFileStore } from '@/services/ports/files';
import type { Photo } from '@/types/records';
import { createStore, del, get, keys, set, setMany } from 'idb-keyval';

import { drawPhoto, type PhotoRecipe } from '@/dev/samples/draw-photo';

const store = createStore('dryline-photos', 'files');
const objectUrls = new Map<string, string>();

/** Stores recipes, drawn on first use, so that a sample with hundreds of photos loads at once. */
export function storeSamplePhotos(photos: Photo[]): Promise<void> {
  return setMany(
    photos.map(({ fileUri, widthPx, heightPx }, seed) => [fileUri, { seed, widthPx, heightPx }]),
    store,
  );
}

export const indexedDbPhotoStore: PhotoFileStore = {
  async saveFile(sourceUri, fileUri) {
    await set(fileUri, await (await fetch(sourceUri)).blob(), store);
  },

  async deleteFile(fileUri) {
    await del(fileUri, store);
    objectUrls.delete(fileUri);
  },

  listFiles: () => keys<string>(store),

  async resolveUri(fileUri) {
    const cachedUrl = objectUrls.get(fileUri);
    if (cachedUrl) return cachedUrl;
    const stored = await get<Blob | PhotoRecipe>(fileUri, store);
    if (!stored) return null;
    const blob = stored instanceof Blob ? stored : await drawPhoto(stored);
    if (blob !== stored) await set(fileUri, blob, store);
    const url = URL.createObjectURL(blob);
    objectUrls.set(fileUri, url);
    return url;
  },
};
