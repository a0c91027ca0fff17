import { PDFDocument } from '@cantoo/pdf-lib';
import { range } from 'es-toolkit';

import { exportReport } from '@/services/export/export-report';
import { ExportTask } from '@/services/export/export-task';
import { createPdfBytes, openTestServices } from '@/test/support/fake-adapters';
import { buildJob, buildTestReport } from '@/test/support/job-builder';

async function prepareExport({ photoCount = 0, ...reportOptions } = {}) {
  const records = buildJob({
    photos: range(photoCount).map((index) => ({ roomId: 'room0', visitId: `visit${index % 2}` })),
  });
  const services = await openTestServices(records);
  const onProgress = jest.fn();
  const task = new ExportTask(onProgress);
  return {
    ...services,
    task,
    onProgress,
    runExport: (format = 'pdf') =>
      exportReport(services, buildTestReport(records, reportOptions), format, task),
  };
}

test.each([
  [200, 1280],
  [201, 1024],
])('%d photos are scaled to %d px', async (photoCount, maxEdgePx) => {
  const { imageEncoder, runExport } = await prepareExport({ photoCount });
  await runExport();
  expect(imageEncoder.encodeToBase64.mock.calls.map(([, options]) => options.maxEdgePx)).toEqual(
    Array(photoCount).fill(maxEdgePx),
  );
});

test.each([
  [{ includesPhotos: false }, 0],
  [{ visitIds: ['visit0'] }, 2],
])('the options %j include %d of 4 photos', async (options, expectedCount) => {
  const { imageEncoder, runExport } = await prepareExport({ photoCount: 4, ...options });
  await runExport();
  expect(imageEncoder.encodeToBase64).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['imperial', { widthPt: 612, heightPt: 792 }],
  ['metric', { widthPt: 595, heightPt: 842 }],
])('%s units print on %j', async (unitSystem, paper) => {
  const { printer, runExport } = await prepareExport({ settings: { unitSystem } });
  await runExport();
  expect(printer.printToPdf).toHaveBeenCalledWith(expect.any(String), paper);
});

describe('a report with 30 MB of photos', () => {
  let prepared;
  beforeAll(async () => {
    prepared = await prepareExport({ photoCount: 100 });
    prepared.imageEncoder.encodeToBase64.mockResolvedValue('A'.repeat(300_000));
    await prepared.runExport();
  });

  test('is printed in parts of at most 8 MiB', () => {
    const partSizes = prepared.printer.printToPdf.mock.calls.map(([html]) => Buffer.byteLength(html));
    expect(partSizes.length).toBeGreaterThan(3);
    expect(Math.max(...partSizes)).toBeLessThanOrEqual(8 * 1024 * 1024);
  });

  test('is shared as one file with every page', async () => {
    const [[file], ...otherCalls] = prepared.fileSharer.shareFile.mock.calls;
    expect(otherCalls).toEqual([]);
    expect((await PDFDocument.load(file.content)).getPageCount()).toBe(
      prepared.onProgress.mock.lastCall[0].pageCount,
    );
  });
});

test.each([
  ['too few pages', () => createPdfBytes(1)],
  ['blank pages', () => createPdfBytes(4, { isBlank: true })],
])('a print with %s is an error, and nothing is shared', async (_name, printToPdf) => {
  const { printer, fileSharer, runExport } = await prepareExport();
  printer.printToPdf.mockImplementation(printToPdf);
  await expect(runExport()).rejects.toThrow('pages are missing or blank');
  expect(fileSharer.shareFile).not.toHaveBeenCalled();
});

test('an unreadable photo is named in the error', async () => {
  const { imageEncoder, runExport } = await prepareExport({ photoCount: 1 });
  imageEncoder.encodeToBase64.mockRejectedValue(new Error('decode failed'));
  await expect(runExport()).rejects.toThrow('The photo taken Aug 20, 2026, 11:20 AM can’t be read');
});

test('a retry after a failed print shares the file', async () => {
  const { printer, fileSharer, runExport } = await prepareExport();
  printer.printToPdf.mockRejectedValueOnce(new Error('print failed'));
  await expect(runExport()).rejects.toThrow('print failed');
  await runExport();
  expect(fileSharer.shareFile).toHaveBeenCalledTimes(1);
});

test('a cancelled export stops early and shares nothing', async () => {
  const { task, onProgress, printer, fileSharer, runExport } = await prepareExport({ photoCount: 50 });
  onProgress.mockImplementation(() => task.cancel());
  await runExport();
  expect([printer.printToPdf.mock.calls, fileSharer.shareFile.mock.calls]).toEqual([[], []]);
});

test('earlier exports are deleted before a new one is shared', async () => {
  const { fileSharer, runExport } = await prepareExport();
  await runExport('csv');
  expect(fileSharer.deleteExportedFiles.mock.invocationCallOrder[0]).toBeLessThan(
    fileSharer.shareFile.mock.invocationCallOrder[0],
  );
});
