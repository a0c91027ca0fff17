/** A room's points-by-visits table and its chart for each point. */
import { compact } from 'es-toolkit';

import { METER_MODE_LABELS, NO_VALUE, NOT_APPLICABLE } from '@/constants/labels';
import { buildTrendChart, createPointData } from '@/domain/charts/trend-chart';
import { findLatestReading, getPointStatus } from '@/domain/log/goals';
import type { Report } from '@/domain/report/report';
import { describePointStatus, listReadingCells } from '@/domain/trends/material-trend';
import { formatMeterValue } from '@/domain/units/numbers';
import type { MoisturePoint } from '@/types/records';

import {
  appendNote,
  type Block,
  createGridBlocks,
  createHeadingBlock,
  createTextBlocks,
  stackBoxes,
} from './blocks';
import { renderScene } from './svg';
import { measureColumn } from './table';
import { layOutText } from './text';
import { createWideTableBlocks, listVisitTitles } from './wide-table';

const CHARTS_PER_ROW = 3;
const CHART_HEIGHT = 88;

export function createMoistureBlocks(report: Report, points: MoisturePoint[], width: number): Block[] {
  const heading = createHeadingBlock('Moisture readings', width);
  if (points.length === 0)
    return [heading, ...createTextBlocks('This room has no moisture points.', 'body', width)];
  return [
    heading,
    ...createReadingTableBlocks(report, points, width),
    ...createPointChartBlocks(report, points, width),
  ];
}

function createReadingTableBlocks(
  { log, historyLog }: Report,
  points: MoisturePoint[],
  width: number,
): Block[] {
  const rows = points.map((point) => ({
    leading: [
      point.label,
      `${point.material}, ${METER_MODE_LABELS[point.meterMode]}`,
      formatMeterValue(point.goalValue),
    ],
    series: listReadingCells(log, point),
    trailing: [
      { text: describePointStatus({ point, status: getPointStatus(historyLog, point) }), isBold: true },
    ],
  }));
  const table = createWideTableBlocks({
    width,
    leadingColumns: [
      { title: 'Point', width: 104 },
      { title: 'Material, meter', width: 114 },
      {
        title: 'Goal',
        width: measureColumn(
          ['Goal'],
          points.map((point) => formatMeterValue(point.goalValue)),
        ),
        isRightAligned: true,
      },
    ],
    seriesTitles: listVisitTitles(log.visits),
    trailingColumns: [{ title: 'Status', width: 136, isRightAligned: true }],
    rows,
  });
  const hasAbsences = rows.some((row) => row.series.some((cell) => cell.text === NOT_APPLICABLE));
  const key = compact([
    '✓ at or below the goal set by the crew',
    `${NO_VALUE} no reading`,
    hasAbsences && `${NOT_APPLICABLE} not part of that visit`,
    historyLog.visits.length > log.visits.length && 'Status also counts earlier visits that are not shown',
  ]);
  return appendNote(table, key.join(' · '), width);
}

function createPointChartBlocks({ log }: Report, points: MoisturePoint[], width: number): Block[] {
  const chartedPoints = points.filter((point) => findLatestReading(log, point.id));
  return createGridBlocks(chartedPoints, CHARTS_PER_ROW, width, (point, chartWidth) =>
    stackBoxes([
      layOutText(point.archived ? `${point.label} (archived)` : point.label, 'strong', chartWidth),
      renderScene(
        buildTrendChart(createPointData(log, point), {
          width: chartWidth,
          height: CHART_HEIGHT,
          fontSize: 9,
        }),
      ),
    ]),
  );
}
