/** The geometry of every chart over visits. */
import { scaleLinear } from 'd3-scale';
import { clamp, compact, minBy, range } from 'es-toolkit';

import { describeGoal } from '@/domain/log/descriptions';
import { listPointValues } from '@/domain/log/goals';
import type { JobLog } from '@/domain/log/job-log';
import { estimateTextWidth } from '@/domain/text-width';
import { type AirSeries, isPartialMean, listSeriesValues } from '@/domain/trends/air-trend';
import { formatGroupedNumber } from '@/domain/units/numbers';
import type { MoisturePoint, Visit } from '@/types/records';

import {
  AIR_LINE_STYLES,
  buildLineShape,
  buildMarkersShape,
  type LineStyle,
  MARKER_RADIUS,
  PRIMARY_LINE_STYLE,
} from './line-styles';
import { createHorizontalPath, createPolygonPath, createVerticalPath, type Position } from './paths';
import type { ChartSize, PlotBounds, Scene, Shape } from './scene';
import { buildTimeAxis } from './time-axis';

interface ChartLine {
  style: LineStyle;
  /** One per visit; null is a gap. */
  values: (number | null)[];
  /** One per visit; true draws a hollow marker. */
  hollowFlags?: boolean[];
}

export interface TrendData {
  /** Must not be empty. */
  visits: Visit[];
  lines: ChartLine[];
  goalValue?: number;
  /** For a chart of counts: the axis reaches this total, and has only whole ticks. */
  countTotal?: number;
}

interface TrendChart extends Scene {
  plot: PlotBounds;
  /** The x of each visit. */
  visitPositions: number[];
}

const LABEL_GAP = 6;
const MIN_MARKER_RADIUS = 2;

export function createAirData(visits: Visit[], seriesList: AirSeries[]): TrendData {
  const lines = seriesList.map((series) => ({
    style: AIR_LINE_STYLES[series.key],
    values: listSeriesValues(series),
    hollowFlags: series.samples.map(isPartialMean),
  }));
  return { visits, lines };
}

export function createPointData(log: JobLog, point: MoisturePoint): TrendData {
  return {
    visits: log.visits,
    lines: [{ style: PRIMARY_LINE_STYLE, values: listPointValues(log, point.id) }],
    goalValue: point.goalValue,
  };
}

export function buildTrendChart(data: TrendData, size: ChartSize): TrendChart {
  const { width, height, fontSize } = size;
  const top = fontSize * 0.75;
  const bottom = height - fontSize * 1.9;
  const ticks = chooseValueTicks(data, (bottom - top) / (fontSize * 3));
  const tickLabelWidth = Math.max(
    ...['000', ...ticks.map(formatGroupedNumber)].map((text) => estimateTextWidth(text, fontSize)),
  );
  const plot: PlotBounds = { left: tickLabelWidth + LABEL_GAP, right: width - LABEL_GAP, top, bottom };
  const scaleY = scaleLinear([Math.min(...ticks), Math.max(...ticks)], [bottom, top]);
  const timeAxis = buildTimeAxis(
    data.visits.map((visit) => visit.visitedAt),
    plot,
    size,
  );

  const markerRadius = clamp(
    Math.round((plot.right - plot.left) / data.visits.length / 3),
    MIN_MARKER_RADIUS,
    Math.min(MARKER_RADIUS, Math.round(fontSize / 3)),
  );
  const plottedLines = data.lines.map((line) => ({
    ...line,
    positions: timeAxis.positions.map((x, index): Position | null => {
      const value = line.values[index] ?? null;
      return value === null ? null : [x, scaleY(value)];
    }),
  }));
  const markerPositions = compact(plottedLines.flatMap((line) => line.positions));
  const createRulePath = (value: number): string =>
    createHorizontalPath(plot.left, plot.right, scaleY(value));
  const label = { type: 'text', color: 'muted', fontSize } as const;

  const shapes: Shape[] = [
    { type: 'path', d: ticks.map(createRulePath).join(''), stroke: 'rule', strokeWidth: 1 },
  ];
  if (ticks.some((tick) => tick < 0))
    shapes.push({ type: 'path', d: createRulePath(0), stroke: 'muted', strokeWidth: 1.25 });
  if (data.goalValue !== undefined)
    shapes.push(...buildGoalShapes(data.goalValue, scaleY(data.goalValue), plot, fontSize, markerPositions));
  shapes.push(
    ...ticks.map((tick): Shape => ({
      ...label,
      text: formatGroupedNumber(tick),
      x: tickLabelWidth,
      y: scaleY(tick) + fontSize / 3,
      anchor: 'end',
    })),
    ...timeAxis.labels.map(({ text, x }): Shape => ({
      ...label,
      text,
      x,
      y: height - fontSize / 3,
      anchor: 'middle',
    })),
  );
  // Reversed, so that the first line is painted on top.
  for (const { style, positions, hollowFlags } of plottedLines.reverse()) {
    const solidPositions = compact(positions.filter((_position, index) => !hollowFlags?.[index]));
    const hollowPositions = compact(positions.filter((_position, index) => hollowFlags?.[index]));
    shapes.push(
      buildLineShape(style, positions),
      buildMarkersShape(style, solidPositions, markerRadius, false),
      buildMarkersShape(style, hollowPositions, markerRadius, true),
    );
  }
  return { width, height, shapes, plot, visitPositions: timeAxis.positions };
}

export function findNearestVisitIndex({ visitPositions }: TrendChart, x: number): number {
  return minBy(range(visitPositions.length), (index) => Math.abs((visitPositions[index] ?? 0) - x)) ?? 0;
}

export function buildCursorShapes({ plot, visitPositions }: TrendChart, visitIndex: number): Shape[] {
  const x = visitPositions[visitIndex];
  return x === undefined
    ? []
    : [
        {
          type: 'path',
          d: createVerticalPath(x, plot.top, plot.bottom),
          stroke: 'fieldOutline',
          strokeWidth: 1,
        },
      ];
}

/** Round ticks that span zero, every value and the goal. The first and last are the axis limits. */
function chooseValueTicks({ lines, goalValue, countTotal }: TrendData, targetCount: number): number[] {
  const values = [
    0,
    goalValue ?? 0,
    countTotal ?? 0,
    ...lines.flatMap((line) => line.values).filter((value) => value !== null),
  ];
  const min = Math.min(...values);
  const max = Math.max(...values);
  const tickCount = clamp(targetCount, 2.5, 4);
  const ticks = scaleLinear()
    .domain([min, max === min ? 1 : max])
    .nice(tickCount)
    .ticks(tickCount);
  return countTotal === undefined ? ticks : ticks.filter(Number.isInteger);
}

/** The tinted at-goal side, the goal line and its label. */
function buildGoalShapes(
  goalValue: number,
  goalY: number,
  plot: PlotBounds,
  fontSize: number,
  markerPositions: Position[],
): Shape[] {
  const text = describeGoal(goalValue);
  const textWidth = estimateTextWidth(text, fontSize, true);
  const baselines = [goalY + fontSize * 1.15, goalY - fontSize * 0.4].filter(
    (y) => y < plot.bottom && y > fontSize,
  );
  const candidates = baselines.flatMap((y) => [
    { x: plot.left + LABEL_GAP, y },
    { x: plot.right - LABEL_GAP - textWidth, y },
  ]);
  const countCoveredMarkers = ({ x, y }: { x: number; y: number }): number =>
    markerPositions.filter(
      ([markerX, markerY]) =>
        Math.abs(markerX - x - textWidth / 2) < textWidth * 0.75 &&
        Math.abs(markerY - y + fontSize / 3) < fontSize * 0.8,
    ).length;
  const labelPosition = minBy(candidates, countCoveredMarkers) ?? { x: plot.left, y: plot.bottom };

  return [
    {
      type: 'path',
      d: createPolygonPath([
        [plot.left, goalY],
        [plot.right, goalY],
        [plot.right, plot.bottom],
        [plot.left, plot.bottom],
      ]),
      fill: 'atGoalSoft',
    },
    {
      type: 'path',
      d: createHorizontalPath(plot.left, plot.right, goalY),
      stroke: 'atGoal',
      strokeWidth: 1.5,
      dashPattern: [5, 4],
    },
    { type: 'text', text, ...labelPosition, anchor: 'start', color: 'atGoal', fontSize, isBold: true },
  ];
}
