/** The valid range of each kind of second input, and its conversion to vapor pressure. */
import type { NumberRange } from '@/constants/limits';
import type { InputKind } from '@/types/records';

import {
  getHumidityRatio,
  getHumidityRatioFromWetBulb,
  getSaturationPressure,
  getVaporPressure,
  RANKINE_OFFSET,
} from './equations';
import { solveWetBulb } from './solvers';
import type { Condition } from './types';

/** Floating-point error allowed at a bound, so that a computed result is valid as an input. */
const BOUND_TOLERANCE = 1e-12;
/** Dry air's wet bulb is below this for every loggable dry bulb, and it is far below boiling. */
const DRY_AIR_WET_BULB_CEILING_F = 100;

export function getSecondInputRange(dryBulbF: number, kind: InputKind, pressure: number): NumberRange {
  switch (kind) {
    case 'rh':
      return { min: 0, max: 100 };
    case 'wetBulb':
      return { min: solveWetBulb(dryBulbF, 0, pressure, DRY_AIR_WET_BULB_CEILING_F), max: dryBulbF };
    case 'dewPoint':
      return { min: -RANKINE_OFFSET, max: dryBulbF };
    case 'humRatio': {
      // Air at or above the boiling point cannot saturate; the cap keeps the maximum finite.
      const saturationPressure = Math.min(getSaturationPressure(dryBulbF), 0.9 * pressure);
      return { min: 0, max: getHumidityRatio(saturationPressure, pressure) };
    }
  }
}

/** Returns psia, or null when `value` is outside `getSecondInputRange`. */
export function convertToVaporPressure(
  dryBulbF: number,
  kind: InputKind,
  value: number,
  pressure: number,
  saturationPressure: number,
): number | null {
  switch (kind) {
    case 'rh':
      return value >= 0 && value <= 100 ? (value / 100) * saturationPressure : null;
    case 'dewPoint':
      return isTemperatureUpTo(value, dryBulbF) ? getSaturationPressure(value) : null;
    case 'wetBulb': {
      if (!isTemperatureUpTo(value, dryBulbF)) return null;
      const humidityRatio = getHumidityRatioFromWetBulb(dryBulbF, value, pressure);
      return humidityRatio >= -BOUND_TOLERANCE
        ? getVaporPressure(Math.max(humidityRatio, 0), pressure)
        : null;
    }
    case 'humRatio': {
      const vaporPressure = getVaporPressure(value, pressure);
      return value >= 0 && vaporPressure <= saturationPressure + BOUND_TOLERANCE ? vaporPressure : null;
    }
  }
}

/** The `value` that describes `condition` for `kind`; null for the dew point of air with no vapor. */
export function getSecondInputValue(condition: Condition, kind: InputKind): number | null {
  return kind === 'humRatio' ? condition.humidityRatio : condition[kind];
}

function isTemperatureUpTo(temperatureF: number, maxF: number): boolean {
  return temperatureF > -RANKINE_OFFSET && temperatureF <= maxF;
}
