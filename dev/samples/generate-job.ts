/** Deterministic generator of made-up jobs whose readings decay like a drying building's. */

import { createTimestamp } from '@/domain/dates';
import { computeGpp } from '@/domain/log/air';
import type {
  AirLocation,
  AirReading,
  Job,
  JobRecords,
  MoisturePoint,
  Photo,
  Room,
  Visit,
  Zone,
} from '@/types/records';
import { range, round } from 'es-toolkit';

import { getNoise } from './noise';

interface JobTemplate {
  job: Pick<Job, 'id' | 'name' | 'lossDate'> & Partial<Job>;
  zoneNames: string[];
  roomNames: string[];
  pointCount: number;
  /** Each visit's day, counted from the loss date. */
  visitDays: number[];
  photoCount: number;
  /** One per visit; summer temperatures by default. */
  outsideDryBulbsF?: number[];
}

const POINT_TEMPLATES = [
  { label: 'North wall', material: 'Drywall', meterMode: 'pinless', goalValue: 90 },
  { label: 'Floor, center', material: 'Subfloor', meterMode: 'percentMC', goalValue: 12 },
  { label: 'Sill plate', material: 'Framing', meterMode: 'percentMC', goalValue: 12 },
  { label: 'East baseboard', material: 'Trim', meterMode: 'pin', goalValue: 10 },
  { label: 'South wall', material: 'Drywall', meterMode: 'pinless', goalValue: 90 },
  { label: 'Doorway', material: 'Hardwood', meterMode: 'percentMC', goalValue: 9 },
  { label: 'Slab edge', material: 'Concrete', meterMode: 'relative', goalValue: 40 },
] as const;

const VISIT_NOTES = [
  'Extracted standing water and set equipment.',
  null,
  'Moved two air movers to the north wall.',
  null,
];
const PHOTO_CAPTIONS = ['Water line on the wall', 'Meter at the point', null];

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`items is empty; cannot read index ${index}`);
  return item;
}

function generateVisit(job: Job, day: number, index: number): Visit {
  const date = new Date(`${job.lossDate}T09:00:00`);
  date.setDate(date.getDate() + day);
  date.setMinutes(index === 0 ? 324 : Math.round(getNoise(index) * 130));
  return {
    id: `${job.id}-visit${index}`,
    jobId: job.id,
    visitedAt: createTimestamp(date),
    technician: `Crew ${(index % 2) + 1}`,
    notes: getCyclicItem(VISIT_NOTES, index),
    seq: index + 1,
  };
}

/** `progress` runs from 0 at the first visit to 1 at the last. */
function generateAirReadings(
  job: Job,
  rooms: Room[],
  visit: Visit,
  progress: number,
  outsideDryBulbF: number = 83 + 5 * getNoise(visit.seq),
): AirReading[] {
  function createReading(
    location: AirLocation,
    roomId: string | null,
    dryBulbF: number,
    rh: number,
  ): AirReading {
    const values = { dryBulbF: round(dryBulbF), inputKind: 'rh', inputValue: round(rh) } as const;
    const computedGpp = computeGpp(values, job.altitudeFt);
    return {
      id: `${visit.id}-${location}-${roomId}`,
      visitId: visit.id,
      roomId,
      location,
      ...values,
      computedGpp,
    };
  }
  const wetness = Math.exp(-2.6 * progress);
  return [
    createReading('outside', null, outsideDryBulbF, 70 - 8 * getNoise(visit.seq * 3)),
    createReading('unaffected', null, 74 + wetness, 46 + 9 * wetness),
    ...rooms.flatMap((room, index) => [
      createReading(
        'affected',
        room.id,
        87 - 9 * wetness + 2 * getNoise(index),
        20 + 50 * wetness + 5 * getNoise(index * 7),
      ),
      createReading(
        'dehuOutlet',
        room.id,
        102 - 4 * wetness,
        9 + 14 * wetness + 2 * getNoise(index + visit.seq),
      ),
    ]),
  ];
}

function generatePhoto(jobId: string, point: MoisturePoint, visit: Visit, index: number): Photo {
  const isSitePhoto = index % 12 === 11;
  const isPortrait = index % 4 === 1;
  return {
    id: `${jobId}-photo${index}`,
    jobId,
    visitId: visit.id,
    roomId: isSitePhoto ? null : point.roomId,
    pointId: index % 2 === 0 ? point.id : null,
    fileUri: `photos/${jobId}-photo${index}.jpg`,
    caption: isSitePhoto ? 'Source of the loss' : getCyclicItem(PHOTO_CAPTIONS, index),
    takenAt: visit.visitedAt,
    widthPx: isPortrait ? 1536 : 2048,
    heightPx: isPortrait ? 2048 : 1536,
  };
}

export function generateJob(template: JobTemplate): JobRecords {
  const createdAt = createTimestamp(new Date(`${template.job.lossDate}T14:00:00`));
  const job: Job = {
    customerRef: null,
    siteAddress: null,
    metersUsed: null,
    siteNotes: null,
    altitudeFt: 0,
    status: 'active',
    completedAt: null,
    createdAt,
    updatedAt: createdAt,
    ...template.job,
  };
  const zones = template.zoneNames.map((name, index): Zone => ({
    id: `${job.id}-zone${index}`,
    jobId: job.id,
    name,
    notes: null,
    sortOrder: index,
  }));
  const rooms = template.roomNames.map((name, index): Room => ({
    id: `${job.id}-room${index}`,
    jobId: job.id,
    zoneId: getCyclicItem(zones, Math.floor((index * zones.length) / template.roomNames.length)).id,
    name,
    lengthFt: 14 - (index % 4) * 2,
    widthFt: 12 - (index % 3) * 3,
    sortOrder: index,
  }));
  const points = range(template.pointCount).map((index): MoisturePoint => ({
    id: `${job.id}-point${index}`,
    roomId: getCyclicItem(rooms, Math.floor((index * rooms.length) / template.pointCount)).id,
    ...getCyclicItem(POINT_TEMPLATES, index),
    goalDirection: 'atOrBelow',
    archived: false,
    archivedAt: null,
    sortOrder: index,
  }));
  const visits = template.visitDays.map((day, index) => generateVisit(job, day, index));
  const getProgress = (visit: Visit): number => (visit.seq - 1) / Math.max(visits.length - 1, 1);

  return {
    job,
    zones,
    rooms,
    points,
    visits,
    airReadings: visits.flatMap((visit) =>
      generateAirReadings(job, rooms, visit, getProgress(visit), template.outsideDryBulbsF?.[visit.seq - 1]),
    ),
    moistureReadings: visits.flatMap((visit) =>
      points.map((point, index) => {
        const wetness = Math.exp(-(1.7 + 2.2 * getNoise(index * 5)) * getProgress(visit));
        const value = round(point.goalValue * (0.8 + (1.6 + 0.6 * getNoise(index)) * wetness));
        return { id: `${visit.id}-reading${index}`, visitId: visit.id, pointId: point.id, value };
      }),
    ),
    equipmentCounts: visits.flatMap((visit) =>
      rooms.map((room, index) => ({
        id: `${visit.id}-count${index}`,
        visitId: visit.id,
        roomId: room.id,
        dehus: 1,
        airMovers: round(4 - (index % 2) - 2 * getProgress(visit)),
        airScrubbers: index === 0 && getProgress(visit) < 0.5 ? 1 : 0,
      })),
    ),
    photos: range(template.photoCount).map((index) =>
      generatePhoto(
        job.id,
        getCyclicItem(points, Math.floor((index * points.length) / template.photoCount)),
        getCyclicItem(visits, index),
        index,
      ),
    ),
  };
}
