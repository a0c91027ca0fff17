/** A time axis that places visits by elapsed time and labels it in their recorded local time. */
import { UTCDate } from '@date-fns/utc';
import { scaleLinear } from 'd3-scale';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { clamp, minBy, range } from 'es-toolkit';

import { getEpochMs, getWallClockDate } from '@/domain/dates';
import { estimateTextWidth } from '@/domain/text-width';
import type { Timestamp } from '@/types/records';

import type { ChartSize, PlotBounds } from './scene';

interface TimeAxis {
  /** The x of each timestamp. */
  positions: number[];
  /** `x` is the label's centre. */
  labels: { text: string; x: number }[];
}

/** Days are labelled at noon, the middle of their span; hours at their start. */
const RESOLUTIONS = {
  hour: {
    unitMs: millisecondsInHour,
    labelOffsetMs: 0,
    pattern: 'h a',
    widestLabel: '00 AM',
    steps: [1, 2, 3, 4, 6, 12],
  },
  day: {
    unitMs: millisecondsInDay,
    labelOffsetMs: millisecondsInDay / 2,
    pattern: 'MMM d',
    widestLabel: 'May 00',
    steps: [1, 2, 3, 5, 7, 10, 14, 30, 60, 90, 180],
  },
};
const LONG_SPAN_DAYS = 300;
const LONG_SPAN_RESOLUTION = { ...RESOLUTIONS.day, pattern: 'MMM d, yyyy', widestLabel: 'May 00, 0000' };

/** `timestamps` must not be empty. */
export function buildTimeAxis(
  timestamps: Timestamp[],
  plot: PlotBounds,
  { width, fontSize }: ChartSize,
): TimeAxis {
  const instants = timestamps.map((timestamp) => ({
    epochMs: getEpochMs(timestamp),
    localMs: getWallClockDate(timestamp).getTime(),
  }));
  const epochTimes = instants.map((instant) => instant.epochMs);
  const firstLocalMs = Math.min(...instants.map((instant) => instant.localMs));
  const lastLocalMs = Math.max(...instants.map((instant) => instant.localMs));

  /** Uses the UTC offset of the nearest visit, so that labels follow a clock change. */
  function convertToEpochMs(localMs: number): number {
    const nearest = minBy(instants, (instant) => Math.abs(instant.localMs - localMs));
    return nearest ? localMs + nearest.epochMs - nearest.localMs : localMs;
  }

  const { unitMs, labelOffsetMs, pattern, widestLabel, steps } = chooseResolution(firstLocalMs, lastLocalMs);
  const startLocalMs = Math.floor(firstLocalMs / unitMs) * unitMs;
  const endLocalMs = (Math.floor(lastLocalMs / unitMs) + 1) * unitMs;
  const domain = [
    Math.min(convertToEpochMs(startLocalMs), ...epochTimes),
    Math.max(convertToEpochMs(endLocalMs), ...epochTimes),
  ];
  const scaleX = scaleLinear(domain, [plot.left, plot.right]);

  const labelGap = fontSize / 2;
  const unitWidth = scaleX(unitMs) - scaleX(0);
  const minStep = Math.ceil((estimateTextWidth(widestLabel, fontSize) + labelGap) / unitWidth);
  const step = steps.find((candidate) => candidate >= minStep) ?? minStep;

  const labels: TimeAxis['labels'] = [];
  let freeFromX = 0;
  for (const localMs of range(startLocalMs + labelOffsetMs, endLocalMs + 1, step * unitMs)) {
    const text = format(new UTCDate(localMs), pattern);
    const halfWidth = estimateTextWidth(text, fontSize) / 2;
    const x = clamp(scaleX(convertToEpochMs(localMs)), halfWidth, width - halfWidth);
    // A label pushed in from the edge can reach its neighbour.
    if (x - halfWidth < freeFromX) continue;
    labels.push({ text, x });
    freeFromX = x + halfWidth + labelGap / 2;
  }
  return { positions: epochTimes.map(scaleX), labels };
}

function chooseResolution(firstLocalMs: number, lastLocalMs: number): typeof RESOLUTIONS.day {
  const spanDays = Math.floor(lastLocalMs / millisecondsInDay) - Math.floor(firstLocalMs / millisecondsInDay);
  if (spanDays === 0) return RESOLUTIONS.hour;
  return spanDays > LONG_SPAN_DAYS ? LONG_SPAN_RESOLUTION : RESOLUTIONS.day;
}
