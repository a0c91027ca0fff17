import { parseAltitude, parseEquipmentCount, parseMeterValue } from '@/domain/input/number-rules';
import { parseNumber, toggleSign } from '@/domain/input/parse-number';

describe('parseNumber', () => {
  test.each([
    ['72,5', 72.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['72.', 72],
    [' 72 ', 72],
    ['−3', -3],
    ['-3', -3],
    ['+3', 3],
    ['0', 0],
    ['-0', 0],
    ['007', 7],
    ['0,125', 0.125],
    ['1.200', 1.2],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1 200', 1200],
    ['1\u00a0200,5', 1200.5],
  ])('reads %p as %d', (text, value) => {
    expect(parseNumber(text)).toEqual({ value, issue: null });
  });

  test.each(['70°F', '70 °f', '70°', '70F'])('accepts the field’s own unit in %p', (text) => {
    expect(parseNumber(text, { unitSymbol: '°F' }).value).toBe(70);
  });

  test.each(['7o', '1.2.3', '1e3', '0x10', 'Infinity', '7 0', '--3', '3-', '21°C', '9'.repeat(400)])(
    'rejects %p without a partial number',
    (text) => {
      expect(parseNumber(text, { unitSymbol: '°F' })).toEqual({
        value: null,
        issue: { message: 'Enter a number, using digits', isProvisional: false },
      });
    },
  );

  test.each(['-', '.', '-,'])('treats %p as unfinished', (text) => {
    expect(parseNumber(text).issue.isProvisional).toBe(true);
  });

  test.each(['', '  '])('reads %p as blank, not 0', (text) => {
    expect(parseNumber(text)).toEqual({ value: null, issue: null });
  });

  test('names both readings of an ambiguous comma', () => {
    expect(parseNumber('1,200').issue.message).toBe('1,200 is unclear: type 1200 or 1.2');
  });
});

test.each([
  ['', '-'],
  ['5', '-5'],
  ['-5', '5'],
  ['−5', '5'],
])('toggleSign turns %p into %p', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});

describe('parseAltitude', () => {
  test.each(['5,280', '5280 ft', '5 280'])('reads %p as 5280', (text) => {
    expect(parseAltitude(text, 'imperial').value).toBe(5280);
  });

  test.each([
    ['1.609', 'metric', '1.609 is unclear: type 1609 or 1.6'],
    ['15001', 'imperial', 'Altitude must be −1,500 to 15,000 ft'],
    ['4573', 'metric', 'Altitude must be −457 to 4,572 m'],
    ['', 'imperial', 'Enter an altitude, or 0 for sea level'],
  ])('rejects %p in %s units', (text, unitSystem, message) => {
    expect(parseAltitude(text, unitSystem).issue.message).toBe(message);
  });

  test.each(['-457', '4572'])('accepts the metric bound %p that its message gives', (text) => {
    expect(parseAltitude(text, 'metric').issue).toBeNull();
  });
});

test.each([
  ['10000', 'Reading must be 0 to 9,999'],
  ['-1', 'Reading must be 0 to 9,999'],
  ['12.0004', 'Reading can have at most 3 decimals'],
])('parseMeterValue rejects %p', (text, message) => {
  expect(parseMeterValue(text, 'Reading').issue.message).toBe(message);
});

test.each([
  ['1000', 'Count must be 0 to 999'],
  ['1.5', 'Count must be a whole number'],
])('parseEquipmentCount rejects %p', (text, message) => {
  expect(parseEquipmentCount(text).issue.message).toBe(message);
});
