import { getAirReadout } from '@/domain/trends/air-readout';
import { buildAirTrend, listSeriesValues } from '@/domain/trends/air-trend';
import { listPointTrends, listReadingCells } from '@/domain/trends/material-trend';
import { countStandingsByVisit, listFacts } from '@/domain/trends/overview';
import { getChange } from '@/domain/trends/series';
import { buildLog } from '@/test/support/job-builder';

// These hold 106.7, 83.7, 64.5 and 48.4 GPP.
const [WET_AIR, DAMP_AIR, OUTLET_AIR, DRY_OUTLET_AIR] = [
  [78, 74],
  [86, 45],
  [98, 24],
  [102, 16],
];

function getAirTrend(options) {
  const log = buildLog(options);
  return buildAirTrend(log, log.rooms, 'imperial');
}

describe('air', () => {
  test('several rooms show the mean of their displayed values', () => {
    const [affected] = getAirTrend({ rooms: [{ affected: [WET_AIR] }, { affected: [DAMP_AIR] }] }).locations;
    expect(getAirReadout(affected, 0, 'imperial')).toMatchObject({
      valueText: '95.2',
      meanText: 'Mean of 2 rooms',
      isPartial: false,
    });
  });

  test('a mean that lacks a room says so', () => {
    const [affected] = getAirTrend({ rooms: [{ affected: [WET_AIR] }, {}] }).locations;
    expect(getAirReadout(affected, 0, 'imperial')).toMatchObject({
      valueText: '106.7',
      meanText: 'Mean of 1 of 2 rooms',
      isPartial: true,
    });
  });

  test('grain depression is the mean of the rooms’ own depressions', () => {
    const { depression } = getAirTrend({
      days: [10],
      rooms: [{ affected: [WET_AIR], outlet: [OUTLET_AIR] }, { affected: [DAMP_AIR] }],
    });
    expect(listSeriesValues(depression)).toEqual([42.2]);
  });

  test('grain depression is signed', () => {
    const { depression } = getAirTrend({
      days: [10],
      rooms: [{ affected: [DRY_OUTLET_AIR], outlet: [OUTLET_AIR] }],
    });
    expect(listSeriesValues(depression)).toEqual([-16.1]);
  });

  test('blank and frozen air are gaps, not zeros', () => {
    const [, outside] = getAirTrend({ days: [10, 11, 12], outside: [[12, 70], [], WET_AIR] }).locations;
    expect(listSeriesValues(outside)).toEqual([null, null, 106.7]);
  });

  test('values follow the job’s altitude', () => {
    const [, outside] = getAirTrend({ job: { altitudeFt: 5280 }, days: [10], outside: [[80, 60]] }).locations;
    expect(listSeriesValues(outside)).toEqual([112.4]);
  });

  test('a change is measured from the reading before, across blanks', () => {
    expect(getChange([83.7, null, 65.1], 2, 1)).toBe(-18.6);
  });
});

describe('materials', () => {
  test('flat or rising points come first and archived points last', () => {
    const log = buildLog({
      points: [{ values: [20, 25], archived: true }, { values: [20, 10] }, { values: [20, 20] }],
    });
    expect(listPointTrends(log, 'room0').map((trend) => trend.point.id)).toEqual([
      'point2',
      'point1',
      'point0',
    ]);
  });

  test('a blank is a dash only at a visit that the point belonged to', () => {
    const log = buildLog({ days: [10, 11, 12], points: [{ values: [undefined, null, 12] }] });
    expect(listReadingCells(log, log.points[0]).map((cell) => cell.text)).toEqual(['n/a', '—', '12']);
  });
});

describe('overview', () => {
  function getFacts(options) {
    const log = buildLog(options);
    return listFacts(log, log.rooms);
  }

  test('points at goal carry over a blank, and count a point from when it joined', () => {
    const log = buildLog({
      days: [10, 11, 12],
      points: [{ values: [20, 10, null] }, { values: [undefined, undefined, 30] }],
    });
    expect(countStandingsByVisit(log, log.points).map(({ atGoal, total }) => `${atGoal}/${total}`)).toEqual([
      '0/1',
      '1/1',
      '1/2',
    ]);
  });

  test.each([
    ['1 day with no visit', { days: [10, 12] }, 'Aug 11'],
    ['1 point flat or rising', { points: [{ values: [20, 23] }] }, 'Room 0, Point 0: 23, up 3 since Aug 10'],
    [
      '1 point not read at the latest visit (Aug 11)',
      { points: [{ values: [20, null] }] },
      'Room 0, Point 0',
    ],
    [
      '1 room with every point at goal and equipment still logged',
      { rooms: [{ airMovers: [2, 1] }], points: [{ values: [20, 10] }] },
      'Room 0',
    ],
  ])('lists %p', (title, options, item) => {
    expect(getFacts(options)).toEqual([{ title, items: [item] }]);
  });

  test('names the zone of a room whose name is shared', () => {
    const [fact] = getFacts({
      rooms: [{ name: 'Bath' }, { name: 'Bath' }],
      points: [{ values: [20, null] }],
    });
    expect(fact.items).toEqual(['Bath (Main floor), Point 0']);
  });

  test('lists nothing for archived points or removed equipment', () => {
    expect(
      getFacts({
        rooms: [{ airMovers: [2, 0] }],
        points: [{ values: [20, 10] }, { values: [20, null], archived: true }],
      }),
    ).toEqual([]);
  });
});
