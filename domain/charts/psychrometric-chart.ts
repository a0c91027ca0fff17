/** The psychrometric chart's axes and humidity curves, which do not depend on the typed condition. */
import { scaleLinear } from 'd3-scale';
import { range } from 'es-toolkit';

import type { Condition } from '@/domain/psychrometrics';
import {
  getAtmosphericPressure,
  getHumidityRatio,
  getSaturationPressure,
  getVaporPressure,
  solveDewPoint,
} from '@/domain/psychrometrics/engine';
import { estimateTextWidth } from '@/domain/text-width';
import { convertToDisplay, convertToStored, UNITS } from '@/domain/units/units';
import type { UnitSystem } from '@/types/records';

import { createHorizontalPath, createLinePath, createPolygonPath, type Position } from './paths';
import type { ChartSize, PlotBounds, Scene, Shape, TextShape } from './scene';

/** In display units. */
interface AxisLimits {
  minTemperature: number;
  maxTemperature: number;
  maxMoisture: number;
}

interface Projection {
  plot: PlotBounds;
  fontSize: number;
  getPosition(temperatureF: number, humidityRatio: number): Position;
}

export type PsychrometricChart = Scene & Projection;

/** Each axis takes the first limit that holds the conditions, so it changes only in a few large steps. */
const LIMIT_STEPS = {
  imperial: {
    minTemperature: [40, 30],
    maxTemperature: [100, 120, 160],
    maxMoisture: [150, 200, 300, 500, 1000, 2000, 4000],
  },
  metric: {
    minTemperature: [5, -5],
    maxTemperature: [40, 50, 70],
    maxMoisture: [20, 30, 40, 80, 150, 300, 600],
  },
};
const UNSATURATED_CURVE_RHS = [20, 40, 60, 80];
const SEGMENTS_PER_CURVE = 32;
const LABEL_GAP = 6;

export function getAxisLimits(conditions: Condition[], unitSystem: UnitSystem): AxisLimits {
  const units = UNITS[unitSystem];
  const steps = LIMIT_STEPS[unitSystem];
  const temperatures = conditions.map((condition) => convertToDisplay(condition.dryBulb, units.temperature));
  const lowestTemperature = Math.min(...temperatures);
  const highestTemperature = Math.max(...temperatures);
  const highestMoisture = Math.max(
    ...conditions.map((condition) => convertToDisplay(condition.humidityRatio, units.humidityRatio)),
  );
  return {
    minTemperature: steps.minTemperature.find((limit) => limit < lowestTemperature) ?? lowestTemperature,
    maxTemperature: steps.maxTemperature.find((limit) => limit > highestTemperature) ?? highestTemperature,
    maxMoisture: steps.maxMoisture.find((limit) => limit > highestMoisture) ?? highestMoisture,
  };
}

export function buildPsychrometricChart(
  limits: AxisLimits,
  altitudeFt: number,
  unitSystem: UnitSystem,
  size: ChartSize,
): PsychrometricChart {
  const { temperature, humidityRatio: moisture } = UNITS[unitSystem];
  const { width, height, fontSize } = size;
  const plot: PlotBounds = {
    left: fontSize,
    right: width - estimateTextWidth(String(limits.maxMoisture), fontSize) - LABEL_GAP,
    top: fontSize,
    bottom: height - fontSize - 2 * LABEL_GAP,
  };
  const scaleX = scaleLinear([limits.minTemperature, limits.maxTemperature], [plot.left, plot.right]);
  const scaleY = scaleLinear([0, limits.maxMoisture], [plot.bottom, plot.top]);
  const getPosition = (temperatureF: number, humidityRatio: number): Position => [
    scaleX(convertToDisplay(temperatureF, temperature)),
    scaleY(convertToDisplay(humidityRatio, moisture)),
  ];

  const pressure = getAtmosphericPressure(altitudeFt);
  const topVaporPressure = getVaporPressure(convertToStored(limits.maxMoisture, moisture), pressure);
  const minF = convertToStored(limits.minTemperature, temperature);
  /** Runs from the left edge to wherever the curve leaves the plot. */
  function traceCurve(rh: number): Position[] {
    const topEdgeF = solveDewPoint(topVaporPressure / (rh / 100));
    const endF = Math.min(convertToStored(limits.maxTemperature, temperature), topEdgeF);
    return range(SEGMENTS_PER_CURVE + 1).map((index) => {
      const temperatureF = minF + ((endF - minF) * index) / SEGMENTS_PER_CURVE;
      return getPosition(
        temperatureF,
        getHumidityRatio((rh / 100) * getSaturationPressure(temperatureF), pressure),
      );
    });
  }

  const saturationCurve = traceCurve(100);
  const curves = UNSATURATED_CURVE_RHS.map((rh) => ({ rh, positions: traceCurve(rh) }));
  const moistureTicks = scaleY.ticks(Math.max(2, (plot.bottom - plot.top) / (fontSize * 4)));
  const temperatureTicks = scaleX.ticks(Math.max(2, (plot.right - plot.left) / (fontSize * 4)));
  const label = { type: 'text', color: 'muted', fontSize } as const;

  const shapes: Shape[] = [
    {
      type: 'path',
      d: createPolygonPath([
        ...saturationCurve,
        [plot.right, plot.top],
        [plot.right, plot.bottom],
        [plot.left, plot.bottom],
      ]),
      fill: 'actionSoft',
      opacity: 0.55,
    },
    {
      type: 'path',
      d: moistureTicks.map((tick) => createHorizontalPath(plot.left, plot.right, scaleY(tick))).join(''),
      stroke: 'rule',
      strokeWidth: 1,
    },
    {
      type: 'path',
      d: curves.map((curve) => createLinePath(curve.positions)).join(''),
      stroke: 'fieldOutline',
      strokeWidth: 1,
      opacity: 0.7,
    },
    { type: 'path', d: createLinePath(saturationCurve), stroke: 'action', strokeWidth: 2 },
    ...moistureTicks.map((tick): Shape => ({
      ...label,
      text: String(tick),
      x: plot.right + LABEL_GAP,
      y: scaleY(tick) + fontSize / 3,
      anchor: 'start',
    })),
    ...temperatureTicks.map((tick): Shape => ({
      ...label,
      text: String(tick),
      x: scaleX(tick),
      y: height - LABEL_GAP / 2,
      anchor: 'middle',
    })),
    ...curves.flatMap((curve) => labelCurve(curve.rh, curve.positions, plot, fontSize)),
    labelSaturationCurve(saturationCurve, plot, fontSize),
  ];
  return { width, height, shapes, plot, fontSize, getPosition };
}

/** Only curves that leave through the right edge have room for a label. */
function labelCurve(rh: number, positions: Position[], plot: PlotBounds, fontSize: number): TextShape[] {
  const endY = positions.at(-1)?.[1] ?? plot.top;
  if (endY < plot.top + fontSize) return [];
  return [
    {
      type: 'text',
      text: `${rh}%`,
      x: plot.right - LABEL_GAP,
      y: endY - 1,
      anchor: 'end',
      color: 'muted',
      fontSize,
    },
  ];
}

function labelSaturationCurve(positions: Position[], plot: PlotBounds, fontSize: number): TextShape {
  const text = '100% RH';
  const y = plot.top + fontSize + 2;
  const curveX = positions.find((position) => position[1] <= y)?.[0] ?? plot.right;
  const x = Math.max(curveX - 2 * LABEL_GAP, estimateTextWidth(text, fontSize));
  return { type: 'text', text, x, y, anchor: 'end', color: 'action', fontSize };
}
