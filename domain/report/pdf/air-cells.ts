import { INPUT_KIND_LABELS, NO_VALUE } from '@/constants/labels';
import { DRY_BULB_RANGE_F } from '@/constants/limits';
import { formatRange } from '@/domain/input/number-rules';
import type { Condition } from '@/domain/psychrometrics';
import { formatProperty } from '@/domain/units/air-properties';
import { formatQuantity, getInputUnit, UNITS } from '@/domain/units/units';
import type { AirReading, UnitSystem } from '@/types/records';

/** `78.0 / 74.0`. Air that cannot be computed prints what was typed, naming an input other than RH. */
export function formatTemperatureAndRh(
  reading: AirReading | undefined,
  condition: Condition | null,
  unitSystem: UnitSystem,
): string {
  if (!reading || (reading.dryBulbF === null && reading.inputValue === null)) return NO_VALUE;
  const temperature = formatQuantity(reading.dryBulbF, UNITS[unitSystem].temperature);
  if (condition) return `${temperature} / ${formatProperty(condition, 'rh', unitSystem)}`;

  const typedValue = formatQuantity(reading.inputValue, getInputUnit(reading.inputKind, unitSystem));
  if (reading.inputKind === 'rh' || reading.inputValue === null) return `${temperature} / ${typedValue}`;
  return `${temperature} / ${NO_VALUE}\n(${INPUT_KIND_LABELS[reading.inputKind].toLowerCase()} ${typedValue})`;
}

export function describeMissingAirValues(unitSystem: UnitSystem): string {
  return `${NO_VALUE} not read, or not worked out because the dry bulb is outside ${formatRange(DRY_BULB_RANGE_F, UNITS[unitSystem].temperature, 0)}.`;
}
