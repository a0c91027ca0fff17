/** The made-up jobs behind the preview's `?sample=` switch. */
import type { JobRecords } from '@/types/records';
import { range } from 'es-toolkit';

import { generateJob } from './generate-job';

function createTypicalJob(): JobRecords {
  return generateJob({
    job: {
      id: 'typical',
      name: 'Kitchen supply line',
      customerRef: 'REF 2041',
      siteAddress: '12 Sample Street',
      metersUsed: 'Thermo-hygrometer TH-1, moisture meter MM-2',
      lossDate: '2026-08-10',
      siteNotes: 'Supply line under the sink failed overnight. Toe kicks removed on the first visit.',
    },
    zoneNames: ['Main floor'],
    roomNames: ['Kitchen', 'Hall', 'Dining', 'Pantry'],
    pointCount: 25,
    visitDays: range(5),
    photoCount: 12,
  });
}

const WINTER_OUTSIDE_DRY_BULBS_F = [12, -4, 21, 36, 41, 28];

/** Readings by point index and visit index. A list that ends early takes the point out of the later visits. */
const WINTER_READINGS: Record<number, (number | null)[]> = {
  0: [260, 190, 120, 88, 112, 131],
  2: [27, null, 16, 12, null, 10],
  4: [310, 295],
  6: [95, 71, 58, 49, 44, null],
  10: [null, null, null, null, null, null],
};
const WINTER_ARCHIVED_POINT_INDEX = 4;

function createWinterJob(): JobRecords {
  const records = generateJob({
    job: {
      id: 'winter',
      name: 'Frozen pipe, north wall',
      customerRef: 'REF 2107',
      siteAddress: '480 Example Ridge Road',
      metersUsed: 'Thermo-hygrometer TH-1, moisture meter MM-2',
      lossDate: '2026-12-28',
      altitudeFt: 5280,
      siteNotes:
        'Pipe burst in the laundry wall while the house was unheated. The road was closed on Dec 31.',
    },
    zoneNames: ['Ground floor', 'Basement'],
    roomNames: ['Laundry', 'Mudroom', 'Utility room'],
    pointCount: 11,
    visitDays: [0, 1, 2, 4, 5, 6],
    photoCount: 4,
    outsideDryBulbsF: WINTER_OUTSIDE_DRY_BULBS_F,
  });
  const getVisitIndex = (visitId: string): number =>
    records.visits.findIndex((visit) => visit.id === visitId);
  const getPointIndex = (pointId: string): number =>
    records.points.findIndex((point) => point.id === pointId);
  const [, mudroom, utilityRoom] = records.rooms;

  return {
    ...records,
    points: records.points.map((point, index) =>
      index === WINTER_ARCHIVED_POINT_INDEX
        ? { ...point, archived: true, archivedAt: records.visits[1]?.visitedAt ?? null }
        : point,
    ),
    airReadings: records.airReadings.map((reading) =>
      reading.roomId === mudroom?.id && getVisitIndex(reading.visitId) === 2
        ? { ...reading, dryBulbF: null, inputValue: null, computedGpp: null }
        : reading,
    ),
    moistureReadings: records.moistureReadings.flatMap((reading) => {
      const values = WINTER_READINGS[getPointIndex(reading.pointId)];
      if (!values) return [reading];
      const value = values[getVisitIndex(reading.visitId)];
      return value === undefined ? [] : [{ ...reading, value }];
    }),
    equipmentCounts: records.equipmentCounts.map((count) =>
      count.roomId === utilityRoom?.id && [1, 5].includes(getVisitIndex(count.visitId))
        ? { ...count, dehus: null, airMovers: null, airScrubbers: null }
        : count,
    ),
  };
}

function createLargeJob(): JobRecords {
  return generateJob({
    job: {
      id: 'large',
      name: 'Office sprinkler main',
      customerRef: 'REF 2088',
      siteAddress: '900 Placeholder Plaza',
      metersUsed: 'Thermo-hygrometers TH-1 and TH-3, moisture meter MM-2',
      lossDate: '2026-10-12',
      altitudeFt: 600,
      siteNotes: 'Sprinkler main failed above the fourth floor. Water reached every floor below.',
    },
    zoneNames: range(1, 5).map((floor) => `Floor ${floor}`),
    roomNames: range(1, 5).flatMap((floor) => range(1, 11).map((number) => `Suite ${floor * 100 + number}`)),
    pointCount: 250,
    visitDays: range(30),
    photoCount: 250,
  });
}

export const SAMPLE_JOB_FACTORIES = {
  typical: createTypicalJob,
  winter: createWinterJob,
  large: createLargeJob,
};
