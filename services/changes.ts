/** Helpers for building repository changes, and for mirroring them onto records held in memory. */
import type { ReadingRows } from '@/domain/log/reading-rows';
import type { JobRecords, Photo } from '@/types/records';

import { UserFacingError } from './errors';
import { type Change, CHILD_TABLE_NAMES, type TableName } from './ports/repository';

interface Row {
  id: string;
}

export function planDelete(table: TableName, rows: Row[]): Change {
  return { type: 'delete', table, ids: rows.map((row) => row.id) };
}

export function planReadingsDelete(rows: ReadingRows): Change[] {
  return [
    planDelete('airReadings', rows.airReadings),
    planDelete('moistureReadings', rows.moistureReadings),
    planDelete('equipmentCounts', rows.equipmentCounts),
  ];
}

export function planJobDelete(records: JobRecords): Change[] {
  const childDeletes = CHILD_TABLE_NAMES.map((table) => planDelete(table, records[table])).reverse();
  return [...childDeletes, planDelete('jobs', [records.job])];
}

/** Clears `link` on the photos that refer to `id`, so that they stay with the job when it is deleted. */
export function planPhotoUnlink(
  photos: Photo[],
  link: 'visitId' | 'roomId' | 'pointId',
  id: string,
): Change[] {
  return photos
    .filter((photo) => photo[link] === id)
    .map((photo) => ({ type: 'update', table: 'photos', id: photo.id, values: { [link]: null } }));
}

export function getNextSortOrder(rows: { sortOrder: number }[]): number {
  return Math.max(-1, ...rows.map((row) => row.sortOrder)) + 1;
}

/** `noun` names the record in the message shown when it has been deleted. */
export function requireRow<Item extends Row>(rows: Item[], id: string, noun: string): Item {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new UserFacingError(`This ${noun} has been deleted.`);
  return row;
}

export function applyChangeToRows(rows: Row[], change: Change): Row[] {
  switch (change.type) {
    case 'insert':
      return rows.concat(change.rows);
    case 'update':
      return rows.map((row) => (row.id === change.id ? { ...row, ...change.values } : row));
    case 'delete': {
      const deletedIds = new Set(change.ids);
      return rows.filter((row) => !deletedIds.has(row.id));
    }
  }
}

/** Unchanged tables and rows keep their identity, so subscribers can skip them. */
export function applyChangeToRecords(records: JobRecords, change: Change): JobRecords {
  if (change.table === 'pendingCaptures') return records;
  if (change.table === 'jobs') {
    return change.type === 'update' ? { ...records, job: { ...records.job, ...change.values } } : records;
  }
  return { ...records, [change.table]: applyChangeToRows(records[change.table], change) };
}
