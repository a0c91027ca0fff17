/** Each line has its own marker and dash as well as colour, so that charts read in black and white. */
import type { ColorRole } from '@/constants/palette';
import type { AirSeriesKey } from '@/domain/trends/air-trend';

import { createLinePath, createMarkerPath, type Marker, type Position } from './paths';
import type { Scene, Shape } from './scene';

export interface LineStyle {
  color: ColorRole;
  marker: Marker;
  strokeWidth: number;
  dashPattern?: number[];
}

export const PRIMARY_LINE_STYLE: LineStyle = { color: 'seriesBlue', marker: 'circle', strokeWidth: 2.5 };

export const AIR_LINE_STYLES: Record<AirSeriesKey, LineStyle> = {
  affected: PRIMARY_LINE_STYLE,
  outside: { color: 'seriesOrange', marker: 'square', strokeWidth: 1.75, dashPattern: [7, 3] },
  unaffected: { color: 'seriesGreen', marker: 'triangle', strokeWidth: 1.75, dashPattern: [2.5, 2.5] },
  dehuOutlet: {
    color: 'seriesPurple',
    marker: 'diamond',
    strokeWidth: 1.75,
    dashPattern: [9, 2.5, 2.5, 2.5],
  },
  depression: { ...PRIMARY_LINE_STYLE, color: 'seriesGray' },
};

export const MARKER_RADIUS = 4;
const SWATCH_SIZE = { width: 30, height: 12 };

export function buildLineShape(style: LineStyle, positions: (Position | null)[]): Shape {
  return {
    type: 'path',
    d: createLinePath(positions),
    stroke: style.color,
    strokeWidth: style.strokeWidth,
    dashPattern: style.dashPattern,
  };
}

/** All of a line's markers as one path, which is much cheaper to draw than an element each. */
export function buildMarkersShape(
  style: LineStyle,
  positions: Position[],
  radius: number,
  isHollow: boolean,
): Shape {
  const d = positions.map((position) => createMarkerPath(style.marker, position, radius)).join('');
  return isHollow
    ? { type: 'path', d, fill: 'card', stroke: style.color, strokeWidth: 1.5 }
    : { type: 'path', d, fill: style.color };
}

/** A short sample of a line, for legends. */
export function buildSwatch(style: LineStyle, isHollow: boolean = false): Scene {
  const { width, height } = SWATCH_SIZE;
  const shapes = [
    buildLineShape(style, [
      [0, height / 2],
      [width, height / 2],
    ]),
    buildMarkersShape(style, [[width / 2, height / 2]], MARKER_RADIUS, isHollow),
  ];
  return { width, height, shapes };
}
