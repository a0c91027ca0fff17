import { chunk, compact } from 'es-toolkit';

import { formatDate } from '@/domain/dates';
import type { JobLog } from '@/domain/log/job-log';
import type { Photo } from '@/types/records';

import {
  arrangeColumns,
  type Block,
  createHeadingBlock,
  getGridColumnWidth,
  GRID_GAP,
  type PhotoData,
  stackBoxes,
} from './blocks';
import { type Box, layOutText } from './text';

const PHOTOS_PER_ROW = 2;
const FRAME_HEIGHT = 264;
const CAPTION_GAP = 4;

/** Uncropped photos with their captions, under `heading`; nothing when there are none. */
export function createPhotoBlocks(log: JobLog, photos: Photo[], heading: string, width: number): Block[] {
  if (photos.length === 0) return [];
  const columnWidth = getGridColumnWidth(PHOTOS_PER_ROW, width);
  const rows = chunk(photos, PHOTOS_PER_ROW).map((rowPhotos, index): Block => {
    const layOutRow = (photoData: PhotoData): Box =>
      arrangeColumns(
        rowPhotos.map((photo) => ({
          box: layOutPhoto(log, photo, photoData.get(photo.id), columnWidth),
          width: columnWidth,
        })),
      );
    return {
      height: layOutRow(new Map()).height,
      html: (photoData) => layOutRow(photoData).html,
      photos: rowPhotos,
      spaceBefore: index === 0 ? 0 : GRID_GAP,
    };
  });
  return [createHeadingBlock(heading, width), ...rows];
}

function layOutPhoto(log: JobLog, photo: Photo, base64: string | undefined, width: number): Box {
  const scale = Math.min(width / photo.widthPx, FRAME_HEIGHT / photo.heightPx);
  const content = base64
    ? `<img width="${Math.floor(photo.widthPx * scale)}" height="${Math.floor(photo.heightPx * scale)}" src="data:image/jpeg;base64,${base64}">`
    : layOutText('Photo file missing', 'note', width).html;
  const point = log.points.find((candidate) => candidate.id === photo.pointId);
  return stackBoxes(
    compact([
      {
        html: `<div class="photo" style="height:${FRAME_HEIGHT}px;margin-bottom:${CAPTION_GAP}px">${content}</div>`,
        height: FRAME_HEIGHT + CAPTION_GAP,
      },
      photo.caption && layOutText(photo.caption, 'body', width),
      layOutText(compact([formatDate(photo.takenAt, 'dateTime'), point?.label]).join(' · '), 'note', width),
    ]),
  );
}
