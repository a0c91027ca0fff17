import { range } from 'es-toolkit';

import { buildJob } from '@/test/support/job-builder';

import { JOB_CARD_NAME } from './support/app-driver';
import { expect, test } from './support/fixtures';

const JOB = buildJob({
  job: { customerRef: 'REF 2041' },
  rooms: [{ affected: [[80, 60]] }],
  points: [{ values: [20, 15] }, { values: [30, 25] }],
});

test('a job needs a name', async ({ app }) => {
  await app.openApp();
  await app.createJob(' ');
  await expect(app.getText('Enter a job name')).toBeVisible();
});

test('an editor asks before discarding changes', async ({ app }) => {
  await app.openImportedJob(JOB);
  await app.pressButtons('Edit job');
  await app.fillFields({ 'Job name': 'Renamed' });
  await app.pressButtons('Back', 'Keep editing');
  await expect(app.getField('Job name')).toHaveValue('Renamed');
  await app.pressButtons('Back', 'Discard');
  await expect(app.getControl('heading', 'Supply line')).toBeVisible();
});

test('a swipe reveals Delete, which removes the job after a confirmation', async ({ app, page }) => {
  await app.openImportedJob(JOB);
  await app.pressButtons('Back');
  await app.getButton('Supply line').hover({ position: { x: 300, y: 60 } });
  await page.mouse.down();
  await page.mouse.move(80, 180, { steps: 10 });
  await page.mouse.up();
  await app.pressButtons('Delete, Supply line', 'Delete job');
  await expect(app.getText('No jobs yet')).toBeVisible();
});

test.describe('with 30 jobs', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp();
    for (const index of range(10, 40)) {
      await app.importJob({
        job: {
          ...JOB.job,
          id: `job${index}`,
          name: `Job ${index}`,
          customerRef: `REF 20${index}`,
          updatedAt: `2026-08-10T10:${index}:00Z`,
        },
      });
    }
    await app.selectTab('Jobs');
  });

  test('search finds a job by reference', async ({ app, page }) => {
    await app.pressButtons('Search jobs');
    await app.fillFields({ 'Search by name or reference': 'ref2011' });
    await expect(page.getByRole('button', { name: JOB_CARD_NAME })).toHaveText([/^Job 11/]);
  });

  test('scrolling reaches the oldest job', async ({ app, page }) => {
    await app.getButton('Job 39').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(app.getButton('Job 10')).toBeInViewport({ timeout: 300 });
    }).toPass();
  });
});

test('"Add another" keeps the material, meter mode and goal', async ({ app }) => {
  await app.openImportedJob(JOB);
  await app.pressButtons('Room 0', 'Add point');
  await app.fillFields({ Label: 'Sill', Material: 'Cork', 'Goal (at or below)': '9,5' });
  await app.selectOption('%MC');
  await app.pressButtons('Add another');
  await expect(app.getField('Label')).toHaveValue('');
  await app.fillFields({ Label: 'Stud' });
  await app.pressButtons('Save');
  await expect(app.getText('Cork · %MC · Goal 9.5')).toHaveCount(2);
});

test('points are reordered with buttons', async ({ app }) => {
  await app.openImportedJob(JOB);
  await app.pressButtons('Room 0', 'Reorder', 'Move down, Point 0');
  await expect(app.getText(/^Point \d$/)).toHaveText(['Point 1', 'Point 0']);
});

test('a point with readings can be archived in place of being deleted', async ({ app }) => {
  await app.openImportedJob(JOB);
  await app.pressButtons('Room 0', 'Edit point, Point 0', 'Delete point');
  await expect(app.getText('Deleting removes its 2 readings for good.')).toBeVisible();
  await app.pressButtons('Archive');
  await expect(app.getText(/^Archived /)).toBeVisible();
});

test('deleting a room says how many readings go with it', async ({ app }) => {
  await app.openImportedJob(JOB);
  await app.pressButtons('Room 0', 'Delete room');
  await expect(app.getText(/^2 points and 5 readings will be deleted/)).toBeVisible();
  await app.pressButtons('Delete room');
  await expect(app.getText('0 of 0')).toBeVisible();
});

test('a zone can be deleted once its room has moved', async ({ app }) => {
  await app.openImportedJob(JOB);
  await app.pressButtons('Add zone');
  await app.fillFields({ 'Zone name': 'Basement' });
  await app.pressButtons('Save zone', 'Room 0');
  await app.selectOption('Basement');
  await app.pressButtons('Save room', 'Edit zone, Main floor', 'Delete zone', 'Delete zone');
  await expect(app.getText(/^(Main floor|Basement)$/)).toHaveText(['Basement']);
});

test('Delete all data empties the app', async ({ app }) => {
  await app.openApp('?sample=winter');
  await app.selectTab('Settings');
  await app.pressButtons('Delete all data', 'Delete everything');
  await app.selectTab('Jobs');
  await expect(app.getText('No jobs yet')).toBeVisible();
});
