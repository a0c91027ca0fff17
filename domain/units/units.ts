/** Display units for each quantity, and conversion from and to the stored imperial values. */
import { NO_VALUE } from '@/constants/labels';
import { GRAINS_PER_POUND } from '@/domain/psychrometrics/engine';
import type { InputKind, UnitSystem } from '@/types/records';

import { formatNumber, roundNumber } from './numbers';

/** displayed = (stored − storedZero) × scale */
export interface Unit {
  symbol: string;
  /** The unit in full, for screen readers. */
  spokenName: string;
  decimals: number;
  scale: number;
  storedZero: number;
}

function defineUnit(symbol: string, spokenName: string, decimals: number, scale: number = 1): Unit {
  return { symbol, spokenName, decimals, scale, storedZero: 0 };
}

const INHG_PER_PSI = 2.036021;
const KPA_PER_PSI = 6.894757;
const METERS_PER_FOOT = 0.3048;
const KILOGRAMS_PER_POUND = 0.45359237;

const imperial = {
  temperature: defineUnit('°F', 'degrees Fahrenheit', 1),
  relativeHumidity: defineUnit('%', 'percent', 1),
  /** Stored as lb/lb. */
  humidityRatio: defineUnit('GPP', 'grains per pound', 1, GRAINS_PER_POUND),
  /** Stored as psia. */
  vaporPressure: defineUnit('inHg', 'inches of mercury', 3, INHG_PER_PSI),
  airPressure: defineUnit('inHg', 'inches of mercury', 2, INHG_PER_PSI),
  enthalpy: defineUnit('Btu/lb', 'British thermal units per pound', 1),
  specificVolume: defineUnit('ft³/lb', 'cubic feet per pound', 2),
  altitude: defineUnit('ft', 'feet', 0),
  length: defineUnit('ft', 'feet', 1),
};

export type Quantity = keyof typeof imperial;

const metric: Record<Quantity, Unit> = {
  temperature: { ...defineUnit('°C', 'degrees Celsius', 1, 1 / 1.8), storedZero: 32 },
  relativeHumidity: imperial.relativeHumidity,
  humidityRatio: defineUnit('g/kg', 'grams per kilogram', 2, 1000),
  vaporPressure: defineUnit('kPa', 'kilopascals', 3, KPA_PER_PSI),
  airPressure: defineUnit('kPa', 'kilopascals', 1, KPA_PER_PSI),
  // Metric enthalpy has its own equation, which `getPropertyValue` applies.
  enthalpy: defineUnit('kJ/kg', 'kilojoules per kilogram', 1),
  specificVolume: defineUnit(
    'm³/kg',
    'cubic meters per kilogram',
    3,
    METERS_PER_FOOT ** 3 / KILOGRAMS_PER_POUND,
  ),
  altitude: defineUnit('m', 'meters', 0, METERS_PER_FOOT),
  length: defineUnit('m', 'meters', 1, METERS_PER_FOOT),
};

export const UNITS: Record<UnitSystem, Record<Quantity, Unit>> = { imperial, metric };

const INPUT_KIND_QUANTITIES: Record<InputKind, Quantity> = {
  rh: 'relativeHumidity',
  wetBulb: 'temperature',
  dewPoint: 'temperature',
  humRatio: 'humidityRatio',
};

export function getInputUnit(kind: InputKind, unitSystem: UnitSystem): Unit {
  return UNITS[unitSystem][INPUT_KIND_QUANTITIES[kind]];
}

export function convertToDisplay(storedValue: number, unit: Unit): number {
  return (storedValue - unit.storedZero) * unit.scale;
}

export function convertToStored(displayValue: number, unit: Unit): number {
  return displayValue / unit.scale + unit.storedZero;
}

/** A stored value at the unit's precision, without the symbol; a dash for null. */
export function formatQuantity(storedValue: number | null, unit: Unit): string {
  return storedValue === null ? NO_VALUE : formatNumber(convertToDisplay(storedValue, unit), unit.decimals);
}

/** Field text for a converted value: the unit's precision, with no trailing zeros. */
export function formatRoundedEntry(storedValue: number | null, unit: Unit): string {
  return storedValue === null ? '' : String(roundNumber(convertToDisplay(storedValue, unit), unit.decimals));
}

/** Field text for a stored value: as typed if it was typed in this unit, and rounded otherwise. */
export function formatEntry(storedValue: number | null, unit: Unit): string {
  if (storedValue === null) return '';
  const displayValue = convertToDisplay(storedValue, unit);
  const typedValue = roundNumber(displayValue, unit.decimals + 2);
  const wasTypedInUnit = Math.abs(displayValue - typedValue) < 1e-9;
  return wasTypedInUnit ? String(typedValue) : formatRoundedEntry(storedValue, unit);
}

const SPOKEN_NAMES = new Map(
  [imperial, metric].flatMap((units) => Object.values(units)).map((unit) => [unit.symbol, unit.spokenName]),
);

/** Rewrites `54.5 GPP` as `54.5 grains per pound`, for screen readers. */
export function spellOutUnits(text: string): string {
  return text.replace(
    /(\d) ([^\s.,)]+)/g,
    (_match, digit: string, symbol: string) => `${digit} ${SPOKEN_NAMES.get(symbol) ?? symbol}`,
  );
}
