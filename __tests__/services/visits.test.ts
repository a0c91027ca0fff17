import { buildJobLog } from '@/domain/log/job-log';
import { countRecordedReadings, selectVisitRows } from '@/domain/log/reading-rows';
import { createVisit, deleteVisit, setVisitTime } from '@/services/visits';
import { openTestServices } from '@/test/support/fake-adapters';
import { buildJob, getAugustTimestamp } from '@/test/support/job-builder';

const RECORDS = buildJob({
  visits: [{}, { technician: 'Crew 1', notes: 'Moved fans' }],
  outside: [
    [80, 60],
    [80, 65, 'dewPoint'],
  ],
  rooms: [
    {
      affected: [
        [80, 60],
        [85, 40],
      ],
      airMovers: [4, 3],
    },
    {},
  ],
  points: [{ values: [20, 15] }, { values: [30, 30], archived: true }, { values: [], roomId: 'room1' }],
  photos: [{ visitId: 'visit0', roomId: 'room0' }],
});

let services;
beforeEach(async () => {
  services = await openTestServices(RECORDS);
});

describe('a new visit', () => {
  let visit;
  let rows;
  beforeEach(async () => {
    const visitId = await createVisit(services, 'job');
    const records = await services.readRecords();
    visit = records.visits.find((candidate) => candidate.id === visitId);
    rows = selectVisitRows(records, visitId);
  });

  test('is dated now', () => {
    expect(Math.abs(Date.now() - Date.parse(visit.visitedAt))).toBeLessThan(60_000);
  });

  test('has air and equipment rows for the site and every room', () => {
    expect(rows.airReadings.map((row) => `${row.roomId} ${row.location}`)).toEqual([
      'null outside',
      'null unaffected',
      'room0 affected',
      'room0 dehuOutlet',
      'room1 affected',
      'room1 dehuOutlet',
    ]);
    expect(rows.equipmentCounts.map((row) => row.roomId)).toEqual(['room0', 'room1']);
  });

  test('leaves out archived points and includes points added since', () => {
    expect(rows.moistureReadings.map((row) => row.pointId)).toEqual(['point0', 'point2']);
  });

  test('carries no value over', () => {
    expect(countRecordedReadings(rows)).toBe(0);
    expect(visit).toMatchObject({ technician: null, notes: null });
  });

  test('keeps each air row’s kind of second input', () => {
    expect(rows.airReadings.slice(0, 2).map((row) => row.inputKind)).toEqual(['dewPoint', 'rh']);
  });
});

test('changing a visit’s time renumbers the visits', async () => {
  await setVisitTime(services, 'job', 'visit1', getAugustTimestamp(9));
  expect(buildJobLog(await services.readRecords()).visits).toMatchObject([
    { id: 'visit1', seq: 1 },
    { id: 'visit0', seq: 2 },
  ]);
});

test('deleting a visit keeps its photos with the job', async () => {
  await deleteVisit(services, 'job', 'visit0');
  expect((await services.readRecords()).photos).toMatchObject([{ visitId: null, roomId: 'room0' }]);
});
