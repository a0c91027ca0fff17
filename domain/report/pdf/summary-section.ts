import { compact, sumBy } from 'es-toolkit';

import { JOB_STATUS_LABELS, NO_VALUE } from '@/constants/labels';
import { formatDate, formatDateSpan } from '@/domain/dates';
import { getAirCondition } from '@/domain/log/air';
import { getZoneName } from '@/domain/log/descriptions';
import { countPointStandings } from '@/domain/log/goals';
import { formatDateRuns, listMissedDays } from '@/domain/log/missed-days';
import type { Report } from '@/domain/report/report';
import { formatAltitudeNote, formatProperty } from '@/domain/units/air-properties';
import { UNITS } from '@/domain/units/units';
import type { Room } from '@/types/records';

import { createAirChartBlocks } from './air-chart';
import {
  appendNote,
  type Block,
  createGridBlocks,
  createHeadingBlock,
  createTextBlocks,
  stackBoxes,
} from './blocks';
import { createEquipmentBlocks } from './equipment-table';
import type { Section } from './paginate';
import { layOutSectionHeaders } from './section-header';
import { createTableBlocks } from './table';
import { type Box, layOutText } from './text';

const DETAIL_COLUMN_COUNT = 4;
const TILE_PADDING = 10;
/** A longer list of missed days gets its own paragraph, which can continue on another page. */
const MAX_INLINE_DATE_RUNS = 4;

/** `roomPageNumbers` follows `report.log.rooms`. */
export function createSummarySection(report: Report, roomPageNumbers: number[], width: number): Section {
  const { job, rooms } = report.log;
  return {
    ...layOutSectionHeaders(
      {
        context: 'Drying report',
        title: job.name,
        asideTitle: report.companyName,
        asideDetail: report.contactLine,
      },
      width,
    ),
    blocks: [
      ...createDetailBlocks(report, width),
      ...createStandingBlocks(report, width),
      ...createRoomListBlocks(report, roomPageNumbers, width),
      ...createAirChartBlocks(report, rooms, width),
      ...createEquipmentBlocks(report, rooms, width),
      ...createParagraphBlocks('Site notes', job.siteNotes, width),
    ],
  };
}

function createParagraphBlocks(heading: string, text: string | null, width: number): Block[] {
  return text ? [createHeadingBlock(heading, width), ...createTextBlocks(text, 'body', width)] : [];
}

function layOutDetail([label, value]: [string, string | null], width: number): Box {
  return stackBoxes([layOutText(label, 'note', width), layOutText(value ?? NO_VALUE, 'body', width)]);
}

function createDetailBlocks(report: Report, width: number): Block[] {
  const { job } = report.log;
  const missedDays = listMissedDays(report.periodLog.visits);
  const missedRuns = formatDateRuns(missedDays);
  const isMissedListLong = missedRuns.length > MAX_INLINE_DATE_RUNS;
  const details: [string, string | null][] = [
    ['Customer reference', job.customerRef],
    ['Site address', job.siteAddress],
    ['Loss date', formatDate(job.lossDate, 'date')],
    [
      'Status',
      job.completedAt
        ? `Marked complete by the crew ${formatDate(job.completedAt, 'dateTime')}`
        : JOB_STATUS_LABELS[job.status],
    ],
    ['Visits included', describeIncludedVisits(report)],
    [
      'Days without a visit',
      isMissedListLong ? `${missedDays.length}, listed below` : missedRuns.join(', ') || 'None',
    ],
    ['Altitude and pressure', formatAltitudeNote(job.altitudeFt, report.unitSystem)],
    ['Prepared', formatDate(report.preparedAt, 'dateTime')],
  ];
  return [
    ...createGridBlocks(details, DETAIL_COLUMN_COUNT, width, layOutDetail),
    ...createGridBlocks([['Meters used', job.metersUsed]], 1, width, layOutDetail),
    ...createParagraphBlocks('Days without a visit', isMissedListLong ? missedRuns.join(', ') : null, width),
  ];
}

function describeIncludedVisits({ log: { visits }, jobVisitCount }: Report): string {
  const [firstVisit] = visits;
  const lastVisit = visits.at(-1);
  const period = firstVisit && lastVisit && formatDateSpan(firstVisit.visitedAt, lastVisit.visitedAt);
  return compact([`${visits.length} of ${jobVisitCount}`, period]).join(', ');
}

function createStandingBlocks({ historyLog, jobVisitCount }: Report, width: number): Block[] {
  const counts = countPointStandings(historyLog, historyLog.points);
  const tiles = [
    { figure: `${counts.atGoal} of ${counts.total}`, label: 'points at goal' },
    { figure: String(counts.aboveGoal), label: 'above goal' },
    { figure: String(counts.noReading), label: 'with no reading' },
    { figure: String(historyLog.points.length - counts.total), label: 'archived, not counted' },
  ];
  const blocks = createGridBlocks(tiles, tiles.length, width, ({ figure, label }, tileWidth) => {
    const textWidth = tileWidth - 2 * TILE_PADDING;
    const content = stackBoxes([
      layOutText(figure, 'figure', textWidth),
      layOutText(label, 'note', textWidth),
    ]);
    return {
      html: `<div class="tile" style="padding:${TILE_PADDING - 1}px">${content.html}</div>`,
      height: content.height + 2 * TILE_PADDING,
    };
  });

  const lastVisit = historyLog.visits.at(-1);
  if (!lastVisit || historyLog.visits.length === jobVisitCount) return blocks;
  return appendNote(
    blocks,
    `Standings are as of ${formatDate(lastVisit.visitedAt, 'dateTime')}, the last visit included.`,
    width,
  );
}

function createRoomListBlocks(report: Report, roomPageNumbers: number[], width: number): Block[] {
  const { log, historyLog, unitSystem } = report;
  if (log.rooms.length === 0) return [];
  const numberColumns = [
    {
      title: `Affected ${UNITS[unitSystem].humidityRatio.symbol}, first → last`,
      width: 175,
      isRightAligned: true,
    },
    { title: 'Points at goal', width: 110, isRightAligned: true },
    { title: 'Page', width: 55, isRightAligned: true },
  ];
  const nameWidth = (width - sumBy(numberColumns, (column) => column.width)) / 2;
  const rows = log.rooms.map((room, index) => {
    const { atGoal, total } = countPointStandings(historyLog, log.getRoomPoints(room.id));
    return [
      room.name,
      getZoneName(log, room),
      describeAffectedAir(report, room),
      `${atGoal} of ${total}`,
      String(roomPageNumbers[index] ?? ''),
    ];
  });
  return [
    createHeadingBlock('Rooms', width),
    ...createTableBlocks(
      [{ title: 'Room', width: nameWidth }, { title: 'Zone', width: nameWidth }, ...numberColumns],
      rows,
    ),
  ];
}

function describeAffectedAir({ log, unitSystem }: Report, room: Room): string {
  const conditions = compact(
    log.visits.map((visit) =>
      getAirCondition(log.getAirReading(visit.id, 'affected', room.id), log.job.altitudeFt),
    ),
  );
  const [firstText = NO_VALUE, ...laterTexts] = conditions.map((condition) =>
    formatProperty(condition, 'humidityRatio', unitSystem),
  );
  return laterTexts.length === 0 ? firstText : `${firstText} → ${laterTexts.at(-1)}`;
}
