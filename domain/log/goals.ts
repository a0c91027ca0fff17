/** The single definition of a point's standing, for lists, warnings, trends and reports. */
import type { MoisturePoint, Visit } from '@/types/records';

import type { JobLog } from './job-log';

export type Standing = 'atGoal' | 'aboveGoal' | 'noReading';

export interface PointReading {
  visit: Visit;
  value: number;
}

export interface PointStatus {
  standing: Standing;
  latest: PointReading | null;
  /** The reading before `latest`, skipping blanks. */
  previous: PointReading | null;
  /** Above goal, with a latest reading no lower than the previous one. */
  isFlatOrRising: boolean;
  /** The visit that started the current unbroken run of at-goal readings. Blanks do not break a run. */
  atGoalSince: Visit | null;
}

export interface StandingCounts extends Record<Standing, number> {
  /** Excludes archived points, as every count does. */
  total: number;
}

export function getStanding(value: number | null, goalValue: number): Standing {
  if (value === null) return 'noReading';
  return value <= goalValue ? 'atGoal' : 'aboveGoal';
}

/** One entry per visit in `log.visits`; null where the point was blank or did not belong. */
export function listPointValues(log: JobLog, pointId: string): (number | null)[] {
  return log.visits.map((visit) => log.getMoistureReading(visit.id, pointId)?.value ?? null);
}

/** The point's last non-blank reading in `log.visits` before `endIndex`. */
export function findLatestReading(
  log: JobLog,
  pointId: string,
  endIndex: number = log.visits.length,
): PointReading | null {
  for (let index = endIndex - 1; index >= 0; index--) {
    const visit = log.visits[index];
    const value = visit && log.getMoistureReading(visit.id, pointId)?.value;
    if (visit && typeof value === 'number') return { visit, value };
  }
  return null;
}

/** The latest reading in `log.visits` against the point's current goal. */
function getPointStanding(log: JobLog, point: MoisturePoint): Standing {
  return getStanding(findLatestReading(log, point.id)?.value ?? null, point.goalValue);
}

export function getPointStatus(log: JobLog, point: MoisturePoint): PointStatus {
  let latest: PointReading | null = null;
  let previous: PointReading | null = null;
  let atGoalSince: Visit | null = null;
  for (const visit of log.visits) {
    const value = log.getMoistureReading(visit.id, point.id)?.value ?? null;
    if (value === null) continue;
    previous = latest;
    latest = { visit, value };
    if (getStanding(value, point.goalValue) === 'atGoal') atGoalSince ??= visit;
    else atGoalSince = null;
  }
  const standing = getStanding(latest?.value ?? null, point.goalValue);
  const hasNotFallen = latest !== null && previous !== null && latest.value >= previous.value;
  return {
    standing,
    latest,
    previous,
    isFlatOrRising: standing === 'aboveGoal' && hasNotFallen,
    atGoalSince,
  };
}

export function countStandings(standings: Standing[]): StandingCounts {
  const counts: StandingCounts = { atGoal: 0, aboveGoal: 0, noReading: 0, total: standings.length };
  for (const standing of standings) counts[standing] += 1;
  return counts;
}

export function countPointStandings(log: JobLog, points: MoisturePoint[]): StandingCounts {
  return countStandings(
    points.filter((point) => !point.archived).map((point) => getPointStanding(log, point)),
  );
}
