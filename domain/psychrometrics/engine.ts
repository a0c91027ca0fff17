/**
 * The psychrometric engine. Temperatures are °F, pressures psia and humidity ratios lb/lb.
 * It is one module because a bundler turns each call between modules into a getter, which halves its speed.
 */
import { ALTITUDE_RANGE_FT, DRY_BULB_RANGE_F, type NumberRange } from '@/constants/limits';
import type { InputKind } from '@/types/records';

import type { ComputeError, ComputeResult } from './types';

const RANKINE_OFFSET = 459.67;
export const GRAINS_PER_POUND = 7000;
/** Molar mass of water divided by that of dry air. */
const MOLAR_MASS_RATIO = 0.621945;

// Hyland–Wexler coefficients for saturation over liquid water.
const C8 = -1.0440397e4;
const C9 = -1.129465e1;
const C10 = -2.7022355e-2;
const C11 = 1.289036e-5;
const C12 = -2.4780681e-9;
const C13 = 6.5459673;

// Newton's error after a step is proportional to the step squared. A step below these sizes leaves an
// error near 0.0001 °F, well inside the 0.01 °F tolerance, so no confirming iteration is needed.
const FINAL_DEW_POINT_STEP_F = 0.1;
const FINAL_WET_BULB_STEP_F = 0.05;
const MAX_ITERATIONS = 50;

// Magnus coefficients (Alduchov and Eskridge, 1996): 6.1094 hPa, 17.625 and 243.04 °C.
const MAGNUS_LOG_BASE_PSIA = Math.log(6.1094 / 68.94757);
const MAGNUS_SCALE = 17.625;
const MAGNUS_OFFSET_C = 243.04;

/** Floating-point error allowed at a bound, so that a computed result is valid as an input. */
const BOUND_TOLERANCE = 1e-12;
/** Dry air's wet bulb is below this for every loggable dry bulb, and it is far below boiling. */
const DRY_AIR_WET_BULB_CEILING_F = 100;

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

function isTemperatureUpTo(temperatureF: number, maxF: number): boolean {
  return temperatureF > -RANKINE_OFFSET && temperatureF <= maxF;
}

/** The Magnus formula solved for temperature. */
export function estimateDewPoint(logVaporPressure: number): number {
  const exponent = logVaporPressure - MAGNUS_LOG_BASE_PSIA;
  return 32 + (1.8 * MAGNUS_OFFSET_C * exponent) / (MAGNUS_SCALE - exponent);
}

/** Requires `vaporPressure` > 0. Returns the Magnus estimate if Newton does not converge. */
export function solveDewPoint(vaporPressure: number): number {
  const logVaporPressure = Math.log(vaporPressure);
  const estimateF = estimateDewPoint(logVaporPressure);
  let dewPointF = estimateF;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const residual = getLogSaturationPressure(dewPointF) - logVaporPressure;
    const stepF = residual / getLogSaturationSlope(dewPointF);
    dewPointF -= stepF;
    if (Math.abs(stepF) < FINAL_DEW_POINT_STEP_F) return dewPointF;
  }
  return estimateF;
}

/**
 * Solves the psychrometric equation with its denominator multiplied out. That residual is
 * increasing and convex, so Newton converges from any `initialF` up to the dry bulb.
 */
function solveWetBulb(dryBulbF: number, humidityRatio: number, pressure: number, initialF: number): number {
  let wetBulbF = initialF;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const saturationPressure = getSaturationPressure(wetBulbF);
    const inverseDryPressure = 1 / (pressure - saturationPressure);
    const saturationRatio = MOLAR_MASS_RATIO * saturationPressure * inverseDryPressure;
    const saturationRatioSlope =
      saturationRatio * pressure * inverseDryPressure * getLogSaturationSlope(wetBulbF);
    const latentHeat = 1093 - 0.556 * wetBulbF;
    const residual =
      latentHeat * saturationRatio -
      0.24 * (dryBulbF - wetBulbF) -
      humidityRatio * (1093 + 0.444 * dryBulbF - wetBulbF);
    const slope = latentHeat * saturationRatioSlope - 0.556 * saturationRatio + 0.24 + humidityRatio;
    const stepF = residual / slope;
    wetBulbF -= stepF;
    if (Math.abs(stepF) < FINAL_WET_BULB_STEP_F) break;
  }
  return wetBulbF;
}

/** A starting point for `solveWetBulb`, fitted over the valid range so that two steps usually suffice. */
function estimateWetBulb(dryBulbF: number, dewPointF: number, humidityRatio: number): number {
  const spreadF = dryBulbF - dewPointF;
  return dewPointF + spreadF / (1.15 + 149 * humidityRatio + 0.0077 * spreadF);
}

export function getAtmosphericPressure(altitudeFt: number): number {
  // exp(y · ln x) equals x^y here and is about twice as fast as Math.pow.
  return 14.696 * Math.exp(5.2559 * Math.log(1 - 6.8754e-6 * altitudeFt));
}

function getLogSaturationPressure(temperatureF: number): number {
  const rankine = temperatureF + RANKINE_OFFSET;
  const polynomial = C9 + rankine * (C10 + rankine * (C11 + rankine * C12));
  return C8 / rankine + polynomial + C13 * Math.log(rankine);
}

/** The derivative of `getLogSaturationPressure`, per °F. */
function getLogSaturationSlope(temperatureF: number): number {
  const rankine = temperatureF + RANKINE_OFFSET;
  return (C13 - C8 / rankine) / rankine + C10 + rankine * (2 * C11 + 3 * C12 * rankine);
}

/** Over liquid water at every temperature, including below 32 °F. */
export function getSaturationPressure(temperatureF: number): number {
  return Math.exp(getLogSaturationPressure(temperatureF));
}

export function getHumidityRatio(vaporPressure: number, pressure: number): number {
  return (MOLAR_MASS_RATIO * vaporPressure) / (pressure - vaporPressure);
}

export function getVaporPressure(humidityRatio: number, pressure: number): number {
  return pressure * (humidityRatio / (MOLAR_MASS_RATIO + humidityRatio));
}

/** Negative when `wetBulbF` is below the wet bulb of perfectly dry air. */
function getHumidityRatioFromWetBulb(dryBulbF: number, wetBulbF: number, pressure: number): number {
  const saturationRatio = getHumidityRatio(getSaturationPressure(wetBulbF), pressure);
  return (
    ((1093 - 0.556 * wetBulbF) * saturationRatio - 0.24 * (dryBulbF - wetBulbF)) /
    (1093 + 0.444 * dryBulbF - wetBulbF)
  );
}

/** Btu/lb, zero for dry air at 0 °F. */
function getEnthalpy(dryBulbF: number, humidityRatio: number): number {
  return 0.24 * dryBulbF + humidityRatio * (1061 + 0.444 * dryBulbF);
}

/** ft³ per pound of dry air. */
function getSpecificVolume(dryBulbF: number, humidityRatio: number, pressure: number): number {
  return (0.370486 * (dryBulbF + RANKINE_OFFSET) * (1 + 1.607858 * humidityRatio)) / pressure;
}
