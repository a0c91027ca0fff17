/** A visit's rows, grouped in the order of the walk through the building. */
import { compact, isEqual, keyBy } from 'es-toolkit';

import { formatDate } from '@/domain/dates';
import { formatMeterValue } from '@/domain/units/numbers';
import {
  type AirReading,
  type EquipmentCount,
  type JobRecords,
  type MoisturePoint,
  type MoistureReading,
  type Room,
  SITE_AIR_LOCATIONS,
  type Visit,
} from '@/types/records';

import { findLatestReading } from './goals';
import type { JobLog } from './job-log';
import { selectVisitRows } from './reading-rows';

export interface VisitPoint {
  point: MoisturePoint;
  reading: MoistureReading;
}

export interface VisitRoom {
  room: Room;
  affected: AirReading;
  outlet: AirReading;
  points: VisitPoint[];
  equipment: EquipmentCount;
}

export interface VisitLayout {
  visit: Visit;
  siteAir: AirReading[];
  rooms: VisitRoom[];
}

interface SectionProgress {
  /** Null for the site. */
  room: Room | null;
  filledCount: number;
  rowCount: number;
}

export function buildVisitLayout(log: JobLog, visit: Visit): VisitLayout {
  const rooms = log.rooms.flatMap((room): VisitRoom[] => {
    const affected = log.getAirReading(visit.id, 'affected', room.id);
    const outlet = log.getAirReading(visit.id, 'dehuOutlet', room.id);
    const equipment = log.getEquipmentCount(visit.id, room.id);
    if (!affected || !outlet || !equipment) return [];
    const points = log.getRoomPoints(room.id).flatMap((point) => {
      const reading = log.getMoistureReading(visit.id, point.id);
      return reading ? [{ point, reading }] : [];
    });
    return [{ room, affected, outlet, points, equipment }];
  });
  return {
    visit,
    rooms,
    siteAir: compact(SITE_AIR_LOCATIONS.map((location) => log.getAirReading(visit.id, location, null))),
  };
}

/** `previous 19`, or `last 27 on Aug 10` when the previous visit left the point blank. */
export function formatPreviousReading(log: JobLog, visit: Visit, pointId: string): string | null {
  const visitIndex = log.visits.findIndex((candidate) => candidate.id === visit.id);
  const previous = findLatestReading(log, pointId, visitIndex);
  if (!previous) return null;
  const valueText = formatMeterValue(previous.value);
  return previous.visit === log.visits[visitIndex - 1]
    ? `previous ${valueText}`
    : `last ${valueText} on ${formatDate(previous.visit.visitedAt, 'day')}`;
}

/** How many air rows and unarchived points hold a stored reading in `records`: the site first, then each room. */
export function countFilledRows(layout: VisitLayout, records: JobRecords): SectionProgress[] {
  const rows = selectVisitRows(records, layout.visit.id);
  const filledRows = [
    ...rows.airReadings.filter((row) => row.dryBulbF !== null && row.inputValue !== null),
    ...rows.moistureReadings.filter((row) => row.value !== null),
  ];
  const filledRowsById = keyBy(filledRows, (row) => row.id);
  const countSection = (room: Room | null, sectionRows: { id: string }[]): SectionProgress => ({
    room,
    filledCount: sectionRows.filter((row) => row.id in filledRowsById).length,
    rowCount: sectionRows.length,
  });
  return [
    countSection(null, layout.siteAir),
    ...layout.rooms.map(({ room, affected, outlet, points }) =>
      countSection(room, [
        affected,
        outlet,
        ...points.filter(({ point }) => !point.archived).map(({ reading }) => reading),
      ]),
    ),
  ];
}

/** True when two versions of a job differ only in values that are typed during a visit. */
export function hasSameStructure(previous: JobRecords, next: JobRecords): boolean {
  const listVisitTimes = (records: JobRecords): string[] => records.visits.map((visit) => visit.visitedAt);
  return (
    previous.job.status === next.job.status &&
    previous.rooms === next.rooms &&
    previous.points === next.points &&
    previous.photos === next.photos &&
    isEqual(listVisitTimes(previous), listVisitTimes(next))
  );
}
