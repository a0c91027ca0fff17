/** The shapes that place air conditions on the psychrometric chart. */
import { clamp } from 'es-toolkit';

import type { ComparedAir } from '@/domain/calculator/comparison';
import type { Condition } from '@/domain/psychrometrics';
import { estimateTextWidth } from '@/domain/text-width';
import { formatProperty } from '@/domain/units/air-properties';
import type { UnitSystem } from '@/types/records';

import { createLinePath, createMarkerPath } from './paths';
import type { PsychrometricChart } from './psychrometric-chart';
import type { Shape } from './scene';

const GUIDE_DASH_PATTERN = [4, 3];
const LABEL_GAP = 6;

/** A point, with guides down to its dry bulb and across to its dew point. */
export function buildConditionShapes(
  chart: PsychrometricChart,
  condition: Condition,
  unitSystem: UnitSystem,
): Shape[] {
  const { plot, fontSize } = chart;
  const [x, y] = chart.getPosition(condition.dryBulb, condition.humidityRatio);
  const [dewPointX] = chart.getPosition(condition.dewPoint ?? condition.dryBulb, condition.humidityRatio);
  const guideStartX = Math.max(dewPointX, plot.left);

  const shapes: Shape[] = [
    {
      type: 'path',
      d: createLinePath([
        [guideStartX, y],
        [x, y],
        [x, plot.bottom],
      ]),
      stroke: 'seriesOrange',
      strokeWidth: 1.5,
      dashPattern: GUIDE_DASH_PATTERN,
    },
    {
      type: 'path',
      d: createMarkerPath('circle', [x, y], 7),
      fill: 'seriesOrange',
      stroke: 'card',
      strokeWidth: 2,
    },
  ];
  if (condition.dewPoint === null) return shapes;

  const offScaleArrow = dewPointX < plot.left ? '← ' : '';
  const text = `${offScaleArrow}Dew ${formatProperty(condition, 'dewPoint', unitSystem)}°`;
  const labelX = Math.max(0, guideStartX - LABEL_GAP - estimateTextWidth(text, fontSize, true));
  // The top line of the plot belongs to the saturation curve's label.
  const labelY = clamp(y - 1.5 * LABEL_GAP, plot.top + 2.5 * fontSize, plot.bottom);
  return [
    ...shapes,
    { type: 'text', text, x: labelX, y: labelY, anchor: 'start', color: 'aboveGoal', fontSize, isBold: true },
  ];
}

/** A lettered point for each valid side, joined by a line. */
export function buildComparisonShapes(chart: PsychrometricChart, sides: ComparedAir[]): Shape[] {
  const { fontSize } = chart;
  const markers = sides.flatMap(({ letter, condition }) =>
    condition ? [{ letter, position: chart.getPosition(condition.dryBulb, condition.humidityRatio) }] : [],
  );
  return [
    {
      type: 'path',
      d: createLinePath(markers.map((marker) => marker.position)),
      stroke: 'muted',
      strokeWidth: 1,
      dashPattern: GUIDE_DASH_PATTERN,
    },
    ...markers.flatMap(({ letter, position }): Shape[] => [
      {
        type: 'path',
        d: createMarkerPath('circle', position, Math.round(fontSize * 0.9)),
        fill: letter === 'A' ? 'seriesOrange' : 'seriesBlue',
        stroke: 'card',
        strokeWidth: 2,
      },
      {
        type: 'text',
        text: letter,
        x: position[0],
        y: position[1] + fontSize * 0.36,
        anchor: 'middle',
        color: 'onAction',
        fontSize,
        isBold: true,
      },
    ]),
  ];
}
