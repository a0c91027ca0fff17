/** Stores a job given as plain records, in which optional fields and empty tables may be left out. */
import { createTimestamp, getEpochMs } from '@/domain/dates';
import { computeGpp } from '@/domain/log/air';
import { planJobDelete } from '@/services/changes';
import {
  type Change,
  CHILD_TABLE_NAMES,
  type ChildTableName,
  type Repository,
} from '@/services/ports/repository';
import type { JobRecords } from '@/types/records';
import { mapValues, sortBy } from 'es-toolkit';

export type ImportedJob = { job: { id: string } } & Partial<Record<ChildTableName, object[]>>;

const OPTIONAL_FIELDS: Record<keyof JobRecords, string[]> = {
  job: ['customerRef', 'siteAddress', 'metersUsed', 'siteNotes', 'completedAt'],
  zones: ['notes'],
  rooms: ['lengthFt', 'widthFt'],
  points: ['archivedAt'],
  visits: ['technician', 'notes'],
  airReadings: ['roomId', 'dryBulbF', 'inputValue'],
  moistureReadings: ['value'],
  equipmentCounts: ['dehus', 'airMovers', 'airScrubbers'],
  photos: ['visitId', 'roomId', 'pointId', 'caption'],
};
const CHILD_ID_FIELDS = ['id', 'zoneId', 'roomId', 'pointId', 'visitId'];
const ENDS_WITH_OFFSET = /[+-]\d\d:\d\d$/;

/** Replaces any stored job with the same id, and returns the records as stored. */
export async function importJob(repository: Repository, imported: ImportedJob): Promise<JobRecords> {
  const records = normalizeJob(imported);
  const existing = await repository.readJobRecords(records.job.id);
  await repository.applyChanges([...(existing ? planJobDelete(existing) : []), ...planJobInsert(records)]);
  return records;
}

export function planJobInsert(records: JobRecords): Change[] {
  const childInserts = CHILD_TABLE_NAMES.map(
    (table) => ({ type: 'insert', table, rows: records[table] }) as Change,
  );
  return [{ type: 'insert', table: 'jobs', rows: [records.job] }, ...childInserts];
}

/** Fills in optional and derived fields. Required fields are left to the database's constraints. */
function normalizeJob(imported: ImportedJob): JobRecords {
  const idPrefix = `${imported.job.id}-`;

  function normalizeRow(table: keyof JobRecords, row: object): object {
    const blankFields = Object.fromEntries(OPTIONAL_FIELDS[table].map((field) => [field, null]));
    const fields: Record<string, unknown> = { ...blankFields, ...row };
    return mapValues(fields, (value, field: string) => {
      if (typeof value !== 'string') return value;
      if (field.endsWith('At') && !ENDS_WITH_OFFSET.test(value)) return createTimestamp(new Date(value));
      // Scoping child ids to the job lets one set of records be imported under several job ids.
      const needsPrefix = table !== 'job' && CHILD_ID_FIELDS.includes(field) && !value.startsWith(idPrefix);
      return needsPrefix ? idPrefix + value : value;
    });
  }

  const tables = CHILD_TABLE_NAMES.map((table) => [
    table,
    (imported[table] ?? []).map((row) => normalizeRow(table, row)),
  ]);
  const records = { job: normalizeRow('job', imported.job), ...Object.fromEntries(tables) } as JobRecords;
  return {
    ...records,
    visits: sortBy(records.visits, [(visit) => getEpochMs(visit.visitedAt)]).map((visit, index) => ({
      ...visit,
      seq: index + 1,
    })),
    airReadings: records.airReadings.map((reading) => ({
      ...reading,
      computedGpp: computeGpp(reading, records.job.altitudeFt),
    })),
  };
}
