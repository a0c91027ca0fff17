import { range } from 'es-toolkit';

import { buildJob } from '@/test/support/job-builder';

import { expect, test } from './support/fixtures';

const JOB = buildJob({ days: [10], points: [{ values: [20] }, { values: [30] }] });

test.describe('when storage is full', () => {
  test.beforeEach(async ({ app }) => {
    await app.openImportedJob(JOB, '?storage=full');
    await app.pressButtons('Visit 1', 'Next: Room 0');
  });

  test('a reading stays in its field, marked, with a toast', async ({ app }) => {
    await app.fillFields({ 'Point 0': '15' });
    await expect(app.getText(/^Storage is full/)).toBeVisible();
    await expect(app.getField('Point 0')).toHaveValue('15');
    await expect(app.getField('Point 0')).toHaveAttribute('aria-invalid', 'true');
  });

  test('Retry saves the reading once there is space', async ({ app }) => {
    await app.fillFields({ 'Point 0': '11' });
    await app.getButton('Retry').waitFor();
    await app.getField('Point 0').blur();
    await app.setStorageFull(false);
    await app.pressButtons('Retry', 'Back');
    await expect(app.getText('1 of 2')).toBeVisible();
  });

  test('leaving warns first', async ({ app }) => {
    await app.fillFields({ 'Point 0': '15' });
    await app.pressButtons('Back', 'Stay');
    await expect(app.getField('Point 0')).toHaveValue('15');
    await app.pressButtons('Back', 'Leave anyway');
    await expect(app.getButton('Add visit')).toBeVisible();
  });

  test('a picture is kept for Retry', async ({ app }) => {
    await app.pickPhoto();
    await app.pressButtons('Save photo');
    await app.getButton('Retry').waitFor();
    await app.setStorageFull(false);
    await app.pressButtons('Retry');
    await expect(app.getButton('View photo')).toBeVisible();
  });
});

test('whatever showed as saved is there after the app is closed mid-entry, many times over', async ({
  app,
  page,
}) => {
  test.slow();
  await app.openImportedJob(JOB);
  let savedText = '20';
  for (const round of range(12)) {
    await app.pressButtons('Visit 1', 'Next: Room 0');
    await expect(app.getField('Point 0')).toHaveValue(savedText);
    savedText = String(100 + round);
    await app.fillFields({ 'Point 0': savedText });
    await app.waitUntilSaved();

    // Leaving the field starts a write, which the reload interrupts at a different moment each round.
    await app.fillFields({ 'Point 1': String(round) });
    await Promise.all([
      page.waitForEvent('load'),
      page.evaluate((delayMs) => {
        document.activeElement.blur();
        setTimeout(() => location.reload(), delayMs);
      }, round),
    ]);
    await app.openJob('Supply line');
  }
});

for (const intervalMs of [0, 150]) {
  test.describe(`a double tap ${intervalMs} ms apart`, () => {
    async function doubleTap(app, label) {
      await app.getButton(label).hover();
      // Timed inside the page, because a busy machine stretches the interval between automation commands.
      await app.getButton(label).evaluate(async (button, delayMs) => {
        const { x, y, width, height } = button.getBoundingClientRect();
        const tapPosition = () =>
          document
            .elementFromPoint(x + width / 2, y + height / 2)
            .dispatchEvent(new MouseEvent('click', { bubbles: true }));
        tapPosition();
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        tapPosition();
      }, intervalMs);
    }

    test('on Add visit adds one visit', async ({ app }) => {
      await app.openImportedJob(JOB);
      await doubleTap(app, 'Add visit');
      await app.getControl('heading', 'Visit 2').waitFor();
      await app.pressButtons('Back');
      await expect(app.getText(/^Visit \d$/)).toHaveText(['Visit 2', 'Visit 1']);
    });

    test('on Save creates one record', async ({ app }) => {
      await app.openImportedJob(JOB);
      await app.pressButtons('Add zone');
      await app.fillFields({ 'Zone name': 'Attic' });
      await doubleTap(app, 'Save zone');
      await expect(app.getText('Attic')).toHaveCount(1);
      await expect(app.getText(/^Visit \d$/)).toHaveText(['Visit 1']);
    });

    test('on Share shares one file', async ({ app, page }) => {
      const fileNames = [];
      page.on('download', (download) => fileNames.push(download.suggestedFilename()));
      await app.openImportedJob(JOB);
      await app.pressButtons('Export');
      await app.selectOption('CSV');
      await doubleTap(app, 'Share CSV');
      await page.waitForTimeout(1000);
      await expect.poll(() => fileNames).toHaveLength(1);
    });
  });
}
