import { sumBy } from 'es-toolkit';

import { AIR_LOCATION_LABELS, NO_VALUE } from '@/constants/labels';
import { formatDate } from '@/domain/dates';
import { getAirCondition } from '@/domain/log/air';
import type { Report } from '@/domain/report/report';
import { formatAltitudeNote, formatProperty } from '@/domain/units/air-properties';
import { formatCount } from '@/domain/units/numbers';
import { UNITS } from '@/domain/units/units';
import { SITE_AIR_LOCATIONS, type UnitSystem, type Visit } from '@/types/records';

import { describeMissingAirValues, formatTemperatureAndRh } from './air-cells';
import { appendNote, type Block, SECTION_SPACING, stackBoxes } from './blocks';
import type { Section } from './paginate';
import { layOutSectionHeaders } from './section-header';
import { CELL_PADDING, layOutTableHeader, layOutTableRow, type TableColumn } from './table';
import { layOutText, wrapText } from './text';

const NUMBER_COLUMN: TableColumn = { title: 'Visit', width: 36 };
const DATE_COLUMN: TableColumn = { title: 'Date and time', width: 92 };

export function createVisitLogSection(report: Report, width: number): Section {
  const { log, unitSystem } = report;
  const airColumns = listAirColumns(unitSystem);
  const airWidth = sumBy(airColumns, (column) => column.width);
  const leadingWidth = width - SITE_AIR_LOCATIONS.length * airWidth;
  const technicianColumn = {
    title: 'Technician',
    width: leadingWidth - NUMBER_COLUMN.width - DATE_COLUMN.width,
  };
  const columns = [
    NUMBER_COLUMN,
    DATE_COLUMN,
    technicianColumn,
    ...SITE_AIR_LOCATIONS.flatMap(() => airColumns),
  ];
  const groupColumns = SITE_AIR_LOCATIONS.map((location) => ({
    title: `${AIR_LOCATION_LABELS[location]} air`,
    width: airWidth,
    hasLeftRule: true,
  }));
  const header = stackBoxes([
    layOutTableHeader([{ title: '', width: leadingWidth }, ...groupColumns]),
    layOutTableHeader(columns),
  ]);
  const rows = log.visits
    .flatMap((visit) => createVisitBlocks(report, visit, columns, width))
    .map((block) => ({ ...block, continuationHeader: header }));

  const headerText = {
    context: log.job.name,
    title: 'Visit log',
    asideTitle: `${log.visits.length} of ${formatCount(report.jobVisitCount, 'visit')}`,
    asideDetail: formatAltitudeNote(log.job.altitudeFt, unitSystem),
  };
  return {
    ...layOutSectionHeaders(headerText, width),
    blocks: appendNote(
      [{ ...header, spaceBefore: SECTION_SPACING, keepsWithNext: true }, ...rows],
      describeMissingAirValues(unitSystem),
      width,
    ),
  };
}

function listAirColumns(unitSystem: UnitSystem): TableColumn[] {
  const { temperature, humidityRatio } = UNITS[unitSystem];
  return [
    { title: `${temperature.symbol} / % RH`, width: 84, isRightAligned: true, hasLeftRule: true },
    { title: humidityRatio.symbol, width: 52, isRightAligned: true },
    { title: `Dew point ${temperature.symbol}`, width: 78, isRightAligned: true },
  ];
}

/** The visit's row, then its notes a line at a time so that they can continue on the next page. */
function createVisitBlocks(
  { log, unitSystem }: Report,
  visit: Visit,
  columns: TableColumn[],
  width: number,
): Block[] {
  const airCells = SITE_AIR_LOCATIONS.flatMap((location) => {
    const reading = log.getAirReading(visit.id, location, null);
    const condition = getAirCondition(reading, log.job.altitudeFt);
    return [
      formatTemperatureAndRh(reading, condition, unitSystem),
      { text: formatProperty(condition, 'humidityRatio', unitSystem), isBold: true },
      formatProperty(condition, 'dewPoint', unitSystem),
    ];
  });
  const dateText = `${formatDate(visit.visitedAt, 'date')}\n${formatDate(visit.visitedAt, 'time')}`;
  const row = layOutTableRow(columns, [
    { text: String(visit.seq), isBold: true },
    dateText,
    visit.technician ?? NO_VALUE,
    ...airCells,
  ]);
  if (!visit.notes) return [row];

  const indent = NUMBER_COLUMN.width + CELL_PADDING;
  const noteBlocks = wrapText(`Notes: ${visit.notes}`, 'body', width - indent).map((line, index, lines) => {
    const box = layOutText(line, 'body', width - indent);
    const bottomPadding = index === lines.length - 1 ? 2 * CELL_PADDING : 0;
    return {
      html: `<div style="margin-left:${indent}px">${box.html}</div>`,
      height: box.height + bottomPadding,
    };
  });
  return [{ ...row, keepsWithNext: true }, ...noteBlocks];
}
