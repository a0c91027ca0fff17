import { range } from 'es-toolkit';

import { buildJob } from '@/test/support/job-builder';

import { expect, test } from './support/fixtures';

test('a two-room job entered over two visits, with a photo, is all there after a reload', async ({
  app,
  page,
}) => {
  const visits = [
    {
      Den: { 'Dry bulb, Affected': '78', 'Relative humidity, Affected': '74', Wall: '34', 'Air movers': '4' },
      Hall: { Floor: '27.5' },
    },
    {
      Den: { 'Dry bulb, Affected': '86', 'Relative humidity, Affected': '45', Wall: '0', 'Air movers': '0' },
      Hall: { Floor: '' },
    },
  ];
  await app.openApp();
  await app.createJob('Basement');
  await app.fillFields({ 'Room name': 'Den' });
  await app.addPoint('Wall', '12');
  await app.pressButtons('Next room');
  await expect(app.getField('Room name')).toHaveValue('');
  await app.fillFields({ 'Room name': 'Hall' });
  await app.addPoint('Floor', '9');
  await app.pressButtons('Save room');
  for (const rooms of visits) {
    await app.pressButtons('Add visit');
    for (const [roomName, texts] of Object.entries(rooms)) {
      await app.pressButtons(`Next: ${roomName}`);
      await app.fillFields(texts);
    }
    await app.pickPhoto();
    await app.pressButtons('Save photo', 'Finish visit');
  }

  await page.reload();
  await app.openJob('Basement');
  for (const [index, rooms] of visits.entries()) {
    await app.pressButtons(`Visit ${index + 1}`);
    for (const [roomName, texts] of Object.entries(rooms)) {
      await app.selectTab(roomName);
      for (const [label, text] of Object.entries(texts)) await expect(app.getField(label)).toHaveValue(text);
    }
    await app.pressButtons('View photo');
    await expect(page.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 1024);
    await app.pressButtons('Back', 'Back');
  }
});

test('Next moves through every field of a long room and on into the next', async ({ app, page }) => {
  const points = range(30).map(() => ({ values: [null] }));
  const listAirLabels = (...locations) =>
    locations.flatMap((location) => [`Dry bulb, ${location}`, `Relative humidity, ${location}`]);
  await app.openImportedJob(buildJob({ days: [10], rooms: [{}, {}], points }));
  await app.pressButtons('Visit 1');
  await app.getField('Dry bulb, Outside').click();

  const labels = [
    ...listAirLabels('Outside', 'Unaffected'),
    'Technician',
    ...listAirLabels('Affected', 'Dehumidifier outlet'),
    ...points.map((_point, index) => `Point ${index}`),
    'Dehus',
    'Air movers',
    'Scrubbers',
  ];
  for (const label of labels) {
    await expect(app.getField(label)).toBeFocused();
    await page.keyboard.press('Enter');
  }
  await expect(app.getControl('tab', 'Room 1')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getField('Dry bulb, Affected')).toBeFocused();
});

test.describe('in a room at 5,280 ft', () => {
  test.beforeEach(async ({ app }) => {
    await app.openImportedJob(
      buildJob({
        job: { altitudeFt: 5280 },
        rooms: [{ affected: [[], [80, 60]] }],
        points: [{ values: [20, null] }],
        photos: [{ visitId: 'visit1', roomId: 'room0' }],
      }),
    );
    await app.pressButtons('Visit 2', 'Next: Room 0');
  });

  test('the tab counts what is filled in', async ({ app }) => {
    await expect(app.getControl('tab', 'Room 0')).toContainText('1/3');
    await app.fillFields({ 'Point 0': '0' });
    await expect(app.getControl('tab', 'Room 0')).toContainText('2/3');
  });

  test('grain depression is the difference of the two shown values', async ({ app }) => {
    await app.fillFields({
      'Dry bulb, Dehumidifier outlet': '70',
      'Relative humidity, Dehumidifier outlet': '50',
    });
    await expect(app.getText(/ GPP$/)).toHaveText(['112.4 GPP', '66.3 GPP', '46.1 GPP']);
  });

  test('an air row opens the calculator at the job’s altitude', async ({ app }) => {
    await app.pressButtons(/Affected, open in calculator$/);
    await expect(app.getButton('Grains per pound')).toContainText('112.4');
  });

  test('another second input converts the reading and keeps its GPP', async ({ app }) => {
    await app.pressButtons('RH, second input, Affected');
    await app.selectOption('Dew point');
    await expect(app.getField('Dew point, Affected')).toHaveValue('64.9');
    await expect(app.getText('112.4 GPP')).toBeVisible();
  });

  test('frozen air is saved, with the range message and no GPP', async ({ app }) => {
    await app.fillFields({ 'Dry bulb, Affected': '−4' });
    await app.getField('Dry bulb, Affected').press('Enter');
    await expect(app.getText(/^Dry bulb must be 32 to 150 °F/)).toBeVisible();
    await expect(app.getButton('No GPP, Affected')).toBeVisible();
    await app.waitUntilSaved();
  });

  test('impossible text stays in its field, marked, across tabs', async ({ app }) => {
    await app.fillFields({ 'Relative humidity, Affected': '450' });
    await app.selectTab('Site');
    await app.selectTab('Room 0');
    await expect(app.getField('Relative humidity, Affected')).toHaveValue('450');
    await expect(app.getText('Not saved. RH must be 0 to 100 %')).toBeVisible();
  });

  test('a tab says when one of its fields is not saved', async ({ app }) => {
    await app.fillFields({ 'Point 0': '1,200' });
    await app.selectTab('Site');
    await expect(app.getControl('tab', 'Room 0')).toContainText('Not saved');
  });

  test('a point can be added without leaving the visit', async ({ app }) => {
    await app.fillFields({ 'Point 0': '17' });
    await app.addPoint('Ceiling', '10');
    await expect(app.getField('Ceiling')).toBeEditable();
    await expect(app.getField('Point 0')).toHaveValue('17');
  });

  test('leaving at once still saves the last keystroke', async ({ app }) => {
    await app.fillFields({ 'Point 0': '9' });
    await app.pressButtons('Back');
    await expect(app.getText('1 of 1')).toBeVisible();
  });

  test('an earlier date renumbers the visit', async ({ app }) => {
    await app.selectTab('Site');
    await app.fillFields({ Date: '2026-08-01' });
    await expect(app.getControl('heading', 'Visit 1')).toBeVisible();
  });

  test('deleting the visit says how many readings go with it', async ({ app }) => {
    await app.fillFields({ 'Point 0': '7o' });
    await app.pressButtons('Delete visit');
    await expect(app.getText(/^1 reading will be deleted/)).toBeVisible();
    await app.pressButtons('Delete visit');
    await expect(app.getText(/^Visit \d$/)).toHaveText(['Visit 1']);
  });

  test('a photo whose file is missing shows a placeholder', async ({ app }) => {
    await expect(app.getButton('View photo')).toContainText('File missing');
  });

  test('a photo’s caption and link can be edited', async ({ app }) => {
    await app.pressButtons('View photo', 'Edit photo');
    await app.fillFields({ 'Caption (optional)': 'Tide line' });
    await app.selectOption('Point 0');
    await app.pressButtons('Save');
    await expect(app.getText(/^(Tide line|Room 0 · Point 0)$/)).toHaveCount(2);
  });

  test('a photo can be deleted', async ({ app }) => {
    await app.pressButtons('View photo', 'Delete photo', 'Delete photo');
    await expect(app.getText(/^None at this visit/)).toBeVisible();
  });
});
