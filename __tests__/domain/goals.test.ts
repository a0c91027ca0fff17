import { countPointStandings, getPointStatus, getStanding } from '@/domain/log/goals';
import { formatPreviousReading } from '@/domain/log/visit-layout';
import { buildLog } from '@/test/support/job-builder';

function buildPointLog(values) {
  return buildLog({ days: values.map((_value, index) => 10 + index), points: [{ goalValue: 12, values }] });
}

function getStatus(values) {
  const log = buildPointLog(values);
  return getPointStatus(log, log.points[0]);
}

test.each([
  [15, 'aboveGoal'],
  [12, 'atGoal'],
  [0, 'atGoal'],
  [null, 'noReading'],
])('a reading of %p against a goal of 12 is %s', (value, expected) => {
  expect(getStanding(value, 12)).toBe(expected);
});

test('a point left blank stands on its last reading', () => {
  expect(getStatus([20, 11, null]).standing).toBe('atGoal');
});

test.each([
  [[20, 20], true],
  [[20, null, 21], true],
  [[20, 19], false],
  [[10, 11], false],
  [[20], false],
])('readings %j are flat or rising: %p', (values, expected) => {
  expect(getStatus(values).isFlatOrRising).toBe(expected);
});

test('"at goal since" restarts after a reading above goal, and not after a blank', () => {
  expect(getStatus([11, 14, 12, null, 10]).atGoalSince.id).toBe('visit2');
});

test('archived points are in no count', () => {
  const log = buildLog({
    points: [{ values: [20, 10] }, { values: [null, null] }, { values: [30, 30], archived: true }],
  });
  expect(countPointStandings(log, log.points)).toEqual({ atGoal: 1, aboveGoal: 0, noReading: 1, total: 2 });
});

test.each([
  [[27, 19, 5], 'previous 19'],
  [[27, 0, null], 'previous 0'],
  [[27, null, 5], 'last 27 on Aug 10'],
  [[null, null, 5], null],
])('with readings %j the last visit’s hint is %p', (values, expected) => {
  const log = buildPointLog(values);
  expect(formatPreviousReading(log, log.visits[2], 'point0')).toBe(expected);
});
