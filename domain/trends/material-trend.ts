/** The order and wording of moisture points' trends. */
import { sortBy } from 'es-toolkit';

import { NO_VALUE, NOT_APPLICABLE, STANDING_LABELS } from '@/constants/labels';
import { formatDate } from '@/domain/dates';
import { describeArchival } from '@/domain/log/descriptions';
import { getPointStatus, getStanding, type PointStatus } from '@/domain/log/goals';
import type { JobLog } from '@/domain/log/job-log';
import { formatMeterValue } from '@/domain/units/numbers';
import type { MoisturePoint } from '@/types/records';

export interface PointTrend {
  point: MoisturePoint;
  status: PointStatus;
}

/** A room's points: flat or rising first, archived last, and otherwise in the room's order. */
export function listPointTrends(log: JobLog, roomId: string): PointTrend[] {
  const trends = log.getRoomPoints(roomId).map((point) => ({ point, status: getPointStatus(log, point) }));
  return sortBy(trends, [(trend) => trend.point.archived, (trend) => !trend.status.isFlatOrRising]);
}

/** `up 3 since Aug 13`; null with fewer than two readings. */
export function describeLatestChange({ latest, previous }: PointStatus): string | null {
  if (!latest || !previous) return null;
  const since = `since ${formatDate(previous.visit.visitedAt, 'day')}`;
  const change = latest.value - previous.value;
  if (change === 0) return `no change ${since}`;
  return `${change > 0 ? 'up' : 'down'} ${formatMeterValue(Math.abs(change))} ${since}`;
}

/** `At goal since Aug 13`, `Above goal`, `No reading` or `Archived Aug 12`. */
export function describePointStatus({ point, status }: PointTrend): string {
  if (point.archived) return describeArchival(point);
  const label = STANDING_LABELS[status.standing];
  return status.atGoalSince ? `${label} since ${formatDate(status.atGoalSince.visitedAt, 'day')}` : label;
}

/** A point's table cells, one per visit. A blank is a dash only at a visit that the point belonged to. */
export function listReadingCells(log: JobLog, point: MoisturePoint): { text: string; isAtGoal: boolean }[] {
  return log.visits.map((visit) => {
    const value = log.getMoistureReading(visit.id, point.id)?.value;
    if (typeof value !== 'number')
      return { text: value === null ? NO_VALUE : NOT_APPLICABLE, isAtGoal: false };
    return { text: formatMeterValue(value), isAtGoal: getStanding(value, point.goalValue) === 'atGoal' };
  });
}
