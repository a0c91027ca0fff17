/** Short descriptions of rooms and points, shared by screens and reports. */
import { METER_MODE_LABELS, NO_VALUE, SITE_LABEL } from '@/constants/labels';
import { countCalendarDays, formatDate, getEpochMs } from '@/domain/dates';
import { formatCount, formatGroupedNumber, formatMeterValue, roundNumber } from '@/domain/units/numbers';
import { convertToDisplay, formatEntry, UNITS } from '@/domain/units/units';
import type { CalendarDate, MoisturePoint, Room, Timestamp, UnitSystem, Visit } from '@/types/records';

import type { StandingCounts } from './goals';
import type { JobLog } from './job-log';

/** `Drywall · Pinless`. */
export function describeMaterial(point: MoisturePoint): string {
  return `${point.material} · ${METER_MODE_LABELS[point.meterMode]}`;
}

/** `Archived Aug 12`. */
export function describeArchival(point: MoisturePoint): string {
  return point.archivedAt ? `Archived ${formatDate(point.archivedAt, 'day')}` : 'Archived';
}

/** `14 × 12 ft (168 ft²)`; null when neither dimension is set. */
export function describeDimensions({ lengthFt, widthFt }: Room, unitSystem: UnitSystem): string | null {
  if (lengthFt === null && widthFt === null) return null;
  const unit = UNITS[unitSystem].length;
  const sides = `${formatEntry(lengthFt, unit) || NO_VALUE} × ${formatEntry(widthFt, unit) || NO_VALUE} ${unit.symbol}`;
  if (lengthFt === null || widthFt === null) return sides;
  const area = roundNumber(convertToDisplay(lengthFt, unit) * convertToDisplay(widthFt, unit), unit.decimals);
  return `${sides} (${formatGroupedNumber(area)} ${unit.symbol}²)`;
}

/** `2 of 3 points at goal`. */
export function describeStandings({ atGoal, total }: StandingCounts): string {
  return total === 0 ? 'No active points' : `${atGoal} of ${formatCount(total, 'point')} at goal`;
}

/** `Visit 3 · Aug 12, 10:05 AM`. */
export function describeVisit(visit: Visit): string {
  return `Visit ${visit.seq} · ${formatDate(visit.visitedAt, 'dayTime')}`;
}

export function getZoneName(log: JobLog, room: Room): string {
  return log.zones.find((zone) => zone.id === room.zoneId)?.name ?? '';
}

/** Why a visit's date is probably mistyped; null when it is plausible. */
export function describeImplausibleDate(
  visitedAt: Timestamp,
  lossDate: CalendarDate,
  now: Timestamp,
): string | null {
  const dateText = formatDate(visitedAt, 'date');
  if (countCalendarDays(lossDate, visitedAt) < 0)
    return `${dateText} is before the loss date, ${formatDate(lossDate, 'date')}`;
  const isOnLaterDay = getEpochMs(visitedAt) > getEpochMs(now) && countCalendarDays(now, visitedAt) > 0;
  return isOnLaterDay ? `${dateText} is in the future` : null;
}

/** The room's name, with its zone when another room has the same name. */
export function getRoomLabel(log: JobLog, room: Room): string {
  const isNameShared = log.rooms.some((other) => other.id !== room.id && other.name === room.name);
  return isNameShared ? `${room.name} (${getZoneName(log, room)})` : room.name;
}

/** The name of a visit's tab; a null `room` is the site. */
export function getSectionLabel(log: JobLog, room: Room | null): string {
  return room ? getRoomLabel(log, room) : SITE_LABEL;
}

/** `Goal 12`. */
export function describeGoal(goalValue: number): string {
  return `Goal ${formatMeterValue(goalValue)}`;
}
