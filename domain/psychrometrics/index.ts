/** The psychrometric engine. */
import { ALTITUDE_RANGE_FT, DRY_BULB_RANGE_F, type NumberRange } from '@/constants/limits';
import type { InputKind } from '@/types/records';

import {
  getAtmosphericPressure,
  getEnthalpy,
  getHumidityRatio,
  getSaturationPressure,
  getSpecificVolume,
  GRAINS_PER_POUND,
} from './equations';
import { convertToVaporPressure, getSecondInputRange } from './second-input';
import { estimateWetBulb, solveDewPoint, solveWetBulb } from './solvers';
import type { ComputeError, ComputeResult } from './types';

export type { ComputeError, Condition } from './types';

/**
 * Derives an air condition from dry bulb and one second input. Never throws.
 *
 * @param value percent for `rh`, °F for `wetBulb` and `dewPoint`, lb/lb for `humRatio`
 */
export function compute(dryBulbF: number, kind: InputKind, value: number, altitudeFt: number): ComputeResult {
  if (!isInRange(altitudeFt, ALTITUDE_RANGE_FT))
    return rejectInput('altitude', altitudeFt, ALTITUDE_RANGE_FT);
  if (!isInRange(dryBulbF, DRY_BULB_RANGE_F)) return rejectInput('dryBulb', dryBulbF, DRY_BULB_RANGE_F);

  const pressure = getAtmosphericPressure(altitudeFt);
  const saturationPressure = getSaturationPressure(dryBulbF);
  const inputPressure = convertToVaporPressure(dryBulbF, kind, value, pressure, saturationPressure);
  if (inputPressure === null)
    return rejectInput('value', value, getSecondInputRange(dryBulbF, kind, pressure));

  // The input is valid from here on: Math.min and Math.max only remove floating-point overshoot at saturation.
  const vaporPressure = Math.min(inputPressure, saturationPressure);
  const humidityRatio = kind === 'humRatio' ? value : getHumidityRatio(vaporPressure, pressure);

  let dewPoint: number | null = null;
  if (kind === 'dewPoint') {
    dewPoint = value;
  } else if (vaporPressure > 0) {
    dewPoint = Math.min(solveDewPoint(vaporPressure), kind === 'wetBulb' ? value : dryBulbF);
  }

  let wetBulb = value;
  if (kind !== 'wetBulb') {
    // Every wet bulb in the valid range is above 0 °F.
    const lowerBoundF = Math.max(dewPoint ?? 0, 0);
    const initialF = estimateWetBulb(dryBulbF, lowerBoundF, humidityRatio);
    const solvedF = solveWetBulb(dryBulbF, humidityRatio, pressure, initialF);
    wetBulb = Math.max(lowerBoundF, Math.min(solvedF, dryBulbF));
  }

  return {
    ok: true,
    condition: {
      dryBulb: dryBulbF,
      rh: kind === 'rh' ? value : 100 * (vaporPressure / saturationPressure),
      wetBulb,
      dewPoint,
      humidityRatio,
      gpp: humidityRatio * GRAINS_PER_POUND,
      vaporPressure,
      enthalpy: getEnthalpy(dryBulbF, humidityRatio),
      specificVolume: getSpecificVolume(dryBulbF, humidityRatio, pressure),
      vpd: saturationPressure - vaporPressure,
    },
  };
}

function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

function rejectInput(input: ComputeError['input'], value: number, range: NumberRange): ComputeResult {
  if (Number.isNaN(value)) return { ok: false, error: { input, reason: 'notANumber', ...range } };
  return { ok: false, error: { input, reason: value > range.max ? 'tooHigh' : 'tooLow', ...range } };
}
