import { isValid } from 'date-fns/isValid';

import type { Timestamp } from '@/types/records';

import { createTimestamp } from './dates';

const EXIF_DATE_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;
const EXIF_OFFSET = /^[+-]\d\d:\d\d$/;

/** When a picture was taken. Without an offset tag, the device's offset on that date applies. */
export function parseExifTimestamp(exif: Record<string, unknown>): Timestamp | null {
  const dateTime = String(exif.DateTimeOriginal);
  const offset = String(exif.OffsetTimeOriginal);
  const localTime = dateTime.replace(EXIF_DATE_TIME, '$1-$2-$3T$4.000');
  if (!EXIF_DATE_TIME.test(dateTime) || !isValid(new Date(localTime))) return null;
  return EXIF_OFFSET.test(offset) ? localTime + offset : createTimestamp(new Date(localTime));
}
