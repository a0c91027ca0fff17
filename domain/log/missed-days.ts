import { getCalendarDate, listCalendarDates } from '@/domain/dates';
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
