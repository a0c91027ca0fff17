import { countCalendarDays, formatDateSpan, getCalendarDate, listCalendarDates } from '@/domain/dates';
import type { CalendarDate, Visit } from '@/types/records';

/** Calendar days with no visit, between the first visit and the last. */
export function listMissedDays(visits: Visit[]): CalendarDate[] {
  const visitDates = visits.map((visit) => getCalendarDate(visit.visitedAt)).sort();
  const firstDate = visitDates[0];
  const lastDate = visitDates.at(-1);
  if (!firstDate || !lastDate) return [];
  const visitedDates = new Set(visitDates);
  return listCalendarDates(firstDate, lastDate).filter((date) => !visitedDates.has(date));
}

interface DateRun {
  first: CalendarDate;
  last: CalendarDate;
}

/** Sorted dates as runs of consecutive days. */
export function groupDateRuns(dates: CalendarDate[]): DateRun[] {
  const runs: DateRun[] = [];
  for (const date of dates) {
    const run = runs.at(-1);
    if (run && countCalendarDays(run.last, date) === 1) run.last = date;
    else runs.push({ first: date, last: date });
  }
  return runs;
}

/** `['Aug 12', 'Aug 15 to Aug 17']`. */
export function formatDateRuns(dates: CalendarDate[]): string[] {
  return groupDateRuns(dates).map(({ first, last }) => formatDateSpan(first, last));
}
