/** Tables as one block per row, with the header repeated after every page break. */
import { clsx } from 'clsx';
import { sumBy, zip } from 'es-toolkit';

import type { Block } from './blocks';
import { type Box, layOutText, measureText, type TextStyleName } from './text';

export const CELL_PADDING = 4;
const RULE_WIDTH = 1;
/** A table this short moves to the next page whole. */
const MAX_UNBROKEN_HEIGHT = 150;

export interface TableColumn {
  title: string;
  width: number;
  isRightAligned?: boolean;
  /** Marks the start of a group of columns. */
  hasLeftRule?: boolean;
}

export type Cell = string | { text: string; isBold?: boolean; isAtGoal?: boolean };

export function createTableBlocks(columns: TableColumn[], rows: Cell[][]): Block[] {
  const header = layOutTableHeader(columns);
  const rowBoxes = rows.map((cells) => layOutTableRow(columns, cells));
  const isUnbroken = sumBy(rowBoxes, (box) => box.height) <= MAX_UNBROKEN_HEIGHT;
  return [
    { ...header, keepsWithNext: true },
    ...rowBoxes.map((box, index) => ({
      ...box,
      continuationHeader: header,
      // A page break leaves at least two rows on each side.
      keepsWithNext: index < rows.length - 1 && (isUnbroken || index === 0 || index === rows.length - 2),
    })),
  ];
}

export function layOutTableHeader(columns: TableColumn[]): Box {
  return layOutRow(
    columns,
    columns.map((column) => column.title),
    'column',
    'row head',
  );
}

export function layOutTableRow(columns: TableColumn[], cells: Cell[]): Box {
  return layOutRow(columns, cells, 'body', 'row');
}

function layOutRow(
  columns: TableColumn[],
  cells: Cell[],
  defaultStyle: TextStyleName,
  className: string,
): Box {
  const boxes = zip(columns, cells).map(([column, cell]) => {
    const { text, style, isAtGoal } = resolveCell(cell, defaultStyle);
    const box = layOutText(text, style, column.width - 2 * CELL_PADDING);
    const cellClassName = clsx(
      column.isRightAligned && 'right',
      column.hasLeftRule && 'left-rule',
      isAtGoal && 'at-goal',
    );
    return {
      height: box.height,
      html: `<div class="${cellClassName}" style="width:${column.width}px">${box.html}</div>`,
    };
  });
  const height = Math.max(...boxes.map((box) => box.height)) + 2 * CELL_PADDING + RULE_WIDTH;
  return {
    height,
    html: `<div class="${className}" style="height:${height}px">${boxes.map((box) => box.html).join('')}</div>`,
  };
}

/** The narrowest column in which neither `titles` nor `cells` wrap, so that a number is never broken. */
export function measureColumn(titles: string[], cells: Cell[]): number {
  const contents = [
    ...titles.map((title) => resolveCell(title, 'column')),
    ...cells.map((cell) => resolveCell(cell, 'body')),
  ];
  const textWidth = contents.reduce(
    (widest, { text, style }) => Math.max(widest, measureText(text, style)),
    0,
  );
  return Math.ceil(textWidth) + 2 * CELL_PADDING;
}

function resolveCell(
  cell: Cell,
  defaultStyle: TextStyleName,
): { text: string; style: TextStyleName; isAtGoal?: boolean } {
  if (typeof cell === 'string') return { text: cell, style: defaultStyle };
  if (cell.isAtGoal) return { text: `✓ ${cell.text}`, style: 'strong', isAtGoal: true };
  return { text: cell.text, style: cell.isBold ? 'strong' : defaultStyle };
}
