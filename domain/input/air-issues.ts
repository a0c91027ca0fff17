/** Words the engine's validation errors in the user's units. */
import { INPUT_KIND_SHORT_LABELS } from '@/constants/labels';
import { DRY_BULB_RANGE_F, type NumberRange } from '@/constants/limits';
import { LOGGED_TEMPERATURE_RANGE_F } from '@/constants/limits';
import type { AirValues } from '@/domain/log/air';
import {
  getAtmosphericPressure,
  getSaturationPressure,
  convertToVaporPressure,
  getSecondInputRange,
} from '@/domain/psychrometrics/engine';
import { convertToDisplay, formatRoundedEntry, getInputUnit, UNITS } from '@/domain/units/units';
import type { InputKind, UnitSystem } from '@/types/records';

import { formatRange } from './number-rules';
import type { FieldIssue } from './parse-number';

/** An issue when the dry bulb is outside the calculator's range. */
export function findDryBulbIssue(dryBulbF: number | null, unitSystem: UnitSystem): FieldIssue | null {
  if (dryBulbF === null || (dryBulbF >= DRY_BULB_RANGE_F.min && dryBulbF <= DRY_BULB_RANGE_F.max))
    return null;
  return {
    message: `Dry bulb must be ${formatRange(DRY_BULB_RANGE_F, UNITS[unitSystem].temperature, 0)}`,
    isProvisional:
      dryBulbF < DRY_BULB_RANGE_F.min && convertToDisplay(dryBulbF, UNITS[unitSystem].temperature) >= 0,
  };
}

/** An issue when no air can have this second input: at this dry bulb or, if that is blank, at any. */
export function findSecondInputIssue(
  values: AirValues,
  altitudeFt: number,
  unitSystem: UnitSystem,
): FieldIssue | null {
  const { inputKind, inputValue } = values;
  if (inputValue === null) return null;

  if (values.dryBulbF === null && (inputKind === 'wetBulb' || inputKind === 'dewPoint')) {
    const range = LOGGED_TEMPERATURE_RANGE_F;
    return inputValue >= range.min && inputValue <= range.max
      ? null
      : createRangeIssue(inputKind, inputValue, range, unitSystem);
  }

  const dryBulbF = values.dryBulbF ?? LOGGED_TEMPERATURE_RANGE_F.max;
  const pressure = getAtmosphericPressure(altitudeFt);
  if (
    convertToVaporPressure(dryBulbF, inputKind, inputValue, pressure, getSaturationPressure(dryBulbF)) !==
    null
  )
    return null;

  if (inputKind === 'dewPoint' && inputValue > dryBulbF) {
    const unit = UNITS[unitSystem].temperature;
    return {
      message: `Dew point can’t exceed dry bulb (${formatRoundedEntry(dryBulbF, unit)} ${unit.symbol})`,
      isProvisional: false,
    };
  }
  return createRangeIssue(
    inputKind,
    inputValue,
    getSecondInputRange(dryBulbF, inputKind, pressure),
    unitSystem,
  );
}

function createRangeIssue(
  kind: InputKind,
  value: number,
  range: NumberRange,
  unitSystem: UnitSystem,
): FieldIssue {
  return {
    message: `${INPUT_KIND_SHORT_LABELS[kind]} must be ${formatRange(range, getInputUnit(kind, unitSystem))}`,
    isProvisional: value >= 0 && value < range.min,
  };
}
