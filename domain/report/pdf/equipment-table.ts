import { compact } from 'es-toolkit';

import { EQUIPMENT_LABELS, NO_VALUE } from '@/constants/labels';
import { formatDate } from '@/domain/dates';
import { countEquipmentByDay, countUnitDays, type DailyCount } from '@/domain/log/equipment';
import type { Report } from '@/domain/report/report';
import { formatGroupedNumber } from '@/domain/units/numbers';
import { EQUIPMENT_TYPES, type Room } from '@/types/records';

import { appendNote, type Block, createHeadingBlock } from './blocks';
import { createWideTableBlocks } from './wide-table';

const UNIT_DAYS_RULE =
  'Unit-days: each count × the calendar days until that room’s next recorded count. Nothing is counted after a room’s last count.';

/** Equipment by day for `rooms`, with unit-days and the rule that they follow. */
export function createEquipmentBlocks({ log, periodLog }: Report, rooms: Room[], width: number): Block[] {
  const totals = EQUIPMENT_TYPES.map((type) => ({
    type,
    countsByDay: countEquipmentByDay(periodLog, rooms, type),
  }));
  const table = createWideTableBlocks({
    width,
    leadingColumns: [{ title: '', width: 110 }],
    seriesTitles: Object.keys(totals[0]?.countsByDay ?? {}).map((date) => formatDate(date, 'day')),
    trailingColumns: [{ title: 'Unit-days', width: 76, isRightAligned: true }],
    rows: totals.map(({ type, countsByDay }) => ({
      leading: [EQUIPMENT_LABELS[type]],
      series: Object.values(countsByDay).map(formatDailyCount),
      trailing: [{ text: formatGroupedNumber(countUnitDays(periodLog, rooms, type)), isBold: true }],
    })),
  });
  const note = compact([
    UNIT_DAYS_RULE,
    totals.some(({ countsByDay }) => Object.values(countsByDay).some((daily) => daily.lacksRoom)) &&
      '* At least one room has no count that day, and is not in that day’s figure.',
    periodLog.visits.length > log.visits.length &&
      'This table covers every visit from the first included visit to the last.',
  ]).join('\n');
  return appendNote([createHeadingBlock('Equipment logged', width), ...table], note, width);
}

function formatDailyCount({ count, lacksRoom }: DailyCount): string {
  if (count === null) return NO_VALUE;
  return lacksRoom ? `${count}*` : String(count);
}
