/** Lays reports out in Chromium, prints them, and reads the PDF back. */
import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';

import { DISCLAIMER } from '@/constants/labels';
import { SAMPLE_JOB_FACTORIES } from '@/dev/samples/sample-jobs';
import { layOutPages, renderDocument, renderPage } from '@/domain/report/pdf/document';
import { PAGE_FORMATS } from '@/domain/report/pdf/page-format';
import { buildTestReport } from '@/test/support/job-builder';
import { createRandomJob } from '@/test/support/random-job';

import { readPdfPages } from './support/read-pdf';

const JOB_FACTORIES = [
  ...Object.entries(SAMPLE_JOB_FACTORIES).map(([name, createRecords]) => [
    `the ${name} sample`,
    () => ({ records: createRecords() }),
  ]),
  ...range(1, 11).map((seed) => [`random job ${seed}`, () => createRandomJob(seed)]),
];

async function loadReport(page, { records, settings }) {
  const report = buildTestReport(records, { settings });
  const pages = await layOutPages(report, async () => {});
  await page.setContent(
    renderDocument(
      report,
      pages.map((_page, index) => renderPage(report, pages, index, new Map())),
    ),
  );
  const { widthPt, heightPt } = PAGE_FORMATS[report.unitSystem].paper;
  return {
    pageCount: pages.length,
    printPages: async () =>
      readPdfPages(await page.pdf({ width: `${widthPt / 72}in`, height: `${heightPt / 72}in` })),
  };
}

/** Runs in the page: every element and line of text that extends beyond its parent. */
function listOverflows() {
  const exceeds = (inner, outer) =>
    inner.left < outer.left - 1 ||
    inner.right > outer.right + 1 ||
    inner.top < outer.top - 2 ||
    inner.bottom > outer.bottom + 2;
  return [...document.querySelectorAll('.page :not(path)')]
    .filter((element) => {
      const bounds = element.getBoundingClientRect();
      return (
        exceeds(bounds, element.parentElement.getBoundingClientRect()) ||
        (element.tagName === 'P' && element.scrollWidth > Math.ceil(bounds.width))
      );
    })
    .map((element) => element.outerHTML.slice(0, 200));
}

for (const [name, createJob] of JOB_FACTORIES) {
  test.describe(`the report of ${name}`, () => {
    test('overflows no box', async ({ page }) => {
      await loadReport(page, createJob());
      expect(await page.evaluate(listOverflows)).toEqual([]);
    });

    test('prints one page per page box, each with its footer', async ({ page }) => {
      const { pageCount, printPages } = await loadReport(page, createJob());
      expect(await printPages()).toEqual(
        range(pageCount).map((index) =>
          expect.stringMatching(`${DISCLAIMER} .* Page ${index + 1} of ${pageCount}$`),
        ),
      );
    });

    test('prints every moisture reading', async ({ page }) => {
      const job = createJob();
      // Distinct values show exactly which readings are missing.
      job.records.moistureReadings.forEach((reading, index) => (reading.value = index + 0.125));
      const { printPages } = await loadReport(page, job);
      const printedWords = new Set((await printPages()).join(' ').split(' '));
      expect(
        job.records.moistureReadings.filter((reading) => !printedWords.has(String(reading.value))),
      ).toEqual([]);
    });
  });
}
