/** Prints the report part by part, checks each part, and merges them into one PDF. */
import { ParseSpeeds, PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import { withTimeout } from 'es-toolkit';

import { layOutPages } from '@/domain/report/pdf/document';
import { PAGE_FORMATS } from '@/domain/report/pdf/page-format';
import type { Report } from '@/domain/report/report';
import type { Services } from '@/services/container';
import { UserFacingError } from '@/services/errors';

import type { ExportTask } from './export-task';
import { type HtmlPart, renderParts } from './pdf-parts';

/** The system's printer has no timeout of its own. */
const PRINT_TIMEOUT_MS = 120_000;

export async function createPdfFile(
  services: Services,
  report: Report,
  task: ExportTask,
): Promise<Uint8Array> {
  const pages = await layOutPages(report, () => task.yieldControl());
  const mergedPdf = await PDFDocument.create({ updateMetadata: false });
  mergedPdf.setTitle(`Drying report: ${report.log.job.name}`);
  mergedPdf.setCreator('Dryline');
  mergedPdf.setCreationDate(new Date(report.preparedAt));

  await renderParts(services, report, pages, task, async (part) => {
    const partPdf = await printPart(services, report, part);
    await task.yieldControl();
    for (const page of await mergedPdf.copyPages(partPdf, partPdf.getPageIndices())) mergedPdf.addPage(page);
  });
  return mergedPdf.save({ useObjectStreams: false, objectsPerTick: 200 });
}

async function printPart(services: Services, report: Report, part: HtmlPart): Promise<PDFDocument> {
  const bytes = await withTimeout(
    () => services.printer.printToPdf(part.html, PAGE_FORMATS[report.unitSystem].paper),
    PRINT_TIMEOUT_MS,
  );
  const pdf = await PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Medium, updateMetadata: false });
  if (pdf.getPageCount() !== part.pageCount || pdf.getPages().some(isBlankPage)) {
    throw new UserFacingError(
      'The report didn’t print correctly: pages are missing or blank. Try again, or export without photos.',
    );
  }
  return pdf;
}

/** A failed print is one blank page, which the page count alone would accept for a one-page part. */
function isBlankPage(page: PDFPage): boolean {
  const { Font, XObject } = page.node.normalizedEntries();
  return Font.keys().length === 0 && XObject.keys().length === 0;
}
