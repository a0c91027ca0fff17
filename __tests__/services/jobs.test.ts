import { READ_ONLY_MESSAGE } from '@/constants/labels';
import { listJobHeaders, searchJobHeaders } from '@/services/job-list';
import { createJob, deleteAllData, deleteJob, updateJob } from '@/services/jobs';
import { createPhoto } from '@/services/photos';
import { saveMoistureReading } from '@/services/readings';
import { deleteRoom } from '@/services/rooms';
import { DEFAULT_SETTINGS } from '@/services/settings-store';
import { createVisit } from '@/services/visits';
import { openTestServices } from '@/test/support/fake-adapters';
import { buildJob, JOB_FIELDS, NEW_PHOTO } from '@/test/support/job-builder';

let services;
beforeEach(async () => {
  services = await openTestServices(
    buildJob({ outside: [[80, 60]], points: [{ values: [20, 15] }], photos: [{}] }),
  );
});

test('changing the altitude recomputes the cached GPP', async () => {
  await updateJob(services, 'job', { ...JOB_FIELDS, altitudeFt: 5280 });
  expect((await services.readRecords()).airReadings[0].computedGpp).toBeCloseTo(112.35, 1);
});

test('a job stays active when every point reaches its goal', async () => {
  await saveMoistureReading(services, 'job', 'visit1-point0', { value: 5 });
  expect((await services.readRecords()).job.status).toBe('active');
});

describe('a completed job', () => {
  beforeEach(() => services.jobStore.setJobStatus('job', 'complete'));

  test.each([
    ['an edit', () => updateJob(services, 'job', JOB_FIELDS)],
    ['a new visit', () => createVisit(services, 'job')],
    ['a reading', () => saveMoistureReading(services, 'job', 'visit1-point0', { value: 5 })],
    ['a photo', () => createPhoto(services, NEW_PHOTO)],
    ['deleting a room', () => deleteRoom(services, 'job', 'room0')],
  ])('refuses %s', async (_name, runOperation) => {
    await expect(runOperation()).rejects.toThrow(READ_ONLY_MESSAGE);
  });

  test('loses its completion time when reopened', async () => {
    await services.jobStore.setJobStatus('job', 'active');
    expect((await services.readRecords()).job).toMatchObject({ status: 'active', completedAt: null });
  });

  test('can be deleted', async () => {
    await deleteJob(services, 'job');
    expect(await services.readRecords()).toBeNull();
  });
});

test('completed jobs are listed after active ones, however recent', async () => {
  const newerJobId = await createJob(services, JOB_FIELDS);
  await services.jobStore.setJobStatus(newerJobId, 'complete');
  expect((await listJobHeaders(services)).map((header) => header.id)).toEqual(['job', newerJobId]);
});

test('deleting a job keeps another job’s photo files', async () => {
  await deleteJob(services, await createJob(services, JOB_FIELDS));
  expect(await services.repository.photoFiles.listFiles()).toEqual(['photos/photo0.jpg']);
});

test('Delete all data restores the default settings', async () => {
  await services.settingsStore.updateSettings({ companyName: 'Example Restoration' });
  await deleteAllData(services);
  expect(services.settingsStore.state.getState()).toEqual(DEFAULT_SETTINGS);
});

test.each([
  ['cafe', true],
  ['  LEAK caf ', true],
  ['ref2041', true],
  ['ref 2041', true],
  ["cafe's", true],
  ['', true],
  ['%', false],
  ['2042', false],
])('searching for %p finds the job: %p', (query, isFound) => {
  expect(searchJobHeaders([{ name: 'Café’s roof leak', customerRef: 'REF-2041' }], query)).toHaveLength(
    isFound ? 1 : 0,
  );
});
