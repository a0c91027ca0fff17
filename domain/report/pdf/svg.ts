/** Draws a chart scene as inline SVG, in the light palette. */
import { escape, round } from 'es-toolkit';

import { type ColorRole, PALETTES } from '@/constants/palette';
import type { Scene, Shape } from '@/domain/charts/scene';

import type { Box } from './text';

export function renderScene({ width, height, shapes }: Scene): Box {
  return {
    html: `<svg width="${width}" height="${height}" stroke-linejoin="round">${shapes.map(renderShape).join('')}</svg>`,
    height,
  };
}

function getPaint(role: ColorRole | undefined): string {
  return role ? PALETTES.light[role] : 'none';
}

function renderShape(shape: Shape): string {
  if (shape.type === 'text') {
    const font = `font-size="${shape.fontSize}" font-weight="${shape.isBold ? 700 : 400}"`;
    const position = `x="${round(shape.x, 1)}" y="${round(shape.y, 1)}" text-anchor="${shape.anchor}"`;
    return `<text ${position} ${font} fill="${getPaint(shape.color)}">${escape(shape.text)}</text>`;
  }
  if (shape.d === '') return '';
  const stroke = `stroke="${getPaint(shape.stroke)}" stroke-width="${shape.strokeWidth ?? 0}" stroke-dasharray="${shape.dashPattern?.join(' ') ?? 'none'}"`;
  return `<path d="${shape.d}" fill="${getPaint(shape.fill)}" ${stroke} opacity="${shape.opacity ?? 1}"/>`;
}
