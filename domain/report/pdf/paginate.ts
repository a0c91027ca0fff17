import { compact, sumBy } from 'es-toolkit';

import { type Block, SECTION_SPACING } from './blocks';
import type { Box } from './text';

/** A part of the report that starts on a new page. */
export interface Section {
  header: Box;
  continuationHeader: Box;
  blocks: Block[];
}

export type Page = Block[];

export function paginateSection(section: Section, contentHeight: number): Page[] {
  const pages: Page[] = [];
  let page: Page = [section.header];
  for (const group of groupKeptBlocks(section.blocks)) {
    if (measureBlocks([...page, ...group]) <= contentHeight) {
      page.push(...group);
    } else {
      pages.push(page);
      page = [section.continuationHeader, ...continueGroup(group)];
    }
  }
  return [...pages, page];
}

function measureBlocks(blocks: Block[]): number {
  return sumBy(blocks, (block) => (block.spaceBefore ?? 0) + block.height);
}

/** Splits `blocks` at every point where a page may break. */
function groupKeptBlocks(blocks: Block[]): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1)?.keepsWithNext) lastGroup.push(block);
    else groups.push([block]);
  }
  return groups;
}

/** `group` as the first content of a page: under its table's header, with the standard space above. */
function continueGroup(group: Block[]): Block[] {
  const blocks: Block[] = compact([group[0]?.continuationHeader, ...group]);
  return blocks.map((block, index) => (index === 0 ? { ...block, spaceBefore: SECTION_SPACING } : block));
}
