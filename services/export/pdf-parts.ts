/** Renders the report's pages with their photos, and groups them into parts small enough to print. */
import { formatDate } from '@/domain/dates';
import type { PhotoData } from '@/domain/report/pdf/blocks';
import { renderDocument, renderPage } from '@/domain/report/pdf/document';
import type { Page } from '@/domain/report/pdf/paginate';
import type { Report } from '@/domain/report/report';
import type { Services } from '@/services/container';
import { UserFacingError } from '@/services/errors';
import type { JpegOptions } from '@/services/ports/files';
import type { Photo } from '@/types/records';

import type { ExportTask } from './export-task';

/** Android's WebView silently prints nothing for HTML above about 14.8 MiB. */
const MAX_PART_BYTES = 8 * 1024 * 1024;
/** Keeps each print call short, so that progress moves and Cancel takes effect. */
const MAX_PART_PAGES = 60;

const DOWNSCALE_ABOVE_PHOTO_COUNT = 200;
const PHOTO_OPTIONS: JpegOptions = { maxEdgePx: 1280, quality: 0.5 };
const DOWNSCALED_PHOTO_OPTIONS: JpegOptions = { ...PHOTO_OPTIONS, maxEdgePx: 1024 };

export interface HtmlPart {
  html: string;
  pageCount: number;
}

/** Calls `printPart` with each part in order, and holds only one part's HTML at a time. */
export async function renderParts(
  services: Services,
  report: Report,
  pages: Page[],
  task: ExportTask,
  printPart: (part: HtmlPart) => Promise<void>,
): Promise<void> {
  const photoOptions =
    report.log.photos.length > DOWNSCALE_ABOVE_PHOTO_COUNT ? DOWNSCALED_PHOTO_OPTIONS : PHOTO_OPTIONS;
  const maxPagesBytes = MAX_PART_BYTES - countBytes(renderDocument(report, []));
  let pagesHtml: string[] = [];
  let pagesBytes = 0;

  async function flushPart(): Promise<void> {
    const part = { html: renderDocument(report, pagesHtml), pageCount: pagesHtml.length };
    pagesHtml = [];
    pagesBytes = 0;
    await printPart(part);
  }

  for (const [pageIndex, page] of pages.entries()) {
    await task.yieldControl();
    task.reportProgress({ completedPageCount: pageIndex, pageCount: pages.length });
    const photoData = await loadPhotoData(
      services,
      page.flatMap((block) => block.photos ?? []),
      photoOptions,
    );
    const html = renderPage(report, pages, pageIndex, photoData);
    const byteCount = countBytes(html);
    if (pagesHtml.length === MAX_PART_PAGES || pagesBytes + byteCount > maxPagesBytes) await flushPart();
    pagesHtml.push(html);
    pagesBytes += byteCount;
  }
  await flushPart();
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Encodes one photo at a time, because each holds a full-size bitmap in memory. */
async function loadPhotoData(services: Services, photos: Photo[], options: JpegOptions): Promise<PhotoData> {
  const photoData: PhotoData = new Map();
  for (const photo of photos) {
    const uri = await services.repository.photoFiles.resolveUri(photo.fileUri);
    if (uri === null) continue;
    try {
      photoData.set(photo.id, await services.imageEncoder.encodeToBase64(uri, options));
    } catch (error) {
      if (error instanceof UserFacingError) throw error;
      const message = `The photo taken ${formatDate(photo.takenAt, 'dateTime')} can’t be read. Delete it, or export without photos.`;
      throw new UserFacingError(message, { cause: error });
    }
  }
  return photoData;
}
