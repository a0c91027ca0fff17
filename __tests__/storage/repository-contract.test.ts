/** One contract for the SQLite repository and the in-memory one. */
import { range } from 'es-toolkit';

import { DEFAULT_SETTINGS } from '@/services/settings-store';
import { storeJob } from '@/test/support/fake-adapters';
import { InMemoryRepository } from '@/test/support/in-memory-repository';
import { buildJob, getAugustTimestamp, sortRecords } from '@/test/support/job-builder';
import { openNodeRepository } from '@/test/support/sqlite-connection';

const RECORDS = buildJob({
  job: { name: `O'Neil"); DROP TABLE jobs; -- 水`, altitudeFt: 1609 / 0.3048 },
  days: [10, 11, 12],
  points: [
    { values: [20, 0, null] },
    { values: [null, null, null], goalValue: 9 },
    { values: [30], archived: true },
  ],
  photos: [{ pointId: 'point0' }],
});
const RENAME_ROOM = { type: 'update', table: 'rooms', id: 'room0', values: { name: 'Hall' } };

describe.each([
  ['SQLite', openNodeRepository],
  ['in-memory', async () => new InMemoryRepository()],
])('the %s repository', (_name, openRepository) => {
  let repository;
  beforeEach(async () => {
    repository = await openRepository();
    await storeJob(repository, RECORDS);
  });

  test('returns a job exactly as it was stored', async () => {
    expect(sortRecords(await repository.readJobRecords('job'))).toEqual(sortRecords(RECORDS));
  });

  test('returns null for an unknown job', async () => {
    expect(await repository.readJobRecords('unknown')).toBeNull();
  });

  test('keeps another job’s rows apart', async () => {
    await repository.applyChanges([
      { type: 'insert', table: 'jobs', rows: [{ ...RECORDS.job, id: 'other' }] },
    ]);
    const { job, ...childRows } = await repository.readJobRecords('other');
    expect(Object.values(childRows).flat()).toEqual([]);
  });

  test('has no settings until they are written', async () => {
    expect(await repository.readSettings()).toBeNull();
  });

  test('keeps the settings written last', async () => {
    await repository.writeSettings(DEFAULT_SETTINGS);
    await repository.writeSettings({ ...DEFAULT_SETTINGS, unitSystem: 'metric' });
    expect(await repository.readSettings()).toEqual({ ...DEFAULT_SETTINGS, unitSystem: 'metric' });
  });

  test('updates only the given fields', async () => {
    await repository.applyChanges([RENAME_ROOM]);
    expect((await repository.readJobRecords('job')).rooms).toEqual([{ ...RECORDS.rooms[0], name: 'Hall' }]);
  });

  test.each([
    ['a dangling reference', { type: 'delete', table: 'zones', ids: ['zone'] }],
    ['a duplicate id', { type: 'insert', table: 'zones', rows: RECORDS.zones }],
  ])('applies none of a batch that causes %s', async (_cause, invalidChange) => {
    await expect(repository.applyChanges([RENAME_ROOM, invalidChange])).rejects.toThrow();
    expect((await repository.readJobRecords('job')).rooms).toEqual(RECORDS.rooms);
  });

  test('applies overlapping batches in call order', async () => {
    await Promise.all(
      range(20).map((index) =>
        repository.applyChanges([{ ...RENAME_ROOM, values: { name: `Name ${index}` } }]),
      ),
    );
    expect((await repository.readJobRecords('job')).rooms[0].name).toBe('Name 19');
  });

  test('inserts more rows than one SQL statement can bind', async () => {
    const rows = range(10_000).map((index) => ({ ...RECORDS.zones[0], id: `zone${index}` }));
    await repository.applyChanges([{ type: 'insert', table: 'zones', rows }]);
    expect((await repository.readJobRecords('job')).zones).toHaveLength(10_001);
  });

  test('reports progress from each unarchived point’s last non-blank reading', async () => {
    expect(await repository.readJobProgress(['job'])).toEqual([
      {
        jobId: 'job',
        visitCount: 3,
        lastVisitedAt: getAugustTimestamp(12),
        points: [
          { goalValue: 12, latestValue: 0 },
          { goalValue: 9, latestValue: null },
        ],
      },
    ]);
  });

  test('deletes all records', async () => {
    await repository.writeSettings(DEFAULT_SETTINGS);
    await repository.deleteAllRecords();
    expect([
      await repository.listJobHeaders(),
      await repository.listPhotoFileUris(),
      await repository.readSettings(),
    ]).toEqual([[], [], null]);
  });
});
