import { DISCLAIMER } from '@/constants/labels';
import { SAMPLE_JOB_FACTORIES } from '@/dev/samples/sample-jobs';

import { expect, test } from './support/fixtures';
import { readPdfPages } from './support/read-pdf';

test('the typical sample’s PDF has a footer on every page, and every photo', async ({ app }) => {
  await app.openApp('?sample=typical');
  await app.openJob('Kitchen supply line');
  await app.pressButtons('Export');
  const pdf = await app.shareFile('PDF');
  const pages = await readPdfPages(pdf);
  expect(pages).toEqual(
    pages.map((_page, index) =>
      expect.stringContaining(`${DISCLAIMER} REF 2041 Page ${index + 1} of ${pages.length}`),
    ),
  );
  expect(pdf.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(12);
});

test('a report with 201 photos is merged from parts, with every photo at 1,024 px', async ({ app }) => {
  test.setTimeout(600_000);
  const records = SAMPLE_JOB_FACTORIES.typical();
  const photos = Array.from({ length: 201 }, (_item, index) => ({
    ...records.photos[0],
    id: `photo${index}`,
    fileUri: `photos/${index}.jpg`,
    widthPx: 1400,
    heightPx: 700,
  }));
  await app.openApp();
  await app.importJob({ ...records, photos }, { drawPhotos: true });
  await app.openJob('Kitchen supply line');
  await app.pressButtons('Export');
  const pdf = await app.shareFile('PDF');
  const pages = await readPdfPages(pdf);
  expect(pdf.toString('latin1').match(/\/Width \d+/g)).toEqual(Array(201).fill('/Width 1024'));
  expect(pages).toEqual(
    pages.map((_page, index) => expect.stringContaining(`Page ${index + 1} of ${pages.length}`)),
  );
});

test.describe('on the winter sample’s Export screen', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('?sample=winter');
    await app.openJob('Frozen pipe');
    await app.pressButtons('Export');
  });

  test('only the chosen visits are reported', async ({ app }) => {
    await app.selectOption('Choose visits');
    await app.getControl('checkbox', 'Visit 6').click();
    const [summary] = await readPdfPages(await app.shareFile('PDF'));
    expect(summary).toContain('5 of 6, Dec 28, 2026 to Jan 2, 2027');
  });

  test('a gap leads to its field, and goes when that is filled in', async ({ app }) => {
    await app.pressButtons('Laundry, visit 2 (Dec 29)');
    await app.fillFields({ 'Sill plate': '21' });
    await app.pressButtons('Back');
    await app.getButton('Share PDF').waitFor();
    await expect(app.getButton('Laundry, visit 2 (Dec 29)')).toBeHidden();
  });

  test('a missed day leads to a new visit on that day', async ({ app }) => {
    await app.pressButtons('No visit: Dec 31', 'Add visit');
    await expect(app.getField('Date')).toHaveValue('2026-12-31');
  });

  test('a failed print says why and can be retried', async ({ app, page }) => {
    await page.route('**/print', (route) => route.fulfill({ status: 500, body: 'Chromium was not found.' }), {
      times: 1,
    });
    await app.pressButtons('Share PDF');
    await expect(app.getText('Chromium was not found.').first()).toBeVisible();
    await page.waitForTimeout(500);
    expect(await readPdfPages(await app.shareFile('PDF'))).not.toEqual([]);
  });

  test('an export shows progress and can be cancelled', async ({ app, page }) => {
    await page.route('**/print', () => {});
    await app.pressButtons('Share PDF');
    await expect(app.getText('Pages prepared')).toBeVisible();
    await app.pressButtons('Cancel');
    await expect(app.getButton('Share PDF')).toBeVisible();
  });
});

test('a job with no visits says so', async ({ app }) => {
  await app.openImportedJob({ job: SAMPLE_JOB_FACTORIES.typical().job });
  await app.pressButtons('Export');
  await expect(app.getText('No visits to export')).toBeVisible();
});
