import { countEquipmentByDay, countUnitDays } from '@/domain/log/equipment';
import { buildLog } from '@/test/support/job-builder';

test.each([
  ['run to the next recorded count', [10, 11, 12, 15], [4, null, 3, 2], 17],
  ['stop at the last recorded count', [10, 11, 15], [4, 3, null], 4],
  ['use the later of two counts on one day', [10, 10, 11], [2, 5, 5], 5],
  ['are 0 for a single count', [10, 11], [4, null], 0],
  ['treat 0 as a count', [10, 12, 15], [4, 0, 0], 8],
])('unit-days %s', (_name, days, airMovers, expected) => {
  const log = buildLog({ days, rooms: [{ airMovers }] });
  expect(countUnitDays(log, log.rooms, 'airMovers')).toBe(expected);
});

test('a daily total says when it lacks a room', () => {
  const log = buildLog({
    days: [10, 11, 12],
    rooms: [{ airMovers: [4, 3, null] }, { airMovers: [2, null, null] }],
  });
  expect(countEquipmentByDay(log, log.rooms, 'airMovers')).toEqual({
    '2026-08-10': { count: 6, lacksRoom: false },
    '2026-08-11': { count: 3, lacksRoom: true },
    '2026-08-12': { count: null, lacksRoom: false },
  });
});
