/**
 * Page geometry, in CSS pixels. The report lays out its own page boxes, because WebKit on the iPhone
 * repeats neither footers nor table headers. Each box is a little shorter than the paper, since one
 * that reaches the edge spills onto a blank page.
 */
import type { UnitSystem } from '@/types/records';

export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

export interface PageFormat {
  paper: PaperSize;
  width: number;
  height: number;
  contentWidth: number;
  /** From the top margin to the footer. */
  contentHeight: number;
}

export const PAGE_MARGINS = { top: 40, side: 48, bottom: 14 };
export const FOOTER_HEIGHT = 48;
const FOOTER_GAP = 8;

function createFormat(paper: PaperSize, width: number, height: number): PageFormat {
  const contentHeight = height - PAGE_MARGINS.top - PAGE_MARGINS.bottom - FOOTER_HEIGHT - FOOTER_GAP;
  return { paper, width, height, contentWidth: width - 2 * PAGE_MARGINS.side, contentHeight };
}

/** Letter for imperial, A4 for metric. */
export const PAGE_FORMATS: Record<UnitSystem, PageFormat> = {
  imperial: createFormat({ widthPt: 612, heightPt: 792 }, 816, 1040),
  metric: createFormat({ widthPt: 595, heightPt: 842 }, 793, 1104),
};
