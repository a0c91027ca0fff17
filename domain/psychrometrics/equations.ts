/** Closed-form psychrometric equations. Temperatures are °F, pressures psia, humidity ratios lb/lb. */

export const RANKINE_OFFSET = 459.67;
export const GRAINS_PER_POUND = 7000;
/** Molar mass of water divided by that of dry air. */
export const MOLAR_MASS_RATIO = 0.621945;

// Hyland–Wexler coefficients for saturation over liquid water.
const C8 = -1.0440397e4;
const C9 = -1.129465e1;
const C10 = -2.7022355e-2;
const C11 = 1.289036e-5;
const C12 = -2.4780681e-9;
const C13 = 6.5459673;

export function convertToCelsius(temperatureF: number): number {
  return (temperatureF - 32) / 1.8;
}

export function convertToFahrenheit(temperatureC: number): number {
  return temperatureC * 1.8 + 32;
}

export function getAtmosphericPressure(altitudeFt: number): number {
  // exp(y · ln x) equals x^y here and is about twice as fast as Math.pow.
  return 14.696 * Math.exp(5.2559 * Math.log(1 - 6.8754e-6 * altitudeFt));
}

export function getLogSaturationPressure(temperatureF: number): number {
  const rankine = temperatureF + RANKINE_OFFSET;
  const polynomial = C9 + rankine * (C10 + rankine * (C11 + rankine * C12));
  return C8 / rankine + polynomial + C13 * Math.log(rankine);
}

/** The derivative of `getLogSaturationPressure`, per °F. */
export function getLogSaturationSlope(temperatureF: number): number {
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
export function getHumidityRatioFromWetBulb(dryBulbF: number, wetBulbF: number, pressure: number): number {
  const saturationRatio = getHumidityRatio(getSaturationPressure(wetBulbF), pressure);
  return (
    ((1093 - 0.556 * wetBulbF) * saturationRatio - 0.24 * (dryBulbF - wetBulbF)) /
    (1093 + 0.444 * dryBulbF - wetBulbF)
  );
}

/** Btu/lb, zero for dry air at 0 °F. */
export function getEnthalpy(dryBulbF: number, humidityRatio: number): number {
  return 0.24 * dryBulbF + humidityRatio * (1061 + 0.444 * dryBulbF);
}

/** kJ/kg, zero for dry air at 0 °C. The zeros differ, so this is not `getEnthalpy` rescaled. */
export function getMetricEnthalpy(dryBulbF: number, humidityRatio: number): number {
  const dryBulbC = convertToCelsius(dryBulbF);
  return 1.006 * dryBulbC + humidityRatio * (2501 + 1.86 * dryBulbC);
}

/** ft³ per pound of dry air. */
export function getSpecificVolume(dryBulbF: number, humidityRatio: number, pressure: number): number {
  return (0.370486 * (dryBulbF + RANKINE_OFFSET) * (1 + 1.607858 * humidityRatio)) / pressure;
}
