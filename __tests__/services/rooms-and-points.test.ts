import { buildJobLog } from '@/domain/log/job-log';
import { selectRoomRows } from '@/domain/log/reading-rows';
import { archivePoint, createPoint, deletePoint, movePoint, restorePoint } from '@/services/points';
import { createRoom, deleteRoom } from '@/services/rooms';
import { deleteZone } from '@/services/zones';
import { openTestServices } from '@/test/support/fake-adapters';
import { buildJob, POINT_FIELDS, ROOM_FIELDS } from '@/test/support/job-builder';

let services;
beforeEach(async () => {
  services = await openTestServices(
    buildJob({
      points: [{ values: [20, null] }, { values: [30], archived: true }, { values: [25, 18] }],
      photos: [{ roomId: 'room0', pointId: 'point0' }],
    }),
  );
});

async function listPointSlots(pointId) {
  const { moistureReadings } = await services.readRecords();
  return moistureReadings.filter((row) => row.pointId === pointId).map((row) => [row.visitId, row.value]);
}

test('a job’s first room creates its first zone', async () => {
  services = await openTestServices({ ...buildJob({ rooms: [], days: [] }), zones: [] });
  await createRoom(services, 'job', { ...ROOM_FIELDS, zoneId: '' });
  const { zones, rooms } = await services.readRecords();
  expect(zones).toMatchObject([{ id: rooms[0].zoneId, name: 'Zone 1' }]);
});

test('a zone that holds rooms cannot be deleted', async () => {
  await expect(deleteZone(services, 'job', 'zone')).rejects.toThrow(
    'Move or delete this zone’s rooms first.',
  );
});

test('a room added mid-job joins only the latest visit', async () => {
  const roomId = await createRoom(services, 'job', ROOM_FIELDS);
  const rows = Object.values(selectRoomRows(await services.readRecords(), roomId)).flat();
  expect(rows.map((row) => row.visitId)).toEqual(['visit1', 'visit1', 'visit1']);
});

test('deleting a room removes its points and keeps its photos with the job', async () => {
  await deleteRoom(services, 'job', 'room0');
  expect(await services.readRecords()).toMatchObject({
    points: [],
    moistureReadings: [],
    photos: [{ roomId: null, pointId: null }],
  });
});

test('a point added mid-job joins only the latest visit', async () => {
  await createPoint(services, 'job', 'room0', POINT_FIELDS);
  expect(await listPointSlots('id1')).toEqual([['visit1', null]]);
});

test('a point added during an earlier visit joins that visit and the later ones', async () => {
  await createPoint(services, 'job', 'room0', POINT_FIELDS, 'visit0');
  expect(await listPointSlots('id1')).toEqual([
    ['visit0', null],
    ['visit1', null],
  ]);
});

test('moving a point skips archived points', async () => {
  await movePoint(services, 'job', 'point0', 1);
  expect(buildJobLog(await services.readRecords()).points.map((point) => point.id)).toEqual([
    'point2',
    'point1',
    'point0',
  ]);
});

test('archiving a point keeps all of its readings', async () => {
  await archivePoint(services, 'job', 'point2');
  expect(await listPointSlots('point2')).toEqual([
    ['visit0', 25],
    ['visit1', 18],
  ]);
});

test('archiving a point removes its blank from the latest visit', async () => {
  await archivePoint(services, 'job', 'point0');
  expect(await listPointSlots('point0')).toEqual([['visit0', 20]]);
});

test('a restored point rejoins the latest visit', async () => {
  await restorePoint(services, 'job', 'point1', POINT_FIELDS);
  expect(await listPointSlots('point1')).toEqual([
    ['visit0', 30],
    ['visit1', null],
  ]);
});

test('deleting a point keeps its photos with the room', async () => {
  await deletePoint(services, 'job', 'point0');
  expect((await services.readRecords()).photos).toMatchObject([{ roomId: 'room0', pointId: null }]);
});
