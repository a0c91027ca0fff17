/** Newton solvers for dew point and wet bulb. Temperatures are °F and pressures psia. */
import {
  convertToFahrenheit,
  getLogSaturationPressure,
  getLogSaturationSlope,
  getSaturationPressure,
  MOLAR_MASS_RATIO,
} from './equations';

const TOLERANCE_F = 0.01;
const MAX_ITERATIONS = 50;

// Magnus coefficients (Alduchov and Eskridge, 1996): 6.1094 hPa, 17.625 and 243.04 °C.
const MAGNUS_LOG_BASE_PSIA = Math.log(6.1094 / 68.94757);
const MAGNUS_SCALE = 17.625;
const MAGNUS_OFFSET_C = 243.04;

/** The Magnus formula solved for temperature. */
export function estimateDewPoint(logVaporPressure: number): number {
  const exponent = logVaporPressure - MAGNUS_LOG_BASE_PSIA;
  return convertToFahrenheit((MAGNUS_OFFSET_C * exponent) / (MAGNUS_SCALE - exponent));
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
    if (Math.abs(stepF) < TOLERANCE_F) return dewPointF;
  }
  return estimateF;
}

/**
 * Solves the psychrometric equation with its denominator multiplied out. That residual is
 * increasing and convex, so Newton converges from any `initialF` up to the dry bulb.
 */
export function solveWetBulb(
  dryBulbF: number,
  humidityRatio: number,
  pressure: number,
  initialF: number,
): number {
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
    if (Math.abs(stepF) < TOLERANCE_F) break;
  }
  return wetBulbF;
}

/** A starting point for `solveWetBulb`: the more humid the air, the nearer to the dew point. */
export function estimateWetBulb(dryBulbF: number, dewPointF: number, humidityRatio: number): number {
  return dewPointF + (dryBulbF - dewPointF) / (1.6 + 140 * humidityRatio);
}
