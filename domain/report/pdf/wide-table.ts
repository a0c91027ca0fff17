/** A table with a column per visit or day, split into as many stacked tables as its width needs. */
import { at, chunk, range, sumBy, uniq } from 'es-toolkit';

import { formatDate, getCalendarDate } from '@/domain/dates';
import type { Visit } from '@/types/records';

import { type Block, GRID_GAP } from './blocks';
import { type Cell, createTableBlocks, measureColumn, type TableColumn } from './table';

interface WideTable {
  width: number;
  /** Repeated in every table. */
  leadingColumns: TableColumn[];
  /** The titles of the columns that wrap into further tables. */
  seriesTitles: string[];
  /** Totals or a status, shown once, after the last of the series columns. */
  trailingColumns: TableColumn[];
  rows: { leading: Cell[]; series: Cell[]; trailing: Cell[] }[];
}

export function createWideTableBlocks({
  width,
  leadingColumns,
  seriesTitles,
  trailingColumns,
  rows,
}: WideTable): Block[] {
  const seriesSpace = width - sumBy(leadingColumns, (column) => column.width);
  const lastSeriesSpace = seriesSpace - sumBy(trailingColumns, (column) => column.width);
  const minColumnWidth = measureColumn(
    seriesTitles,
    rows.flatMap((row) => row.series),
  );
  const indexGroups = splitColumnIndexes(
    seriesTitles.length,
    Math.floor(seriesSpace / minColumnWidth),
    Math.floor(lastSeriesSpace / minColumnWidth),
  );

  return indexGroups.flatMap((indexes, tableIndex) => {
    const isLastTable = tableIndex === indexGroups.length - 1;
    const columnWidth = Math.floor((isLastTable ? lastSeriesSpace : seriesSpace) / indexes.length);
    const seriesColumns = at(seriesTitles, indexes).map((title) => ({
      title,
      width: columnWidth,
      isRightAligned: true,
    }));
    const blocks = createTableBlocks(
      [...leadingColumns, ...seriesColumns, ...(isLastTable ? trailingColumns : [])],
      rows.map((row) => [...row.leading, ...at(row.series, indexes), ...(isLastTable ? row.trailing : [])]),
    );
    return blocks.map((block, index) =>
      index === 0 && tableIndex > 0 ? { ...block, spaceBefore: GRID_GAP } : block,
    );
  });
}

/** Spreads `count` columns evenly over the fewest tables that hold them. */
function splitColumnIndexes(count: number, capacity: number, lastCapacity: number): number[][] {
  if (count <= lastCapacity) return [range(count)];
  const earlierTableCount = Math.ceil((count - lastCapacity) / capacity);
  const earlierCount = count - Math.min(lastCapacity, Math.floor(count / (earlierTableCount + 1)));
  return [
    ...chunk(range(earlierCount), Math.ceil(earlierCount / earlierTableCount)),
    range(earlierCount, count),
  ];
}

/** Dates, with times as well when any two visits share a date. */
export function listVisitTitles(visits: Visit[]): string[] {
  const hasSharedDate = uniq(visits.map((visit) => getCalendarDate(visit.visitedAt))).length < visits.length;
  return visits.map(
    ({ visitedAt }) =>
      formatDate(visitedAt, 'day') + (hasSharedDate ? `\n${formatDate(visitedAt, 'time')}` : ''),
  );
}
