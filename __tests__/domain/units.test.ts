import * as fc from 'fast-check';

import { parseQuantity } from '@/domain/input/number-rules';
import { compute } from '@/domain/psychrometrics';
import { formatAltitudeNote, formatPropertyWithUnit } from '@/domain/units/air-properties';
import { formatSignedNumber, subtractRounded } from '@/domain/units/numbers';
import { formatEntry, spellOutUnits, UNITS } from '@/domain/units/units';

test.each([
  ['humidityRatio', '54.5 GPP', '7.78 g/kg'],
  ['rh', '50.0 %', '50.0 %'],
  ['dewPoint', '50.5 °F', '10.3 °C'],
  ['wetBulb', '58.4 °F', '14.7 °C'],
  ['vaporPressure', '0.370 inHg', '1.252 kPa'],
  ['enthalpy', '25.3 Btu/lb', '41.0 kJ/kg'],
  ['specificVolume', '13.52 ft³/lb', '0.844 m³/kg'],
  ['vpd', '0.370 inHg', '1.252 kPa'],
])('%s of 70 °F at 50 %% displays as %s and %s', (property, imperialText, metricText) => {
  const { condition } = compute(70, 'rh', 50, 0);
  expect(formatPropertyWithUnit(condition, property, 'imperial')).toBe(imperialText);
  expect(formatPropertyWithUnit(condition, property, 'metric')).toBe(metricText);
});

test('a difference is taken between the displayed values', () => {
  expect(subtractRounded(10.04, 5.05, 1)).toBe(4.9);
});

test.each([
  [4.5, '+4.5'],
  [-18.6, '−18.6'],
  [-0.04, '0.0'],
  [0.04, '0.0'],
])('%d displays signed as %s', (value, expected) => {
  expect(formatSignedNumber(value, 1)).toBe(expected);
});

test.each(['temperature', 'humidityRatio', 'length', 'altitude'])(
  'a metric %s shows again exactly as typed',
  (quantity) => {
    const unit = UNITS.metric[quantity];
    fc.assert(
      fc.property(fc.integer({ min: -5000, max: 400000 }), (hundredths) => {
        const text = String(hundredths / 100);
        expect(formatEntry(parseQuantity(text, unit).value, unit)).toBe(text);
      }),
    );
  },
);

test.each([
  [0, 'imperial', 'Sea level · 29.92 inHg'],
  [5280, 'imperial', '5,280 ft · 24.64 inHg'],
  [5280, 'metric', '1,609 m · 83.4 kPa'],
])('the note for %d ft in %s units is %p', (altitudeFt, unitSystem, expected) => {
  expect(formatAltitudeNote(altitudeFt, unitSystem)).toBe(expected);
});

test('units are spelled out for screen readers', () => {
  expect(spellOutUnits('54.5 GPP at (70 °F), 3 visits')).toBe(
    '54.5 grains per pound at (70 degrees Fahrenheit), 3 visits',
  );
});
