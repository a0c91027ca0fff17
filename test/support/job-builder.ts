/** Builds small jobs from lists of values per visit. Ids are `job`, `zone`, `room0`, `point0`, `visit0` and `photo0`. */
import { mapValues, range, sortBy } from 'es-toolkit';

import { buildJobLog } from '@/domain/log/job-log';
import { buildReport } from '@/domain/report/report';
import { DEFAULT_SETTINGS } from '@/services/settings-store';
import type { JobRecords } from '@/types/records';

export const PREPARED_AT = '2026-08-20T11:20:00.000-05:00';

export const JOB_FIELDS = {
  name: 'Supply line',
  customerRef: null,
  siteAddress: null,
  metersUsed: null,
  siteNotes: null,
  lossDate: '2026-08-10',
  altitudeFt: 0,
};
export const ROOM_FIELDS = { name: 'Den', zoneId: 'zone', lengthFt: null, widthFt: null };
export const POINT_FIELDS = {
  label: 'Ceiling',
  material: 'Drywall',
  meterMode: 'pin',
  goalValue: 12,
} as const;
export const NEW_PHOTO = {
  jobId: 'job',
  visitId: null,
  roomId: null,
  pointId: null,
  caption: null,
  sourceUri: 'file:///cache/picked.heic',
  takenAt: PREPARED_AT,
};

/** 10:05 on a day of August 2026, Central Daylight Time. */
export function getAugustTimestamp(day: number) {
  return `2026-08-${String(day).padStart(2, '0')}T10:05:00.000-05:00`;
}

/**
 * Air is `[dryBulbF, rh]` per visit. In a point's `values`, null is a blank and undefined means that the
 * point did not belong to the visit.
 */
export function buildJob({
  job = {},
  days = [10, 11],
  visits = [],
  outside = [],
  rooms = [{}],
  points = [],
  photos = [],
} = {}): JobRecords {
  const visitIds = range(days.length).map((index) => `visit${index}`);
  const createAirRows = (roomId, location, pairs = []) =>
    visitIds.map((visitId, index) => {
      const [dryBulbF = null, inputValue = null, inputKind = 'rh'] = pairs[index] ?? [];
      return {
        id: `${visitId}-${roomId ?? 'site'}-${location}`,
        visitId,
        roomId,
        location,
        dryBulbF,
        inputKind,
        inputValue,
        computedGpp: null,
      };
    });

  return {
    job: {
      id: 'job',
      ...JOB_FIELDS,
      status: 'active',
      completedAt: null,
      createdAt: PREPARED_AT,
      updatedAt: PREPARED_AT,
      ...job,
    },
    zones: [{ id: 'zone', jobId: 'job', name: 'Main floor', notes: null, sortOrder: 0 }],
    rooms: rooms.map((room, index) => ({
      id: `room${index}`,
      jobId: 'job',
      ...ROOM_FIELDS,
      name: room.name ?? `Room ${index}`,
      sortOrder: index,
    })),
    points: points.map(({ values, ...point }, index) => ({
      id: `point${index}`,
      roomId: 'room0',
      ...POINT_FIELDS,
      label: `Point ${index}`,
      goalDirection: 'atOrBelow',
      archived: false,
      archivedAt: null,
      sortOrder: index,
      ...point,
    })),
    visits: days.map((day, index) => ({
      id: visitIds[index],
      jobId: 'job',
      visitedAt: getAugustTimestamp(day),
      technician: null,
      notes: null,
      seq: index + 1,
      ...visits[index],
    })),
    airReadings: [
      ...createAirRows(null, 'outside', outside),
      ...createAirRows(null, 'unaffected'),
      ...rooms.flatMap((room, index) => [
        ...createAirRows(`room${index}`, 'affected', room.affected),
        ...createAirRows(`room${index}`, 'dehuOutlet', room.outlet),
      ]),
    ],
    moistureReadings: points.flatMap(({ values }, pointIndex) =>
      visitIds.flatMap((visitId, index) =>
        values[index] === undefined
          ? []
          : [
              {
                id: `${visitId}-point${pointIndex}`,
                visitId,
                pointId: `point${pointIndex}`,
                value: values[index],
              },
            ],
      ),
    ),
    equipmentCounts: rooms.flatMap((room, roomIndex) =>
      visitIds.map((visitId, index) => ({
        id: `${visitId}-room${roomIndex}`,
        visitId,
        roomId: `room${roomIndex}`,
        dehus: null,
        airMovers: room.airMovers?.[index] ?? null,
        airScrubbers: null,
      })),
    ),
    photos: photos.map((photo, index) => ({
      id: `photo${index}`,
      jobId: 'job',
      visitId: null,
      roomId: null,
      pointId: null,
      fileUri: `photos/photo${index}.jpg`,
      caption: null,
      takenAt: PREPARED_AT,
      widthPx: 2048,
      heightPx: 1536,
      ...photo,
    })),
  };
}

export function buildLog(options?: Parameters<typeof buildJob>[0]) {
  return buildJobLog(buildJob(options));
}

export function buildTestReport(
  records: JobRecords,
  { visitIds = records.visits.map((visit) => visit.id), includesPhotos = true, settings = {} } = {},
) {
  return buildReport(
    buildJobLog(records),
    { visitIds, includesPhotos },
    { ...DEFAULT_SETTINGS, ...settings },
    PREPARED_AT,
  );
}

/** Repositories return rows in no particular order; this makes two sets of records comparable. */
export function sortRecords({ job, ...tables }: JobRecords) {
  return { job, ...mapValues(tables, (rows) => sortBy(rows, ['id'])) };
}
