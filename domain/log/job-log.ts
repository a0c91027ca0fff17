/** A job's records, sorted and indexed for reading. */
import { groupBy, keyBy, once, sortBy } from 'es-toolkit';

import { getEpochMs } from '@/domain/dates';
import type {
  AirLocation,
  AirReading,
  EquipmentCount,
  Job,
  JobRecords,
  MoisturePoint,
  MoistureReading,
  Photo,
  Room,
  Visit,
  Zone,
} from '@/types/records';

export interface JobLog {
  job: Job;
  zones: Zone[];
  /** By zone, then by the room's own order. */
  rooms: Room[];
  /** By room, then by the point's own order. Includes archived points. */
  points: MoisturePoint[];
  /** Oldest first. */
  visits: Visit[];
  /** Oldest first. */
  photos: Photo[];
  getRoomPoints(roomId: string): MoisturePoint[];
  /** `roomId` is null for outside and unaffected air. */
  getAirReading(visitId: string, location: AirLocation, roomId: string | null): AirReading | undefined;
  /** Undefined when the point did not belong to the visit. */
  getMoistureReading(visitId: string, pointId: string): MoistureReading | undefined;
  /** Undefined when the room did not belong to the visit. */
  getEquipmentCount(visitId: string, roomId: string): EquipmentCount | undefined;
}

const logsByRecords = new WeakMap<JobRecords, JobLog>();

/** `buildJobLog`, once per version of the records, so that a job's screens share one index. */
export function getJobLog(records: JobRecords): JobLog {
  const log = logsByRecords.get(records) ?? buildJobLog(records);
  logsByRecords.set(records, log);
  return log;
}

export function buildJobLog(records: JobRecords): JobLog {
  const zones = sortBy(records.zones, ['sortOrder']);
  const roomsByZoneId = groupBy(sortBy(records.rooms, ['sortOrder']), (room) => room.zoneId);
  const rooms = zones.flatMap((zone) => roomsByZoneId[zone.id] ?? []);
  const pointsByRoomId = groupBy(sortBy(records.points, ['sortOrder']), (point) => point.roomId);
  const getRoomPoints = (roomId: string): MoisturePoint[] => pointsByRoomId[roomId] ?? [];
  const findAirReading = createVisitIndex(records.airReadings, (reading) =>
    getAirKey(reading.location, reading.roomId),
  );

  return {
    job: records.job,
    zones,
    rooms,
    points: rooms.flatMap((room) => getRoomPoints(room.id)),
    visits: sortBy(records.visits, ['seq']),
    photos: sortBy(records.photos, [(photo) => getEpochMs(photo.takenAt), 'id']),
    getRoomPoints,
    getAirReading: (visitId, location, roomId) => findAirReading(visitId, getAirKey(location, roomId)),
    getMoistureReading: createVisitIndex(records.moistureReadings, (reading) => reading.pointId),
    getEquipmentCount: createVisitIndex(records.equipmentCounts, (count) => count.roomId),
  };
}

function getAirKey(location: AirLocation, roomId: string | null): string {
  return `${location}:${roomId}`;
}

/** Each visit is indexed on first lookup, because most screens read only one or two visits. */
function createVisitIndex<Row extends { visitId: string }>(
  rows: Row[],
  getKey: (row: Row) => string,
): (visitId: string, key: string) => Row | undefined {
  const getRowsByVisitId = once(() => groupBy(rows, (row) => row.visitId));
  const indexes = new Map<string, Record<string, Row>>();
  return (visitId, key) => {
    let index = indexes.get(visitId);
    if (!index) {
      index = keyBy(getRowsByVisitId()[visitId] ?? [], getKey);
      indexes.set(visitId, index);
    }
    return index[key];
  };
}
