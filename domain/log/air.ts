/** Values derived from logged air readings. */
import { compute, type Condition } from '@/domain/psychrometrics';
import { subtractProperty } from '@/domain/units/air-properties';
import type { AirReading, InputKind, UnitSystem } from '@/types/records';

export type AirValues = Pick<AirReading, 'dryBulbF' | 'inputKind' | 'inputValue'>;

/** Null when the reading is missing, incomplete or outside the calculator's range. */
export function getAirCondition(reading: AirValues | undefined, altitudeFt: number): Condition | null {
  if (!reading || reading.dryBulbF === null || reading.inputValue === null) return null;
  const result = compute(reading.dryBulbF, reading.inputKind, reading.inputValue, altitudeFt);
  return result.ok ? result.condition : null;
}

/** The value that an air reading caches in `computedGpp`. */
export function computeGpp(reading: AirValues, altitudeFt: number): number | null {
  return getAirCondition(reading, altitudeFt)?.gpp ?? null;
}

/** Affected minus outlet moisture in GPP or g/kg, signed, between the displayed values. */
export function getGrainDepression(
  affected: Condition | null,
  outlet: Condition | null,
  unitSystem: UnitSystem,
): number | null {
  return subtractProperty(affected, outlet, 'humidityRatio', unitSystem);
}

/** The same air described by another second input, which is blank if the air cannot be computed. */
export function convertAirValues(values: AirValues, inputKind: InputKind, altitudeFt: number): AirValues {
  if (inputKind === values.inputKind) return values;
  const condition = getAirCondition(values, altitudeFt);
  return {
    dryBulbF: values.dryBulbF,
    inputKind,
    inputValue: condition && getSecondInputValue(condition, inputKind),
  };
}

/** The `value` that describes `condition` for `kind`; null for the dew point of air with no vapor. */
export function getSecondInputValue(condition: Condition, kind: InputKind): number | null {
  return kind === 'humRatio' ? condition.humidityRatio : condition[kind];
}
