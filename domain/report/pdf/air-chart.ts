import { compact } from 'es-toolkit';

import { PARTIAL_MEAN_NOTE } from '@/constants/labels';
import { AIR_LINE_STYLES, buildSwatch } from '@/domain/charts/line-styles';
import { buildTrendChart, createAirData } from '@/domain/charts/trend-chart';
import type { Report } from '@/domain/report/report';
import { type AirSeries, buildAirTrend, hasReadings, isPartialMean } from '@/domain/trends/air-trend';
import { formatAltitude, getPropertyLabel } from '@/domain/units/air-properties';
import type { Room } from '@/types/records';

import { appendNote, arrangeColumns, type Block, createHeadingBlock, getGridColumnWidth } from './blocks';
import { renderScene } from './svg';
import { type Box, layOutText } from './text';

const CHART_HEIGHT = 146;
const LEGEND_COLUMN_COUNT = 4;
const SWATCH_GAP = 6;

/** The GPP chart for `rooms`, with its heading and legend; nothing when no air was logged. */
export function createAirChartBlocks({ log, unitSystem }: Report, rooms: Room[], width: number): Block[] {
  const seriesList = buildAirTrend(log, rooms, unitSystem).locations.filter(hasReadings);
  if (seriesList.length === 0) return [];

  const chart = buildTrendChart(createAirData(log.visits, seriesList), {
    width,
    height: CHART_HEIGHT,
    fontSize: 10,
  });
  const entryWidth = getGridColumnWidth(LEGEND_COLUMN_COUNT, width);
  const legend = arrangeColumns(
    seriesList.map((series) => ({ box: layOutLegendEntry(series, entryWidth), width: entryWidth })),
  );
  const note = compact([
    `Altitude: ${formatAltitude(log.job.altitudeFt, unitSystem)}.`,
    rooms.length > 1 && `Affected and outlet air are means over the ${rooms.length} rooms.`,
    seriesList.some((series) => series.samples.some(isPartialMean)) && PARTIAL_MEAN_NOTE,
  ]).join(' ');
  const heading = createHeadingBlock(getPropertyLabel('humidityRatio', unitSystem), width);
  return appendNote(
    [heading, { ...renderScene(chart), keepsWithNext: true }, { ...legend, spaceBefore: 4 }],
    note,
    width,
  );
}

function layOutLegendEntry(series: AirSeries, width: number): Box {
  const swatch = buildSwatch(AIR_LINE_STYLES[series.key]);
  const label = layOutText(series.label, 'note', width - swatch.width - SWATCH_GAP);
  return {
    html: `<div class="legend">${renderScene(swatch).html}<div style="margin-left:${SWATCH_GAP}px">${label.html}</div></div>`,
    height: label.height,
  };
}
