/** File, image, print and share interfaces, implemented in `device/`. */
import type { PaperSize } from '@/domain/report/pdf/page-format';

export const PHOTO_DIRECTORY = 'photos';

/** Every `fileUri` is relative to the documents directory, as in the Photo record. */
export interface PhotoFileStore {
  /** Copies `sourceUri` to `fileUri`. A failed copy may leave a partial file. */
  saveFile(sourceUri: string, fileUri: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(fileUri: string): Promise<void>;
  listFiles(): Promise<string[]>;
  /** A URI that image libraries can load, or null when the file is missing. */
  resolveUri(fileUri: string): Promise<string | null>;
}

export interface JpegOptions {
  /** Larger images are downscaled; smaller ones keep their size. */
  maxEdgePx: number;
  /** 0 to 1. */
  quality: number;
}

export interface EncodedImage {
  uri: string;
  widthPx: number;
  heightPx: number;
}

export interface ImageEncoder {
  /** Writes an upright JPEG with no metadata to a temporary file. */
  encodeToFile(sourceUri: string, options: JpegOptions): Promise<EncodedImage>;
  /** Returns the JPEG as base64, with no `data:` prefix, and leaves no file. */
  encodeToBase64(sourceUri: string, options: JpegOptions): Promise<string>;
  /** Deletes a temporary file that the picker or `encodeToFile` created. */
  deleteTemporaryFile(uri: string): void;
}

export interface Printer {
  /** Calls must not overlap. */
  printToPdf(html: string, paper: PaperSize): Promise<Uint8Array>;
}

export interface ExportFile {
  name: string;
  mimeType: 'application/pdf' | 'text/csv';
  content: Uint8Array | string;
}

export interface FileSharer {
  /** Writes a temporary file and opens the share sheet. A cancelled share resolves like a completed one. */
  shareFile(file: ExportFile): Promise<void>;
  deleteExportedFiles(): Promise<void>;
}
