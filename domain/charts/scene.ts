/** A chart as drawing primitives, which the screen (react-native-svg) and the PDF (SVG markup) both render. */
import type { ColorRole } from '@/constants/palette';

export interface PathShape {
  type: 'path';
  /** SVG path data in scene coordinates. */
  d: string;
  fill?: ColorRole;
  stroke?: ColorRole;
  strokeWidth?: number;
  dashPattern?: number[];
  opacity?: number;
}

export interface TextShape {
  type: 'text';
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  color: ColorRole;
  fontSize: number;
  isBold?: boolean;
}

export type Shape = PathShape | TextShape;

export interface ChartSize {
  width: number;
  height: number;
  /** The label size; margins and tick spacing scale with it. */
  fontSize: number;
}

export interface Scene {
  width: number;
  height: number;
  /** In paint order. */
  shapes: Shape[];
}

/** The plot area, inside the axis labels. */
export interface PlotBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}
