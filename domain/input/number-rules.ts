/** The limits of each kind of numeric field. Every parser returns the value in stored units. */
import {
  ALTITUDE_RANGE_FT,
  EQUIPMENT_COUNT_RANGE,
  METER_VALUE_RANGE,
  type NumberRange,
} from '@/constants/limits';
import { formatGroupedNumber, METER_VALUE_DECIMALS, roundNumber } from '@/domain/units/numbers';
import { convertToDisplay, convertToStored, type Unit, UNITS } from '@/domain/units/units';
import type { UnitSystem } from '@/types/records';

import { type ParsedNumber, parseNumber, rejectNumber } from './parse-number';

/** `32 to 150 °F`, rounded inwards so that both printed bounds are valid entries. */
export function formatRange(range: NumberRange, unit: Unit, decimals: number = unit.decimals): string {
  const scale = 10 ** decimals;
  const min = Math.ceil(roundNumber(convertToDisplay(range.min, unit) * scale, 6)) / scale;
  const max = Math.floor(roundNumber(convertToDisplay(range.max, unit) * scale, 6)) / scale;
  return `${formatBounds({ min: roundNumber(min, decimals), max })} ${unit.symbol}`;
}

export function parseQuantity(text: string, unit: Unit): ParsedNumber {
  // Only a unit displayed without decimals, such as altitude, is usually in the thousands.
  const parsed = parseNumber(text, { unitSymbol: unit.symbol, expectsThousands: unit.decimals === 0 });
  return parsed.value === null ? parsed : { value: convertToStored(parsed.value, unit), issue: null };
}

export function parseQuantityInRange(
  text: string,
  label: string,
  unit: Unit,
  range: NumberRange,
): ParsedNumber {
  return requireRange(parseQuantity(text, unit), range, () => `${label} must be ${formatRange(range, unit)}`);
}

export function parseAltitude(text: string, unitSystem: UnitSystem): ParsedNumber {
  if (text.trim() === '') return rejectNumber('Enter an altitude, or 0 for sea level', true);
  return parseQuantityInRange(text, 'Altitude', UNITS[unitSystem].altitude, ALTITUDE_RANGE_FT);
}

export function parseMeterValue(text: string, label: 'Reading' | 'Goal'): ParsedNumber {
  const parsed = parseNumber(text, { unitSymbol: '%' });
  if (parsed.value !== null && roundNumber(parsed.value, METER_VALUE_DECIMALS) !== parsed.value) {
    return rejectNumber(`${label} can have at most ${METER_VALUE_DECIMALS} decimals`);
  }
  return requireRange(parsed, METER_VALUE_RANGE, () => `${label} must be ${formatBounds(METER_VALUE_RANGE)}`);
}

export function parseEquipmentCount(text: string): ParsedNumber {
  const parsed = parseNumber(text);
  if (parsed.value !== null && !Number.isInteger(parsed.value))
    return rejectNumber('Count must be a whole number');
  return requireRange(
    parsed,
    EQUIPMENT_COUNT_RANGE,
    () => `Count must be ${formatBounds(EQUIPMENT_COUNT_RANGE)}`,
  );
}

function formatBounds(range: NumberRange): string {
  return `${formatGroupedNumber(range.min)} to ${formatGroupedNumber(range.max)}`;
}

function requireRange(parsed: ParsedNumber, range: NumberRange, getMessage: () => string): ParsedNumber {
  const { value } = parsed;
  if (value === null || (value >= range.min && value <= range.max)) return parsed;
  return rejectNumber(getMessage(), value >= 0 && value < range.min);
}
