/** Blocks are the units of pagination: a page break falls between two blocks, never inside one. */
import { chunk, sumBy } from 'es-toolkit';

import type { Photo } from '@/types/records';

import { type Box, layOutText, type TextStyleName, wrapText } from './text';

/** Base64 JPEG data by photo id. A photo whose file is missing has no entry. */
export type PhotoData = Map<string, string>;

export interface Block {
  height: number;
  /** A function when the markup embeds `photos`, which are loaded only as their page is printed. */
  html: string | ((photoData: PhotoData) => string);
  photos?: Photo[];
  spaceBefore?: number;
  keepsWithNext?: boolean;
  /** Repeated above this block when it starts a page. */
  continuationHeader?: Box;
}

export const SECTION_SPACING = 16;
export const GRID_GAP = 12;

export function stackBoxes(boxes: Box[]): Box {
  return { html: boxes.map((box) => box.html).join(''), height: sumBy(boxes, (box) => box.height) };
}

interface Column {
  box: Box;
  width: number;
  className?: string;
}

/** Places boxes side by side, `GRID_GAP` apart. */
export function arrangeColumns(columns: Column[]): Box {
  const cells = columns.map(
    ({ box, width, className = '' }) =>
      `<div class="${className}" style="width:${width}px">${box.html}</div>`,
  );
  const height = Math.max(...columns.map((column) => column.box.height));
  return { html: `<div class="columns" style="height:${height}px">${cells.join('')}</div>`, height };
}

/** Lays `items` out in equal columns, as one block per row. */
export function createGridBlocks<Item>(
  items: Item[],
  columnCount: number,
  width: number,
  layOutItem: (item: Item, columnWidth: number) => Box,
): Block[] {
  const columnWidth = getGridColumnWidth(columnCount, width);
  return chunk(items, columnCount).map((rowItems) => ({
    ...arrangeColumns(rowItems.map((item) => ({ box: layOutItem(item, columnWidth), width: columnWidth }))),
    spaceBefore: GRID_GAP,
  }));
}

export function getGridColumnWidth(columnCount: number, width: number): number {
  return Math.floor((width - GRID_GAP * (columnCount - 1)) / columnCount);
}

export function createHeadingBlock(text: string, width: number): Block {
  const box = layOutText(text, 'heading', width);
  return { html: box.html, height: box.height + 5, spaceBefore: SECTION_SPACING, keepsWithNext: true };
}

/** One block per line, so that long text continues on the next page. */
export function createTextBlocks(text: string, style: TextStyleName, width: number): Block[] {
  return wrapText(text, style, width).map((line) => layOutText(line, style, width));
}

/** `blocks` followed by a note that is never separated from them. */
export function appendNote(blocks: Block[], note: string, width: number): Block[] {
  const keptBlocks = blocks.map((block, index) =>
    index === blocks.length - 1 ? { ...block, keepsWithNext: true } : block,
  );
  return [...keptBlocks, { ...layOutText(note, 'note', width), spaceBefore: 5 }];
}
