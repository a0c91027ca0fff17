/** Runs seeded random sequences of operations against SQLite and against the in-memory repository. */
import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { getAirCondition } from '@/domain/log/air';
import { countPointStandings } from '@/domain/log/goals';
import { buildJobLog } from '@/domain/log/job-log';
import { UserFacingError } from '@/services/errors';
import { listJobHeaders, summarizeJobs } from '@/services/job-list';
import { deleteAllData, deleteJob, updateJob } from '@/services/jobs';
import { createPhoto, deletePhoto } from '@/services/photos';
import { archivePoint, createPoint, deletePoint, movePoint, restorePoint } from '@/services/points';
import { saveAirReading, saveMoistureReading } from '@/services/readings';
import { createRoom, deleteRoom } from '@/services/rooms';
import { createVisit, deleteVisit, setVisitTime } from '@/services/visits';
import { createZone, deleteZone } from '@/services/zones';
import { openTestServices } from '@/test/support/fake-adapters';
import { InMemoryRepository } from '@/test/support/in-memory-repository';
import {
  buildJob,
  getAugustTimestamp,
  JOB_FIELDS,
  NEW_PHOTO,
  POINT_FIELDS,
  PREPARED_AT,
  ROOM_FIELDS,
  sortRecords,
} from '@/test/support/job-builder';
import { NodeSqliteConnection, openNodeRepository } from '@/test/support/sqlite-connection';

/** Each entry names the table from which the operation's target row is drawn. */
const OPERATIONS = [
  [
    'zones',
    (services, _zone, number) => updateJob(services, 'job', { ...JOB_FIELDS, altitudeFt: number * 100 }),
  ],
  ['zones', (services) => createZone(services, 'job', { name: 'Zone', notes: null })],
  ['zones', (services, zone) => deleteZone(services, 'job', zone.id)],
  ['zones', (services, zone) => createRoom(services, 'job', { ...ROOM_FIELDS, zoneId: zone.id })],
  ['zones', (services) => createVisit(services, 'job')],
  [
    'zones',
    (services, _zone, number) =>
      services.jobStore.setJobStatus('job', number % 8 === 7 ? 'complete' : 'active'),
  ],
  ['rooms', (services, room) => deleteRoom(services, 'job', room.id)],
  ['rooms', (services, room) => createPoint(services, 'job', room.id, POINT_FIELDS)],
  [
    'equipmentCounts',
    (services, { roomId, visitId }) => createPoint(services, 'job', roomId, POINT_FIELDS, visitId),
  ],
  [
    'equipmentCounts',
    (services, { roomId, visitId }) => createPhoto(services, { ...NEW_PHOTO, roomId, visitId }),
  ],
  [
    'points',
    (services, point) => createPhoto(services, { ...NEW_PHOTO, roomId: point.roomId, pointId: point.id }),
  ],
  ['points', (services, point, number) => movePoint(services, 'job', point.id, number % 2 === 0 ? -1 : 1)],
  ['points', (services, point) => archivePoint(services, 'job', point.id)],
  ['points', (services, point) => restorePoint(services, 'job', point.id, POINT_FIELDS)],
  ['points', (services, point) => deletePoint(services, 'job', point.id)],
  [
    'visits',
    (services, visit, number) =>
      setVisitTime(services, 'job', visit.id, getAugustTimestamp(1 + (number % 30))),
  ],
  ['visits', (services, visit) => deleteVisit(services, 'job', visit.id)],
  [
    'airReadings',
    (services, reading, number) =>
      saveAirReading(services, 'job', reading.id, {
        dryBulbF: number * 3,
        inputKind: 'rh',
        inputValue: number,
      }),
  ],
  [
    'moistureReadings',
    (services, reading, number) => saveMoistureReading(services, 'job', reading.id, { value: number }),
  ],
  ['photos', (services, photo) => deletePhoto(services, photo)],
];

const stepLists = fc.array(fc.tuple(fc.nat(OPERATIONS.length - 1), fc.nat(40)), {
  minLength: 10,
  maxLength: 50,
  size: 'max',
});

async function runSteps(repository, steps) {
  const services = await openTestServices(
    buildJob({ rooms: [{}, {}], points: [{ values: [20, 15] }, { values: [9, null] }] }),
    repository,
  );
  for (const [operationIndex, number] of steps) {
    const [table, runOperation] = OPERATIONS[operationIndex];
    const rows = sortRecords(await services.jobStore.loadJob('job'))[table];
    if (rows.length === 0) continue;
    // A refusal, such as an edit to a completed job, is a valid outcome; any other error is a defect.
    await runOperation(services, rows[number % rows.length], number).catch((error) =>
      expect(error).toBeInstanceOf(UserFacingError),
    );
  }
  return services;
}

function checkAfterRandomSteps(check) {
  return fc.assert(
    fc.asyncProperty(stepLists, async (steps) => {
      const connection = new NodeSqliteConnection();
      const services = await runSteps(await openNodeRepository(connection), steps);
      await check({ steps, connection, services, records: sortRecords(await services.readRecords()) });
    }),
    { numRuns: 40 },
  );
}

beforeAll(() => jest.useFakeTimers({ now: new Date(PREPARED_AT) }));

test('SQLite and the in-memory repository hold the same records', () =>
  checkAfterRandomSteps(async ({ steps, records }) => {
    const inMemoryServices = await runSteps(new InMemoryRepository(), steps);
    expect(sortRecords(await inMemoryServices.readRecords())).toEqual(records);
  }));

test('the cached records equal the stored ones', () =>
  checkAfterRandomSteps(({ services, records }) => {
    expect(sortRecords(services.jobStore.cache.getState().job)).toEqual(records);
  }));

test('no row or photo file is orphaned', () =>
  checkAfterRandomSteps(async ({ connection, services, records }) => {
    expect(await connection.executeSql('PRAGMA foreign_key_check')).toEqual([]);
    expect((await services.repository.photoFiles.listFiles()).sort()).toEqual(
      records.photos.map((photo) => photo.fileUri).sort(),
    );
  }));

test('visits are numbered from 1 in time order', () =>
  checkAfterRandomSteps(({ records }) => {
    const { visits } = buildJobLog(records);
    expect(visits.map((visit) => visit.seq)).toEqual(range(1, visits.length + 1));
    expect(visits.map((visit) => visit.visitedAt)).toEqual(visits.map((visit) => visit.visitedAt).sort());
  }));

test('cached GPP matches the job’s altitude', () =>
  checkAfterRandomSteps(({ records: { job, airReadings } }) => {
    expect(airReadings.map((reading) => reading.computedGpp)).toEqual(
      airReadings.map((reading) => getAirCondition(reading, job.altitudeFt)?.gpp ?? null),
    );
  }));

test('the Jobs list counts the same standings as the job itself', () =>
  checkAfterRandomSteps(async ({ services, records }) => {
    const log = buildJobLog(records);
    const [summary] = await summarizeJobs(services, await listJobHeaders(services), new Map());
    expect(summary.standings).toEqual(countPointStandings(log, log.points));
  }));

test.each([
  ['deleting the job', (services) => deleteJob(services, 'job')],
  ['Delete all data', deleteAllData],
])('%s leaves no record, photo or export', (_name, runDelete) =>
  checkAfterRandomSteps(async ({ connection, services }) => {
    await runDelete(services);
    expect(Object.values(connection.dumpTables()).flat()).toEqual([]);
    expect(await services.repository.photoFiles.listFiles()).toEqual([]);
    expect(services.fileSharer.deleteExportedFiles).toHaveBeenCalled();
  }),
);
