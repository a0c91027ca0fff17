import { createTimestamp, formatDate, formatRecentDate, setWallClock } from '@/domain/dates';
import { parseExifTimestamp } from '@/domain/exif';
import { formatDateRuns, listMissedDays } from '@/domain/log/missed-days';
import { buildLog } from '@/test/support/job-builder';

test('a timestamp records the device’s offset on its date', () => {
  expect(createTimestamp(new Date('2026-01-10T19:24:00Z'))).toBe('2026-01-10T13:24:00.000-06:00');
});

test('a timestamp displays at its recorded offset, not the device’s', () => {
  expect(formatDate('2026-08-12T00:30:00.000+13:00', 'isoDateTime')).toBe('2026-08-12 00:30');
});

test('a local time that the device’s clock change skips still displays', () => {
  expect(formatDate('2026-03-08T02:30:00.000+01:00', 'time')).toBe('2:30 AM');
});

test('a calendar date is not shifted by the time zone', () => {
  expect(formatDate('2026-08-10', 'date')).toBe('Aug 10, 2026');
});

test.each([
  ['2026-08-14T10:48:00.000-05:00', 'Today, 10:48 AM'],
  ['2026-08-13T23:59:00.000-05:00', 'Yesterday'],
  ['2026-08-02T10:00:00.000-05:00', 'Aug 2'],
  ['2025-08-02T10:00:00.000-05:00', 'Aug 2, 2025'],
])('%s reads as %p on Aug 14, 2026', (timestamp, expected) => {
  expect(formatRecentDate(timestamp, '2026-08-14T12:00:00.000-05:00')).toBe(expected);
});

test('moving a local visit across a clock change takes the new offset', () => {
  expect(setWallClock('2026-11-02T09:00:00.000-06:00', '2026-10-31', '09:00')).toBe(
    '2026-10-31T09:00:00.000-05:00',
  );
});

test('moving a visit from another time zone keeps its offset', () => {
  expect(setWallClock('2026-08-10T09:00:00.000+02:00', '2026-08-09', '17:30')).toBe(
    '2026-08-09T17:30:00.000+02:00',
  );
});

test('missed days lie between the first visit and the last, in runs', () => {
  const { visits } = buildLog({ days: [11, 13, 13, 17] });
  expect(formatDateRuns(listMissedDays(visits))).toEqual(['Aug 12', 'Aug 14 to Aug 16']);
});

test.each([
  [
    { DateTimeOriginal: '2026:08:10 14:24:05', OffsetTimeOriginal: '+02:00' },
    '2026-08-10T14:24:05.000+02:00',
  ],
  [{ DateTimeOriginal: '2026:01:10 14:24:05' }, '2026-01-10T14:24:05.000-06:00'],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
  [{}, null],
])('EXIF %j gives %p', (exif, expected) => {
  expect(parseExifTimestamp(exif)).toBe(expected);
});
