/** The omissions that a reader of the report would notice. None of them blocks an export. */
import { compact } from 'es-toolkit';

import { formatDate } from '@/domain/dates';
import { findLatestCount } from '@/domain/log/equipment';
import type { JobLog } from '@/domain/log/job-log';
import { formatDateRuns, listMissedDays } from '@/domain/log/missed-days';
import { buildVisitLayout, type VisitRoom } from '@/domain/log/visit-layout';
import { formatCount } from '@/domain/units/numbers';
import { type AirReading, EQUIPMENT_TYPES, type Visit } from '@/types/records';

import type { Report } from './report';

export interface Gap {
  key: string;
  title: string;
  detail: string;
  /** The visit tab where it is mended; null for a missed day, which is mended by adding a visit. */
  location: { visitId: string; roomId: string | null } | null;
}

export function listGaps({ log, periodLog }: Report): Gap[] {
  const missedDayGaps = formatDateRuns(listMissedDays(periodLog.visits)).map((days) => ({
    key: days,
    title: `No visit: ${days}`,
    detail: 'If a visit was made, add it and set its date',
    location: null,
  }));
  return [
    ...missedDayGaps,
    ...listUncountedEquipment(periodLog),
    ...log.visits.flatMap((visit) => listVisitBlanks(log, visit)),
  ];
}

/** Rooms whose last count had equipment running and whose later counts are blank: those days are not claimed. */
function listUncountedEquipment(periodLog: JobLog): Gap[] {
  const lastVisit = periodLog.visits.at(-1);
  if (!lastVisit) return [];
  return periodLog.rooms
    .filter((room) =>
      EQUIPMENT_TYPES.some(
        (type) =>
          periodLog.getEquipmentCount(lastVisit.id, room.id)?.[type] === null &&
          (findLatestCount(periodLog, room.id, type) ?? 0) > 0,
      ),
    )
    .map((room) => ({
      key: room.id,
      title: `${room.name}: latest equipment count is blank`,
      detail: 'Days after the last count add no unit-days',
      location: { visitId: lastVisit.id, roomId: room.id },
    }));
}

function listVisitBlanks(log: JobLog, visit: Visit): Gap[] {
  const layout = buildVisitLayout(log, visit);
  const sections = [
    { name: 'Site', roomId: null, blanks: compact([describeBlankAir(layout.siteAir)]) },
    ...layout.rooms.map((visitRoom) => ({
      name: visitRoom.room.name,
      roomId: visitRoom.room.id,
      blanks: describeRoomBlanks(visitRoom),
    })),
  ];
  return sections
    .filter((section) => section.blanks.length > 0)
    .map(({ name, roomId, blanks }) => ({
      key: `${visit.id}:${roomId}`,
      title: `${name}, visit ${visit.seq} (${formatDate(visit.visitedAt, 'day')})`,
      detail: `Blank: ${blanks.join(', ')}`,
      location: { visitId: visit.id, roomId },
    }));
}

function describeRoomBlanks({ affected, outlet, points, equipment }: VisitRoom): string[] {
  const pointCount = points.filter(({ point, reading }) => !point.archived && reading.value === null).length;
  const equipmentCount = EQUIPMENT_TYPES.filter((type) => equipment[type] === null).length;
  return compact([
    describeBlankAir([affected, outlet]),
    pointCount > 0 && formatCount(pointCount, 'moisture reading'),
    equipmentCount > 0 && formatCount(equipmentCount, 'equipment count'),
  ]);
}

function describeBlankAir(readings: AirReading[]): string | null {
  const blankCount = readings.filter(
    (reading) => reading.dryBulbF === null || reading.inputValue === null,
  ).length;
  return blankCount > 0 ? formatCount(blankCount, 'air reading') : null;
}
