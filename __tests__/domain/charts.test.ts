import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { PRIMARY_LINE_STYLE } from '@/domain/charts/line-styles';
import { buildPsychrometricChart, getAxisLimits } from '@/domain/charts/psychrometric-chart';
import { buildTrendChart, findNearestVisitIndex } from '@/domain/charts/trend-chart';
import { createTimestamp } from '@/domain/dates';
import { compute } from '@/domain/psychrometrics';
import { estimateTextWidth } from '@/domain/text-width';
import { getAugustTimestamp } from '@/test/support/job-builder';
import { UNIT_SYSTEMS } from '@/types/records';

/** The chart inside a card on a 320-wide phone. */
const NARROW_SIZE = { width: 260, height: 128, fontSize: 12 };
const ROUNDING_TOLERANCE = 0.1;

function buildChart(
  values,
  {
    timestamps = values.map((_value, index) => getAugustTimestamp(10 + index)),
    size = NARROW_SIZE,
    hollowFlags,
    ...data
  } = {},
) {
  const visits = timestamps.map((visitedAt) => ({ visitedAt }));
  return buildTrendChart(
    { visits, lines: [{ style: PRIMARY_LINE_STYLE, values, hollowFlags }], ...data },
    size,
  );
}

/** The absolute positions in a path: its vertices, or its markers' centres. */
function listPositions({ d }) {
  return [...d.matchAll(/[ML]([^,]+),([^A-Za-z]+)/g)].map(([, x, y]) => [Number(x), Number(y)]);
}

const listMarkers = (chart) =>
  listPositions(chart.shapes.find((shape) => shape.fill === PRIMARY_LINE_STYLE.color));
const listTimeLabels = (chart) => chart.shapes.filter((shape) => shape.anchor === 'middle');

function isInsidePlot([x, y], { left, right, top, bottom }) {
  return (
    x >= left - ROUNDING_TOLERANCE &&
    x <= right + ROUNDING_TOLERANCE &&
    y >= top - ROUNDING_TOLERANCE &&
    y <= bottom + ROUNDING_TOLERANCE
  );
}

function listPositionsOutsidePlot(chart) {
  return chart.shapes
    .filter((shape) => shape.type === 'path')
    .flatMap(listPositions)
    .filter((position) => !isInsidePlot(position, chart.plot));
}

function getTextBounds({ text, x, y, anchor, fontSize, isBold }) {
  const width = estimateTextWidth(text, fontSize, isBold);
  const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
  return { left, right: left + width, top: y - 0.75 * fontSize, bottom: y + 0.2 * fontSize };
}

describe('any trend chart', () => {
  const gapsMinutes = fc.oneof(
    fc.integer({ min: 0, max: 120 }),
    fc.integer({ min: 600, max: 3000 }),
    fc.integer({ min: 0, max: 100_000 }),
  );
  const values = fc.option(
    fc.oneof(
      fc.constant(12),
      fc.integer({ min: -400, max: 400 }).map((tenths) => tenths / 10),
      fc.nat(9999),
      fc.nat(9).map((count) => count / 1000),
    ),
  );
  const charts = fc
    .record({
      visits: fc.array(fc.tuple(gapsMinutes, values), { minLength: 1, maxLength: 60, size: 'max' }),
      goalValue: fc.option(fc.nat(9999), { nil: undefined }),
      size: fc.constantFrom(
        NARROW_SIZE,
        { width: 260, height: 192, fontSize: 18 },
        { width: 224, height: 92, fontSize: 9 },
        { width: 720, height: 320, fontSize: 12 },
      ),
    })
    .map(({ visits, goalValue, size }) => {
      let epochMs = Date.parse('2026-10-31T20:00:00Z');
      const timestamps = visits.map(([gapMinutes]) =>
        createTimestamp(new Date((epochMs += gapMinutes * 60_000))),
      );
      return buildChart(
        visits.map(([, value]) => value),
        { timestamps, goalValue, size },
      );
    });

  test('has every mark and the goal line finite and inside the plot', () => {
    fc.assert(
      fc.property(charts, (chart) => {
        expect(JSON.stringify(chart.shapes)).not.toMatch(/NaN|Infinity|null/);
        expect(listPositionsOutsidePlot(chart)).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });

  test('has a time label, and no label clipped', () => {
    fc.assert(
      fc.property(charts, (chart) => {
        const sceneBounds = { left: 0, right: chart.width, top: 0, bottom: chart.height };
        const corners = chart.shapes
          .filter((shape) => shape.type === 'text')
          .map(getTextBounds)
          .flatMap((box) => [
            [box.left, box.top],
            [box.right, box.bottom],
          ]);
        expect(listTimeLabels(chart)).not.toEqual([]);
        expect(corners.filter((corner) => !isInsidePlot(corner, sceneBounds))).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });

  test('has no labels that collide', () => {
    fc.assert(
      fc.property(charts, (chart) => {
        const boxes = chart.shapes.filter((shape) => shape.type === 'text').map(getTextBounds);
        const collisions = boxes.filter((a) =>
          boxes.some(
            (b) => a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom,
          ),
        );
        expect(collisions).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('the time axis', () => {
  test('spaces visits by elapsed time', () => {
    const [first, second, third] = buildChart([3, 2, 1], {
      timestamps: [10, 11, 14].map(getAugustTimestamp),
    }).visitPositions;
    expect((third - second) / (second - first)).toBeCloseTo(3);
  });

  test('labels hours for two visits an hour apart', () => {
    const chart = buildChart([2, 1], {
      timestamps: ['2026-08-10T09:15:00.000-05:00', '2026-08-10T10:15:00.000-05:00'],
    });
    expect(listTimeLabels(chart).map((label) => label.text)).toEqual(['9 AM', '10 AM', '11 AM']);
  });

  test('keeps visits in order when the clocks go back between them', () => {
    const { visitPositions } = buildChart([2, 1], {
      timestamps: ['2026-11-01T01:45:00.000-05:00', '2026-11-01T01:15:00.000-06:00'],
    });
    expect(visitPositions[1]).toBeGreaterThan(visitPositions[0]);
  });

  test('labels the dates on which the visits were recorded', () => {
    const chart = buildChart([2, 1], {
      timestamps: ['2026-08-10T00:30:00.000+13:00', '2026-08-11T00:30:00.000+13:00'],
    });
    expect(listTimeLabels(chart).map((label) => label.text)).toEqual(['Aug 10', 'Aug 11']);
  });

  test('finds the visit nearest to a touch', () => {
    const chart = buildChart([3, 2, 1]);
    expect([-50, chart.visitPositions[1] + 5, 999].map((x) => findNearestVisitIndex(chart, x))).toEqual([
      0, 1, 2,
    ]);
  });
});

test('a blank breaks the line and keeps the lone reading as a marker', () => {
  const chart = buildChart([27, null, 14, 11]);
  const line = chart.shapes.find((shape) => shape.strokeWidth === PRIMARY_LINE_STYLE.strokeWidth);
  expect(line.d.match(/M/g)).toHaveLength(2);
  expect(listMarkers(chart)).toHaveLength(3);
});

test('a partial mean has a hollow marker', () => {
  const chart = buildChart([3, 2, 1], { hollowFlags: [false, true, false] });
  expect(listPositions(chart.shapes.find((shape) => shape.fill === 'card'))).toEqual([
    [expect.closeTo(chart.visitPositions[1], 0), expect.any(Number)],
  ]);
});

test.each([
  [[20, -5], true],
  [[20, 5], false],
])('values %j have a zero line: %p', (values, expected) => {
  expect(buildChart(values).shapes.some((shape) => shape.stroke === 'muted')).toBe(expected);
});

test('a chart of counts has whole ticks up to its total', () => {
  for (const countTotal of range(1, 60)) {
    const ticks = buildChart([0, 1], { countTotal })
      .shapes.filter((shape) => shape.anchor === 'end')
      .map((label) => Number(label.text));
    expect(ticks.every(Number.isInteger) && ticks.at(-1) >= countTotal).toBe(true);
  }
});

describe('the psychrometric chart', () => {
  test('keeps its curves and any valid condition inside the plot', () => {
    const inputs = [
      fc.integer({ min: 32, max: 150 }),
      fc.nat(100),
      fc.integer({ min: -1500, max: 15000 }),
      fc.constantFrom(...UNIT_SYSTEMS),
    ];
    fc.assert(
      fc.property(...inputs, (dryBulbF, rh, altitudeFt, unitSystem) => {
        const { condition } = compute(dryBulbF, 'rh', rh, altitudeFt);
        const chart = buildPsychrometricChart(
          getAxisLimits([condition], unitSystem),
          altitudeFt,
          unitSystem,
          NARROW_SIZE,
        );
        expect(isInsidePlot(chart.getPosition(dryBulbF, condition.humidityRatio), chart.plot)).toBe(true);
        expect(listPositionsOutsidePlot(chart)).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });

  test('keeps its axes for ordinary indoor air', () => {
    const conditions = [
      [60, 5],
      [70, 50],
      [90, 60],
    ].map(([dryBulbF, rh]) => compute(dryBulbF, 'rh', rh, 0).condition);
    expect(getAxisLimits(conditions, 'imperial')).toEqual(getAxisLimits([], 'imperial'));
  });
});
