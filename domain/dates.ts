/** Dates and times. A timestamp always displays at its recorded UTC offset, never the device's. */
import { UTCDate } from '@date-fns/utc';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';

import type { CalendarDate, Timestamp } from '@/types/records';

const DATE_FORMATS = {
  /** Aug 12 */
  day: 'MMM d',
  /** Aug 12, 2026 */
  date: 'MMM d, yyyy',
  /** 10:05 AM */
  time: 'h:mm a',
  /** Aug 12, 10:05 AM */
  dayTime: 'MMM d, h:mm a',
  /** Aug 12, 2026, 10:05 AM */
  dateTime: 'MMM d, yyyy, h:mm a',
  isoDate: 'yyyy-MM-dd',
  isoTime: 'HH:mm',
  isoDateTime: 'yyyy-MM-dd HH:mm',
};

const DATE_LENGTH = 'yyyy-MM-dd'.length;
const OFFSET_LENGTH = '+00:00'.length;

/** Records `date` with the device's UTC offset at that instant. */
export function createTimestamp(date: Date): Timestamp {
  return format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

export function getEpochMs(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

export function getCalendarDate(timestamp: Timestamp): CalendarDate {
  return timestamp.slice(0, DATE_LENGTH);
}

/** The recorded local time as a date whose fields the device's time zone does not shift. */
export function getWallClockDate(value: Timestamp | CalendarDate): UTCDate {
  const localTime = value.length === DATE_LENGTH ? `${value}T00:00:00` : value.slice(0, -OFFSET_LENGTH);
  return new UTCDate(`${localTime}Z`);
}

export function formatDate(value: Timestamp | CalendarDate, formatName: keyof typeof DATE_FORMATS): string {
  return format(getWallClockDate(value), DATE_FORMATS[formatName]);
}

export function countCalendarDays(from: Timestamp | CalendarDate, to: Timestamp | CalendarDate): number {
  return differenceInCalendarDays(getWallClockDate(to), getWallClockDate(from));
}

/** Every date from `first` to `last`, inclusive. */
export function listCalendarDates(first: CalendarDate, last: CalendarDate): CalendarDate[] {
  const days = eachDayOfInterval({ start: getWallClockDate(first), end: getWallClockDate(last) });
  return days.map((day) => format(day, DATE_FORMATS.isoDate));
}

/** `Aug 2`, with the year when it differs from the year of `now`. */
export function formatShortDate(value: Timestamp | CalendarDate, now: Timestamp): string {
  const isSameYear = getWallClockDate(value).getFullYear() === getWallClockDate(now).getFullYear();
  return formatDate(value, isSameYear ? 'day' : 'date');
}

/** `Today, 10:48 AM`, `Yesterday`, or the short date. */
export function formatRecentDate(timestamp: Timestamp, now: Timestamp): string {
  const daysAgo = countCalendarDays(timestamp, now);
  if (daysAgo === 0) return `Today, ${formatDate(timestamp, 'time')}`;
  if (daysAgo === 1) return 'Yesterday';
  return formatShortDate(timestamp, now);
}

/**
 * Moves `timestamp` to a local `date` and `time` (`HH:mm`). A timestamp from the device's time zone
 * takes that zone's offset on the new date; one from another zone keeps its recorded offset.
 */
export function setWallClock(timestamp: Timestamp, date: CalendarDate, time: string): Timestamp {
  const localTime = `${date}T${time}:00.000`;
  const isFromDeviceZone = createTimestamp(new Date(timestamp)) === timestamp;
  return isFromDeviceZone
    ? createTimestamp(new Date(localTime))
    : localTime + timestamp.slice(-OFFSET_LENGTH);
}

/** `Aug 10 to Aug 14`, with years if they differ, or one day when both fall on it. */
export function formatDateSpan(first: Timestamp | CalendarDate, last: Timestamp | CalendarDate): string {
  const firstText = formatShortDate(first, last);
  return getCalendarDate(first) === getCalendarDate(last)
    ? firstText
    : `${firstText} to ${formatShortDate(last, first)}`;
}
