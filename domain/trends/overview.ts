/** The Overview's counts and facts. They state what the log shows, with no forecast or verdict. */
import { formatDate } from '@/domain/dates';
import { getRoomLabel } from '@/domain/log/descriptions';
import { findLatestCount } from '@/domain/log/equipment';
import {
  countPointStandings,
  countStandings,
  getStanding,
  type Standing,
  type StandingCounts,
} from '@/domain/log/goals';
import type { JobLog } from '@/domain/log/job-log';
import { formatDateRuns, listMissedDays } from '@/domain/log/missed-days';
import { formatCount, formatMeterValue } from '@/domain/units/numbers';
import { EQUIPMENT_TYPES, type MoisturePoint, type Room } from '@/types/records';

import { describeLatestChange, listPointTrends } from './material-trend';

export interface Fact {
  title: string;
  items: string[];
}

/** Standings as of each visit, among the unarchived points that had joined the job by then. */
export function countStandingsByVisit(log: JobLog, points: MoisturePoint[]): StandingCounts[] {
  const activePoints = points.filter((point) => !point.archived);
  const standings = new Map<string, Standing>();
  return log.visits.map((visit) => {
    for (const point of activePoints) {
      const value = log.getMoistureReading(visit.id, point.id)?.value;
      if (value === undefined || (value === null && standings.has(point.id))) continue;
      standings.set(point.id, getStanding(value, point.goalValue));
    }
    return countStandings([...standings.values()]);
  });
}

/** Only the facts that apply. */
export function listFacts(log: JobLog, rooms: Room[]): Fact[] {
  const latestVisit = log.visits.at(-1);
  if (!latestVisit) return [];

  const trends = rooms.flatMap((room) =>
    listPointTrends(log, room.id)
      .filter(({ point }) => !point.archived)
      .map((trend) => ({ ...trend, name: `${getRoomLabel(log, room)}, ${trend.point.label}` })),
  );
  const missedDays = listMissedDays(log.visits);
  const flatOrRising = trends.flatMap(({ name, status }) =>
    status.isFlatOrRising && status.latest
      ? [`${name}: ${formatMeterValue(status.latest.value)}, ${describeLatestChange(status)}`]
      : [],
  );
  const unread = trends.filter(
    ({ point }) => log.getMoistureReading(latestVisit.id, point.id)?.value === null,
  );
  const equippedRooms = rooms.filter(
    (room) => isEveryPointAtGoal(log, room) && hasEquipmentLogged(log, room),
  );

  const facts: Fact[] = [
    { title: `${formatCount(missedDays.length, 'day')} with no visit`, items: formatDateRuns(missedDays) },
    { title: `${formatCount(flatOrRising.length, 'point')} flat or rising`, items: flatOrRising },
    {
      title: `${formatCount(unread.length, 'point')} not read at the latest visit (${formatDate(latestVisit.visitedAt, 'day')})`,
      items: unread.map((trend) => trend.name),
    },
    {
      title: `${formatCount(equippedRooms.length, 'room')} with every point at goal and equipment still logged`,
      items: equippedRooms.map((room) => getRoomLabel(log, room)),
    },
  ];
  return facts.filter((fact) => fact.items.length > 0);
}

function isEveryPointAtGoal(log: JobLog, room: Room): boolean {
  const { atGoal, total } = countPointStandings(log, log.getRoomPoints(room.id));
  return total > 0 && atGoal === total;
}

function hasEquipmentLogged(log: JobLog, room: Room): boolean {
  return EQUIPMENT_TYPES.some((type) => (findLatestCount(log, room.id, type) ?? 0) > 0);
}
