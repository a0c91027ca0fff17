/** Rounding and formatting of plain numbers. */

import { NO_VALUE } from '@/constants/labels';

const MINUS_SIGN = '−';
const GROUPED_FORMAT = new Intl.NumberFormat('en-US');

/** Rounds half away from zero, as a reader would, and never returns −0. */
export function roundNumber(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  // The epsilon keeps a decimal tie such as 1.005, stored as 1.00499…, from rounding down.
  const magnitude = Math.round(Math.abs(value) * scale + 1e-9) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Fixed decimals with a typographic minus: `−3.7`. Null is a dash. */
export function formatNumber(value: number | null, decimals: number): string {
  if (value === null) return NO_VALUE;
  return roundNumber(value, decimals).toFixed(decimals).replace('-', MINUS_SIGN);
}

/** Thousands separators, no trailing zeros and a typographic minus: `−1,500`. */
export function formatGroupedNumber(value: number): string {
  return GROUPED_FORMAT.format(value).replace('-', MINUS_SIGN);
}

/** `+4.5`, `−18.6`, or an unsigned `0.0`. */
export function formatSignedNumber(value: number | null, decimals: number): string {
  const sign = value !== null && roundNumber(value, decimals) > 0 ? '+' : '';
  return sign + formatNumber(value, decimals);
}

/** Subtracts the values as displayed, so that the reader's own subtraction agrees. */
export function subtractRounded(minuend: number, subtrahend: number, decimals: number): number {
  return roundNumber(roundNumber(minuend, decimals) - roundNumber(subtrahend, decimals), decimals);
}

/** The most decimals that a meter reading or goal may have. */
export const METER_VALUE_DECIMALS = 3;

/** A meter reading, goal or difference between readings: unitless, with the decimals that were typed. */
export function formatMeterValue(value: number): string {
  return String(roundNumber(value, METER_VALUE_DECIMALS));
}

/** `1 visit`, `1,200 visits`. */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatGroupedNumber(count)} ${count === 1 ? singular : plural}`;
}
