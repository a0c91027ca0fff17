/** Names, units and displayed values of a computed condition's properties. */
import { INPUT_KIND_LABELS } from '@/constants/labels';
import type { Condition } from '@/domain/psychrometrics';
import { getAtmosphericPressure } from '@/domain/psychrometrics/engine';
import type { UnitSystem } from '@/types/records';

import { formatGroupedNumber, formatNumber, roundNumber } from './numbers';
import { convertToDisplay, formatQuantity, type Quantity, type Unit, UNITS } from './units';

/** `humidityRatio` displays as GPP or g/kg. */
export type AirProperty = Exclude<keyof Condition, 'gpp'>;

const PROPERTIES: Record<AirProperty, { label: string; quantity: Quantity }> = {
  dryBulb: { label: 'Dry bulb', quantity: 'temperature' },
  humidityRatio: { label: 'Grains per pound', quantity: 'humidityRatio' },
  rh: { label: INPUT_KIND_LABELS.rh, quantity: 'relativeHumidity' },
  dewPoint: { label: INPUT_KIND_LABELS.dewPoint, quantity: 'temperature' },
  wetBulb: { label: INPUT_KIND_LABELS.wetBulb, quantity: 'temperature' },
  vaporPressure: { label: 'Vapor pressure', quantity: 'vaporPressure' },
  enthalpy: { label: 'Enthalpy', quantity: 'enthalpy' },
  specificVolume: { label: 'Specific volume', quantity: 'specificVolume' },
  vpd: { label: 'VP deficit', quantity: 'vaporPressure' },
};

export function getPropertyLabel(property: AirProperty, unitSystem: UnitSystem): string {
  if (property === 'humidityRatio' && unitSystem === 'metric') return 'Grams per kilogram';
  return PROPERTIES[property].label;
}

export function getPropertyUnit(property: AirProperty, unitSystem: UnitSystem): Unit {
  return UNITS[unitSystem][PROPERTIES[property].quantity];
}

/** kJ/kg, zero for dry air at 0 °C. Btu/lb is zero at 0 °F, so this is not that value rescaled. */
function getMetricEnthalpy({ dryBulb, humidityRatio }: Condition): number {
  const dryBulbC = convertToDisplay(dryBulb, UNITS.metric.temperature);
  return 1.006 * dryBulbC + humidityRatio * (2501 + 1.86 * dryBulbC);
}

/** The value as displayed: converted to `unitSystem` and rounded. */
export function getPropertyValue(
  condition: Condition | null,
  property: AirProperty,
  unitSystem: UnitSystem,
): number | null {
  if (condition === null) return null;
  const unit = getPropertyUnit(property, unitSystem);
  if (property === 'enthalpy' && unitSystem === 'metric') {
    return roundNumber(getMetricEnthalpy(condition), unit.decimals);
  }
  const storedValue = condition[property];
  return storedValue === null ? null : roundNumber(convertToDisplay(storedValue, unit), unit.decimals);
}

/** The displayed text without its unit; a dash when there is no value. */
export function formatProperty(
  condition: Condition | null,
  property: AirProperty,
  unitSystem: UnitSystem,
): string {
  const value = getPropertyValue(condition, property, unitSystem);
  return formatNumber(value, getPropertyUnit(property, unitSystem).decimals);
}

/** `54.5 GPP`. */
export function formatPropertyWithUnit(
  condition: Condition | null,
  property: AirProperty,
  unitSystem: UnitSystem,
): string {
  return `${formatProperty(condition, property, unitSystem)} ${getPropertyUnit(property, unitSystem).symbol}`;
}

/** `minuend` − `subtrahend` between the displayed values; null when either has none. */
export function subtractProperty(
  minuend: Condition | null,
  subtrahend: Condition | null,
  property: AirProperty,
  unitSystem: UnitSystem,
): number | null {
  const minuendValue = getPropertyValue(minuend, property, unitSystem);
  const subtrahendValue = getPropertyValue(subtrahend, property, unitSystem);
  if (minuendValue === null || subtrahendValue === null) return null;
  return roundNumber(minuendValue - subtrahendValue, getPropertyUnit(property, unitSystem).decimals);
}

/** `Sea level` or `5,280 ft`. */
export function formatAltitude(altitudeFt: number, unitSystem: UnitSystem): string {
  const unit = UNITS[unitSystem].altitude;
  const displayAltitude = roundNumber(convertToDisplay(altitudeFt, unit), unit.decimals);
  return displayAltitude === 0 ? 'Sea level' : `${formatGroupedNumber(displayAltitude)} ${unit.symbol}`;
}

/** `5,280 ft · 24.64 inHg`. */
export function formatAltitudeNote(altitudeFt: number, unitSystem: UnitSystem): string {
  const unit = UNITS[unitSystem].airPressure;
  return `${formatAltitude(altitudeFt, unitSystem)} · ${formatQuantity(getAtmosphericPressure(altitudeFt), unit)} ${unit.symbol}`;
}
