/** SVG path data for the shapes that charts are made of. */
import { line } from 'd3-shape';
import { round } from 'es-toolkit';

export type Position = [x: number, y: number];
export type Marker = 'circle' | 'square' | 'triangle' | 'diamond';

const COORDINATE_DECIMALS = 1;

const generateLine = line<Position | null>(
  (position) => position?.[0] ?? NaN,
  (position) => position?.[1] ?? NaN,
)
  .defined((position) => position !== null)
  .digits(COORDINATE_DECIMALS);

/** A null position breaks the line. */
export function createLinePath(positions: (Position | null)[]): string {
  return generateLine(positions) ?? '';
}

export function createPolygonPath(positions: Position[]): string {
  return `${createLinePath(positions)}Z`;
}

export function createHorizontalPath(left: number, right: number, y: number): string {
  return `${createMoveCommand([left, y])}H${round(right, COORDINATE_DECIMALS)}`;
}

export function createVerticalPath(x: number, top: number, bottom: number): string {
  return `${createMoveCommand([x, top])}V${round(bottom, COORDINATE_DECIMALS)}`;
}

/** The shapes are scaled to look as large as a circle of `radius`. */
export function createMarkerPath(marker: Marker, center: Position, radius: number): string {
  const scale = (factor: number): number => round(radius * factor, 2);
  const start = createMoveCommand(center);
  switch (marker) {
    case 'circle':
      return `${start}m${-radius},0a${radius},${radius} 0 1 0 ${scale(2)},0a${radius},${radius} 0 1 0 ${scale(-2)},0Z`;
    case 'square':
      return `${start}m${scale(-0.9)},${scale(-0.9)}h${scale(1.8)}v${scale(1.8)}h${scale(-1.8)}Z`;
    case 'triangle':
      return `${start}m0,${scale(-1.25)}l${scale(1.2)},${scale(2.1)}h${scale(-2.4)}Z`;
    case 'diamond': {
      const half = scale(1.25);
      return `${start}m0,${-half}l${half},${half}l${-half},${half}l${-half},${-half}Z`;
    }
  }
}

function createMoveCommand([x, y]: Position): string {
  return `M${round(x, COORDINATE_DECIMALS)},${round(y, COORDINATE_DECIMALS)}`;
}
