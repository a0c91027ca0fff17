/** Assembles the sections into pages, and pages into HTML that refers to nothing outside itself. */
import { DISCLAIMER } from '@/constants/labels';
import type { Report } from '@/domain/report/report';

import { arrangeColumns, GRID_GAP, type PhotoData, stackBoxes } from './blocks';
import { createClosingSection } from './closing-section';
import { PAGE_FORMATS } from './page-format';
import { type Page, paginateSection } from './paginate';
import { createRoomSection } from './room-section';
import { createStylesheet } from './stylesheet';
import { createSummarySection } from './summary-section';
import { layOutText, truncateText } from './text';
import { createVisitLogSection } from './visit-log-section';

const FOOTER_REFERENCE_WIDTH = 220;

/** Awaits `yieldControl` between rooms, so that a large job does not freeze the screen. */
export async function layOutPages(report: Report, yieldControl: () => Promise<void>): Promise<Page[]> {
  const { contentWidth, contentHeight } = PAGE_FORMATS[report.unitSystem];
  const layOutSummary = (roomPageNumbers: number[]): Page[] =>
    paginateSection(createSummarySection(report, roomPageNumbers, contentWidth), contentHeight);

  // The summary lists the rooms' page numbers, which depend on its own length, so it is laid out twice.
  const summaryPageCount = layOutSummary([]).length;
  const laterPages = paginateSection(createVisitLogSection(report, contentWidth), contentHeight);
  const roomPageNumbers: number[] = [];
  for (const room of report.log.rooms) {
    await yieldControl();
    roomPageNumbers.push(summaryPageCount + laterPages.length + 1);
    laterPages.push(...paginateSection(createRoomSection(report, room, contentWidth), contentHeight));
  }
  return [
    ...layOutSummary(roomPageNumbers),
    ...laterPages,
    ...paginateSection(createClosingSection(report, contentWidth), contentHeight),
  ];
}

export function renderPage(report: Report, pages: Page[], pageIndex: number, photoData: PhotoData): string {
  const blocksHtml = (pages[pageIndex] ?? []).map(
    ({ html, height, spaceBefore = 0 }) =>
      `<div style="height:${height}px;margin-top:${spaceBefore}px">${typeof html === 'string' ? html : html(photoData)}</div>`,
  );
  const footerHtml = renderFooter(report, `Page ${pageIndex + 1} of ${pages.length}`);
  return `<section class="page"><main>${blocksHtml.join('')}</main><footer>${footerHtml}</footer></section>`;
}

export function renderDocument(report: Report, pagesHtml: string[]): string {
  const stylesheet = createStylesheet(PAGE_FORMATS[report.unitSystem]);
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><style>${stylesheet}</style></head><body>${pagesHtml.join('')}</body></html>`;
}

function renderFooter({ log: { job }, unitSystem }: Report, pageLabel: string): string {
  const disclaimerWidth = PAGE_FORMATS[unitSystem].contentWidth - FOOTER_REFERENCE_WIDTH - GRID_GAP;
  const reference = truncateText(job.customerRef ?? job.name, 'footer', FOOTER_REFERENCE_WIDTH);
  const referenceBox = stackBoxes(
    [reference, pageLabel].map((text) => layOutText(text, 'footer', FOOTER_REFERENCE_WIDTH)),
  );
  return arrangeColumns([
    { box: layOutText(DISCLAIMER, 'footer', disclaimerWidth), width: disclaimerWidth },
    { box: referenceBox, width: FOOTER_REFERENCE_WIDTH, className: 'right' },
  ]).html;
}
