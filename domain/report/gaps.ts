/** The omissions that a reader of the report would notice. None of them blocks an export. */
import { compact } from 'es-toolkit';

import { SITE_LABEL } from '@/constants/labels';
import { formatDate, formatDateSpan } from '@/domain/dates';
import { describeImplausibleDate, getRoomLabel } from '@/domain/log/descriptions';
import { findLatestCount } from '@/domain/log/equipment';
import type { JobLog } from '@/domain/log/job-log';
import { groupDateRuns, listMissedDays } from '@/domain/log/missed-days';
import { buildVisitLayout, type VisitRoom } from '@/domain/log/visit-layout';
import { formatCount } from '@/domain/units/numbers';
import { type AirReading, type CalendarDate, EQUIPMENT_TYPES, type Visit } from '@/types/records';

import type { Report } from './report';

export interface Gap {
  key: string;
  title: string;
  detail: string;
  /** Where it is fixed: at a record on a visit's tab, or by adding a visit on a missed date. */
  target: { visitId: string; roomId: string | null; recordId?: string } | { missedDate: CalendarDate };
}

export function listGaps(report: Report): Gap[] {
  const { log, periodLog } = report;
  const missedDayGaps = groupDateRuns(listMissedDays(periodLog.visits)).map(({ first, last }) => ({
    key: first,
    title: `No visit: ${formatDateSpan(first, last)}`,
    detail: 'If a visit was made, add it',
    target: { missedDate: first },
  }));
  return [
    ...listImplausibleDates(report),
    ...missedDayGaps,
    ...listUncountedEquipment(periodLog),
    ...log.visits.flatMap((visit) => listVisitBlanks(log, visit)),
  ];
}

function listImplausibleDates({ log, preparedAt }: Report): Gap[] {
  return log.visits.flatMap((visit) => {
    const detail = describeImplausibleDate(visit.visitedAt, log.job.lossDate, preparedAt);
    return detail
      ? [
          {
            key: visit.id,
            title: `Check the date of visit ${visit.seq}`,
            detail,
            target: { visitId: visit.id, roomId: null },
          },
        ]
      : [];
  });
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
      title: `${getRoomLabel(periodLog, room)}: latest equipment count is blank`,
      detail: 'Days after the last count add no unit-days',
      target: {
        visitId: lastVisit.id,
        roomId: room.id,
        recordId: periodLog.getEquipmentCount(lastVisit.id, room.id)?.id,
      },
    }));
}

function listVisitBlanks(log: JobLog, visit: Visit): Gap[] {
  const layout = buildVisitLayout(log, visit);
  const sections = [
    { name: SITE_LABEL, roomId: null, blanks: compact([describeBlankAir(layout.siteAir)]) },
    ...layout.rooms.map((visitRoom) => ({
      name: getRoomLabel(log, visitRoom.room),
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
      target: { visitId: visit.id, roomId },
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
