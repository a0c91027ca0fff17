/** The product's twelve acceptance checks. docs/formulas.md explains the figures in the first four. */
import Papa from 'papaparse';

import { PALETTES } from '@/constants/palette';
import { buildJob } from '@/test/support/job-builder';

import { expect, test } from './support/fixtures';
import { readPdfPages } from './support/read-pdf';

test('1. Calculator basic', async ({ app }) => {
  await app.openApp();
  await app.fillFields({ 'Dry bulb': '70', 'Relative humidity': '50' });
  await expect(app.getButton('Grains per pound')).toContainText('54.5');
  await expect(app.getButton('Dew point')).toContainText('50.5');
  await expect(app.getButton('Wet bulb')).toContainText('58.4');
});

test('2. Input alternatives', async ({ app }) => {
  await app.openApp();
  await app.selectOption('Dew point');
  await app.fillFields({ 'Dry bulb': '70', 'Dew point': '50.5' });
  await expect(app.getButton('Relative humidity')).toContainText('49.9');
  await expect(app.getButton('Grains per pound')).toContainText('54.4');
});

test('3. Invalid input', async ({ app }) => {
  await app.openApp();
  await app.selectOption('Dew point');
  await app.fillFields({ 'Dry bulb': '70', 'Dew point': '80' });
  await expect(app.getText('Dew point can’t exceed dry bulb (70 °F)')).toBeVisible();
  await expect(app.getText('—')).toHaveCount(8);
});

test('4. Compare', async ({ app }) => {
  await app.openApp();
  await app.fillFields({ 'Dry bulb': '70', 'Relative humidity': '50' });
  await app.pressButtons('Compare');
  await app.fillFields({ 'Dry bulb, B': '85', 'Relative humidity, B': '30' });
  await expect(app.getControl('group', 'Grains per pound, A 54.5, B 53.7, B minus A −0.8')).toContainText(
    '−0.8',
  );
});

test('5. Empty start', async ({ app }) => {
  await app.openApp();
  await app.selectTab('Jobs');
  await expect(app.getText('No jobs yet')).toBeVisible();
  await expect(app.getButton('New job')).toBeVisible();
});

test('6. Structure copy', async ({ app, page }) => {
  await app.openImportedJob(
    buildJob({
      days: [10],
      rooms: [{ affected: [[80, 60]], airMovers: [4] }, {}],
      points: [{ values: [31] }, { values: [32] }, { values: [33], roomId: 'room1' }],
    }),
  );
  await app.pressButtons('Add visit');

  for (const [roomName, previousValues] of [
    ['Room 0', [31, 32]],
    ['Room 1', [33]],
  ]) {
    await app.selectTab(roomName);
    await expect(app.getText(/previous/)).toHaveText(
      previousValues.map((value) => `Goal 12 · previous ${value}`),
    );
    const values = await page
      .getByRole('textbox')
      .evaluateAll((inputs) => inputs.map((input) => input.value));
    expect(values).toEqual(Array(7 + previousValues.length).fill(''));
  }
});

test('7. Goal badge', async ({ app }) => {
  await app.openImportedJob(buildJob({ days: [10], points: [{ goalValue: 12, values: [null] }] }));
  await app.pressButtons('Visit 1', 'Next: Room 0');
  await app.fillFields({ 'Point 0': '15' });
  await expect(app.getText(/^(At|Above) goal$/)).toHaveText('Above goal');
  await app.fillFields({ 'Point 0': '11' });
  await expect(app.getText(/^(At|Above) goal$/)).toHaveText('At goal');
});

test('8. Manual completion', async ({ app }) => {
  await app.openImportedJob(buildJob({ days: [10], points: [{ label: 'North wall', values: [15] }] }));
  await app.pressButtons('Mark complete');
  await expect(app.getText('Room 0, North wall: 15 (goal 12)')).toBeVisible();
  await app.pressButtons('Mark complete');

  await expect(app.getText('Complete')).toBeVisible();
  await expect(app.getButton('Add visit')).toBeHidden();
  await app.pressButtons('Visit 1', 'Next: Room 0');
  await expect(app.getField('North wall')).not.toBeEditable();
});

test('9. Trend: three visits draw a line with three points', async ({ app }) => {
  await app.openImportedJob(
    buildJob({
      days: [10, 11, 12],
      rooms: [
        {
          affected: [
            [78, 74],
            [86, 45],
            [88, 33],
          ],
        },
      ],
    }),
  );
  await app.pressButtons('Trends');
  const line = app
    .getControl('slider', /^Grains per pound chart/)
    .locator(`path[stroke="${PALETTES.light.seriesBlue}"]`);
  await expect(line).toHaveAttribute('d', /^M[\d.,]+L[\d.,]+L[\d.,]+$/);
});

test('9. Trend: one visit shows the empty message', async ({ app }) => {
  await app.openImportedJob(buildJob({ days: [10] }));
  await app.pressButtons('Trends');
  await expect(app.getText('Log another visit to see a trend.')).toBeVisible();
});

test('10. Export CSV', async ({ app }) => {
  await app.openImportedJob(buildJob({ points: [{ values: [20, 11] }, { values: [30, null] }] }));
  await app.pressButtons('Export');
  const [moistureSection] = (await app.shareFile('CSV')).toString().split('\r\n\r\n');
  expect(
    Papa.parse(moistureSection, { header: true }).data.map((row) => [
      row['visit date'],
      row.point,
      row.value,
    ]),
  ).toEqual([
    ['2026-08-10 10:05', 'Point 0', '20'],
    ['2026-08-10 10:05', 'Point 1', '30'],
    ['2026-08-11 10:05', 'Point 0', '11'],
    ['2026-08-11 10:05', 'Point 1', ''],
  ]);
});

test('11. Offline', async ({ app }) => {
  await app.openApp();
  await app.createJob('Basement');
  await app.fillFields({ 'Room name': 'Den' });
  await app.pressButtons('Save room', 'Add visit');
  await app.pickPhoto();
  await app.fillFields({ 'Caption (optional)': 'Standing water' });
  await app.pressButtons('Save photo', 'Back', 'Export');

  const pdf = await app.shareFile('PDF');
  expect((await readPdfPages(pdf)).join(' ')).toContain('Standing water');
  expect(pdf.includes('/DCTDecode')).toBe(true);
});

test('12. Camera denied', async ({ app }) => {
  await app.openImportedJob(buildJob(), '?camera=denied');
  await app.pressButtons('Visit 1', 'Photo');
  await expect(app.getText(/doesn’t have permission to use the camera/)).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
  await expect(app.getButton('Choose from library')).toBeVisible();
});
