/** Fails each SQL write of each operation in turn, on real SQLite. */
import { describeError, SQLITE_FULL_TEXT, STORAGE_FULL_MESSAGE } from '@/services/errors';
import { createJob, deleteAllData, deleteJob, updateJob } from '@/services/jobs';
import { saveCaptureDestination } from '@/services/photo-capture';
import { createPhoto, deletePhoto, updatePhoto } from '@/services/photos';
import {
  archivePoint,
  createPoint,
  deletePoint,
  movePoint,
  restorePoint,
  updatePoint,
} from '@/services/points';
import {
  saveAirReading,
  saveEquipmentCount,
  saveMoistureReading,
  saveVisitDetails,
} from '@/services/readings';
import { createRoom, deleteRoom, updateRoom } from '@/services/rooms';
import { createVisit, deleteVisit, setVisitTime } from '@/services/visits';
import { createZone, deleteZone, updateZone } from '@/services/zones';
import { openTestServices } from '@/test/support/fake-adapters';
import {
  buildJob,
  getAugustTimestamp,
  JOB_FIELDS,
  NEW_PHOTO,
  POINT_FIELDS,
  ROOM_FIELDS,
} from '@/test/support/job-builder';
import { NodeSqliteConnection, openNodeRepository } from '@/test/support/sqlite-connection';

const RECORDS = buildJob({
  outside: [
    [80, 60],
    [82, 55],
  ],
  points: [{ values: [20, null] }, { values: [20, 15] }, { values: [30], archived: true }],
  photos: [{ visitId: 'visit0', roomId: 'room0', pointId: 'point0' }],
});
RECORDS.zones.push({ ...RECORDS.zones[0], id: 'emptyZone' });

const OPERATIONS = {
  updateSettings: (services) => services.settingsStore.updateSettings({ unitSystem: 'metric' }),
  createJob: (services) => createJob(services, JOB_FIELDS),
  updateJob: (services) => updateJob(services, 'job', { ...JOB_FIELDS, altitudeFt: 5280 }),
  setJobStatus: (services) => services.jobStore.setJobStatus('job', 'complete'),
  deleteJob: (services) => deleteJob(services, 'job'),
  deleteAllData,
  createZone: (services) => createZone(services, 'job', { name: 'Attic', notes: null }),
  updateZone: (services) => updateZone(services, 'job', 'zone', { name: 'Attic', notes: null }),
  deleteZone: (services) => deleteZone(services, 'job', 'emptyZone'),
  createRoom: (services) => createRoom(services, 'job', ROOM_FIELDS),
  updateRoom: (services) => updateRoom(services, 'job', 'room0', ROOM_FIELDS),
  deleteRoom: (services) => deleteRoom(services, 'job', 'room0'),
  createPoint: (services) => createPoint(services, 'job', 'room0', POINT_FIELDS),
  updatePoint: (services) => updatePoint(services, 'job', 'point0', POINT_FIELDS),
  movePoint: (services) => movePoint(services, 'job', 'point0', 1),
  archivePoint: (services) => archivePoint(services, 'job', 'point0'),
  restorePoint: (services) => restorePoint(services, 'job', 'point2', POINT_FIELDS),
  deletePoint: (services) => deletePoint(services, 'job', 'point0'),
  createVisit: (services) => createVisit(services, 'job'),
  setVisitTime: (services) => setVisitTime(services, 'job', 'visit0', getAugustTimestamp(20)),
  deleteVisit: (services) => deleteVisit(services, 'job', 'visit0'),
  saveAirReading: (services) =>
    saveAirReading(services, 'job', 'visit0-site-outside', { dryBulbF: 70, inputKind: 'rh', inputValue: 50 }),
  saveMoistureReading: (services) => saveMoistureReading(services, 'job', 'visit0-point0', { value: 5 }),
  saveEquipmentCount: (services) =>
    saveEquipmentCount(services, 'job', 'visit0-room0', { dehus: 1, airMovers: 2, airScrubbers: 0 }),
  saveVisitDetails: (services) =>
    saveVisitDetails(services, 'job', 'visit0', { technician: 'Crew 1', notes: null }),
  saveCaptureDestination: (services) =>
    saveCaptureDestination(services, { jobId: 'job', visitId: null, roomId: null }),
  createPhoto: (services) => createPhoto(services, NEW_PHOTO),
  updatePhoto: (services) =>
    updatePhoto(services, RECORDS.photos[0], { caption: 'Wall', roomId: null, pointId: null }),
  deletePhoto: (services) => deletePhoto(services, RECORDS.photos[0]),
};

class FaultyConnection extends NodeSqliteConnection {
  writeCount = 0;
  failingWriteNumber = 0;

  async executeSql(sql, params) {
    if (/^(begin|insert|update|delete|commit)/i.test(sql) && ++this.writeCount === this.failingWriteNumber)
      throw new Error(SQLITE_FULL_TEXT);
    return super.executeSql(sql, params);
  }
}

async function openScenario() {
  const connection = new FaultyConnection();
  const services = await openTestServices(RECORDS, await openNodeRepository(connection));
  await services.jobStore.loadJob('job');
  connection.writeCount = 0;
  const readState = async () => ({
    tables: connection.dumpTables(),
    files: await services.repository.photoFiles.listFiles(),
    cache: services.jobStore.cache.getState(),
    settings: services.settingsStore.state.getState(),
  });
  return { connection, services, readState };
}

test.each(Object.entries(OPERATIONS))(
  '%s changes nothing when any of its writes fails, and works on retry',
  async (_name, runOperation) => {
    const dryRun = await openScenario();
    await runOperation(dryRun.services);
    expect(dryRun.connection.writeCount).toBeGreaterThan(2);

    for (let writeNumber = 1; writeNumber <= dryRun.connection.writeCount; writeNumber++) {
      const { connection, services, readState } = await openScenario();
      const initialState = await readState();
      connection.failingWriteNumber = writeNumber;

      expect(await runOperation(services).catch(describeError)).toBe(STORAGE_FULL_MESSAGE);
      expect(await readState()).toEqual(initialState);

      await runOperation(services);
      expect((await readState()).tables).not.toEqual(initialState.tables);
    }
  },
);

describe('when SQLite itself runs out of space', () => {
  const saveLongNotes = (services) =>
    saveVisitDetails(services, 'job', 'visit0', { technician: null, notes: '水'.repeat(4000) });
  let scenario;
  beforeEach(async () => {
    scenario = await openScenario();
    await scenario.connection.executeSql('PRAGMA max_page_count = 1');
  });

  test('the user is told that storage is full', async () => {
    expect(await saveLongNotes(scenario.services).catch(describeError)).toBe(STORAGE_FULL_MESSAGE);
  });

  test('the records are as they were', async () => {
    const initialState = await scenario.readState();
    await expect(saveLongNotes(scenario.services)).rejects.toThrow();
    expect(await scenario.readState()).toEqual(initialState);
  });

  test('a retry works once there is space', async () => {
    await expect(saveLongNotes(scenario.services)).rejects.toThrow();
    await scenario.connection.executeSql('PRAGMA max_page_count = 100000');
    await saveLongNotes(scenario.services);
    expect(scenario.connection.dumpTables().visits[0].notes).toHaveLength(4000);
  });
});
