/** Readouts for a series that has one displayed value, or null, per visit. */
import { formatDate } from '@/domain/dates';
import { subtractRounded } from '@/domain/units/numbers';
import type { Visit } from '@/types/records';

/** The value at `index` minus the reading before it, skipping blanks. */
export function getChange(values: (number | null)[], index: number, decimals: number): number | null {
  const value = values[index] ?? null;
  const previousValue = values
    .slice(0, index)
    .filter((candidate) => candidate !== null)
    .at(-1);
  return value === null || previousValue === undefined
    ? null
    : subtractRounded(value, previousValue, decimals);
}

/** `Affected went from 106.7 on Aug 10 to 42.8 on Aug 14`, for screen readers. */
export function summarizeSeries(label: string, values: (number | null)[], visits: Visit[]): string {
  const readings = visits.flatMap((visit, index) => {
    const value = values[index] ?? null;
    return value === null ? [] : [`${value} on ${formatDate(visit.visitedAt, 'day')}`];
  });
  if (readings.length === 0) return `${label} has no readings`;
  return readings.length === 1
    ? `${label} was ${readings[0]}`
    : `${label} went from ${readings[0]} to ${readings.at(-1)}`;
}
