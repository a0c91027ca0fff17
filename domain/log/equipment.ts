/** Equipment totals. They claim only what was logged: nothing is counted after a room's last count. */
import { groupBy, mapValues, sum, sumBy, windowed } from 'es-toolkit';

import { countCalendarDays, getCalendarDate } from '@/domain/dates';
import type { CalendarDate, EquipmentType, Room, Visit } from '@/types/records';

import type { JobLog } from './job-log';

export interface DailyCount {
  /** The sum of each room's last count that day; null when no room was counted. */
  count: number | null;
  /** True when a room that was counted on another day is blank on this one. */
  lacksRoom: boolean;
}

function listRecordedCounts(
  log: JobLog,
  roomId: string,
  type: EquipmentType,
): { visit: Visit; count: number }[] {
  return log.visits.flatMap((visit) => {
    const count = log.getEquipmentCount(visit.id, roomId)?.[type] ?? null;
    return count === null ? [] : [{ visit, count }];
  });
}

export function findLatestCount(log: JobLog, roomId: string, type: EquipmentType): number | null {
  return listRecordedCounts(log, roomId, type).at(-1)?.count ?? null;
}

/** Each recorded count × the calendar days until that room's next recorded count. */
export function countUnitDays(log: JobLog, rooms: Room[], type: EquipmentType): number {
  const consecutivePairs = rooms.flatMap((room) => windowed(listRecordedCounts(log, room.id, type), 2));
  return sumBy(consecutivePairs, ([from, to]) =>
    // Visits logged in different time zones can have dates in reverse order.
    from && to ? from.count * Math.max(0, countCalendarDays(from.visit.visitedAt, to.visit.visitedAt)) : 0,
  );
}

/** One entry per calendar day that has a visit, in order. */
export function countEquipmentByDay(
  log: JobLog,
  rooms: Room[],
  type: EquipmentType,
): Record<CalendarDate, DailyCount> {
  const countedRooms = rooms.filter((room) => findLatestCount(log, room.id, type) !== null);
  const visitsByDate = groupBy(log.visits, (visit) => getCalendarDate(visit.visitedAt));
  return mapValues(visitsByDate, (visits) => {
    const dayRooms = countedRooms.filter((room) =>
      visits.some((visit) => log.getEquipmentCount(visit.id, room.id)),
    );
    const counts = dayRooms
      .map((room) => findLatestCount({ ...log, visits }, room.id, type))
      .filter((count) => count !== null);
    return {
      count: counts.length === 0 ? null : sum(counts),
      lacksRoom: counts.length > 0 && counts.length < dayRooms.length,
    };
  });
}
