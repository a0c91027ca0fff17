import * as fc from 'fast-check';

import { convertAirDraft, editAirDraft, evaluateAirDraft } from '@/domain/calculator/air-draft';
import { describeComparison } from '@/domain/calculator/comparison';
import { checkSurface } from '@/domain/calculator/surface-check';
import { compute } from '@/domain/psychrometrics';
import { INPUT_KINDS, UNIT_SYSTEMS } from '@/types/records';

function createTypedDraft(dryBulb, value, kind = 'rh', unitSystem = 'imperial') {
  return { texts: { dryBulb, value }, kind, unitSystem, exact: null };
}

describe('changing the second input or the units', () => {
  test('shows the converted values, rounded', () => {
    expect(convertAirDraft(createTypedDraft('70', '50'), 'dewPoint', 'metric', 0).texts).toEqual({
      dryBulb: '21.1',
      value: '10.3',
    });
  });

  test('never moves the results, even for saturated or vapor-free air', () => {
    const switches = fc.array(fc.tuple(fc.constantFrom(...INPUT_KINDS), fc.constantFrom(...UNIT_SYSTEMS)));
    fc.assert(
      fc.property(
        fc.integer({ min: 32, max: 150 }),
        fc.integer({ min: 0, max: 100 }),
        switches,
        (dryBulbF, rh, steps) => {
          const draft = steps.reduce(
            (current, [kind, unitSystem]) => convertAirDraft(current, kind, unitSystem, 0),
            createTypedDraft(`${dryBulbF}`, `${rh}`),
          );
          expect(evaluateAirDraft(draft, 0).condition).toEqual(compute(dryBulbF, 'rh', rh, 0).condition);
        },
      ),
      { numRuns: 500 },
    );
  });

  test('and back again shows what was typed', () => {
    const converted = convertAirDraft(createTypedDraft('70.25', '50.55'), 'wetBulb', 'metric', 0);
    expect(convertAirDraft(converted, 'rh', 'imperial', 0).texts).toEqual({
      dryBulb: '70.25',
      value: '50.55',
    });
  });

  test('keeps a number that cannot be converted', () => {
    expect(convertAirDraft(createTypedDraft('80', '110'), 'humRatio', 'imperial', 0).texts.value).toBe('110');
  });

  test('keeps text that is no number', () => {
    expect(convertAirDraft(createTypedDraft('7o', '50'), 'rh', 'metric', 0).texts.dryBulb).toBe('7o');
  });

  test('uses the rounded values after the next edit', () => {
    const edited = editAirDraft(
      convertAirDraft(createTypedDraft('70', '50'), 'dewPoint', 'imperial', 0),
      'dryBulb',
      '75',
    );
    expect(evaluateAirDraft(edited, 0).condition.dewPoint).toBe(50.5);
  });

  test('uses the shown values after a change of altitude', () => {
    const converted = convertAirDraft(createTypedDraft('70', '50'), 'wetBulb', 'imperial', 0);
    expect(evaluateAirDraft(converted, 5280).condition.wetBulb).toBe(58.4);
  });
});

test('the humidity ratio field takes grains per pound', () => {
  expect(evaluateAirDraft(createTypedDraft('70', '54.5', 'humRatio'), 0).condition.rh).toBeCloseTo(50, 1);
});

test.each([
  ['200', '50', 'rh', 'imperial', 'dryBulb', 'Dry bulb must be 32 to 150 °F'],
  ['70', '50', 'rh', 'metric', 'dryBulb', 'Dry bulb must be 0 to 65 °C'],
  ['', '450', 'rh', 'imperial', 'value', 'RH must be 0 to 100 %'],
  ['70', '80', 'dewPoint', 'imperial', 'value', 'Dew point can’t exceed dry bulb (70 °F)'],
  ['70', '40', 'wetBulb', 'imperial', 'value', 'Wet bulb must be 43.5 to 70 °F'],
  ['70', '140', 'humRatio', 'imperial', 'value', 'Humidity ratio must be 0 to 110.3 GPP'],
])('%p with %p (%s, %s) gets a message at %s', (dryBulb, value, kind, unitSystem, field, message) => {
  expect(evaluateAirDraft(createTypedDraft(dryBulb, value, kind, unitSystem), 0)).toMatchObject({
    condition: null,
    issues: { [field]: { message } },
  });
});

test('two numbers give either results or a message, never both or neither', () => {
  const texts = fc.integer({ min: -200, max: 1700 }).map((tenths) => String(tenths / 10));
  fc.assert(
    fc.property(
      texts,
      texts,
      fc.constantFrom(...INPUT_KINDS),
      fc.constantFrom(...UNIT_SYSTEMS),
      (...args) => {
        const { condition, issues } = evaluateAirDraft(createTypedDraft(...args), 3000);
        expect(condition === null).toBe(Boolean(issues.dryBulb ?? issues.value));
      },
    ),
    { numRuns: 2000 },
  );
});

test.each([
  [55, false, '4.5 °F above the dew point.'],
  [50.5, true, 'At the dew point. Water will condense on this surface.'],
  [48, true, '2.5 °F below the dew point. Water will condense on this surface.'],
])('a surface at %d °F condenses: %p', (surfaceF, willCondense, message) => {
  expect(checkSurface(surfaceF, compute(70, 'rh', 50, 0).condition, 'imperial')).toEqual({
    willCondense,
    message,
  });
});

describe('describeComparison', () => {
  const humid = compute(80, 'rh', 72, 0).condition;
  const dry = compute(88, 'rh', 33, 0).condition;

  test.each([
    [
      'names labelled air',
      'outside',
      humid,
      'affected',
      dry,
      'Affected air is drier than outside air by 45.9 GPP',
    ],
    ['uses letters without labels', null, dry, null, humid, 'A is drier than B by 45.9 GPP'],
    [
      'uses letters when the labels match',
      'affected',
      humid,
      'affected',
      humid,
      'A and B hold the same moisture',
    ],
    ['says nothing while a side is invalid', null, humid, null, null, null],
  ])('%s', (_name, locationA, conditionA, locationB, conditionB, expected) => {
    const sideA = { letter: 'A', location: locationA, condition: conditionA };
    const sideB = { letter: 'B', location: locationB, condition: conditionB };
    expect(describeComparison(sideA, sideB, 'imperial')).toBe(expected);
  });
});
