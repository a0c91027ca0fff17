/** The repository as an in-memory map per table, with a switch that makes every write fail. */
import { keyBy, pick, sortBy } from 'es-toolkit';

import { applyChangeToRows } from '@/services/changes';
import { SQLITE_FULL_TEXT } from '@/services/errors';
import type { PhotoFileStore } from '@/services/ports/files';
import {
  type Change,
  CHILD_TABLE_NAMES,
  type Repository,
  type TableName,
  type TableRows,
} from '@/services/ports/repository';
import type { Settings } from '@/types/records';

type Tables = { [Name in TableName]: Record<string, TableRows[Name]> };

const REFERENCED_TABLES = {
  jobId: 'jobs',
  zoneId: 'zones',
  roomId: 'rooms',
  pointId: 'points',
  visitId: 'visits',
};

export class InMemoryPhotoFiles implements PhotoFileStore {
  /** The source URI of each stored file. */
  readonly files = new Map<string, string>();
  isStorageFull = false;

  async saveFile(sourceUri: string, fileUri: string) {
    // A real copy is not atomic, so a failed one leaves a partial file.
    this.files.set(fileUri, sourceUri);
    if (this.isStorageFull) throw new Error(SQLITE_FULL_TEXT);
  }

  async deleteFile(fileUri: string) {
    this.files.delete(fileUri);
  }

  async listFiles() {
    return [...this.files.keys()];
  }

  async resolveUri(fileUri: string) {
    return this.files.has(fileUri) ? `file:///documents/${fileUri}` : null;
  }
}

export class InMemoryRepository implements Repository {
  readonly photoFiles = new InMemoryPhotoFiles();
  isStorageFull = false;
  private settings: Settings | null = null;
  private tables = createEmptyTables();

  async readSettings() {
    return this.settings;
  }

  async writeSettings(settings: Settings) {
    this.assertStorageAvailable();
    this.settings = settings;
  }

  async listJobHeaders() {
    return Object.values(this.tables.jobs).map((job) =>
      pick(job, ['id', 'name', 'customerRef', 'lossDate', 'status', 'updatedAt']),
    );
  }

  async readJobProgress(jobIds: string[]) {
    return jobIds.map((jobId) => {
      const { visits, points, moistureReadings } = this.selectChildRows(jobId);
      const readings = sortBy(moistureReadings, [(reading) => this.tables.visits[reading.visitId].seq]);
      return {
        jobId,
        visitCount: visits.length,
        lastVisitedAt: sortBy(visits, ['seq']).at(-1)?.visitedAt ?? null,
        points: points
          .filter((point) => !point.archived)
          .map((point) => ({
            goalValue: point.goalValue,
            latestValue:
              readings.findLast((reading) => reading.pointId === point.id && reading.value !== null)?.value ??
              null,
          })),
      };
    });
  }

  async readJobRecords(jobId: string) {
    const job = this.tables.jobs[jobId];
    return job ? { job, ...this.selectChildRows(jobId) } : null;
  }

  async readPendingCapture() {
    return Object.values(this.tables.pendingCaptures)[0] ?? null;
  }

  async listPhotoFileUris() {
    return Object.values(this.tables.photos).map((photo) => photo.fileUri);
  }

  async applyChanges(changes: Change[]) {
    this.assertStorageAvailable();
    const tables = { ...this.tables };
    for (const change of changes) {
      const rows = applyChangeToRows(Object.values(tables[change.table]), change);
      Object.assign(tables, { [change.table]: keyBy(rows, (row) => row.id) });
      if (Object.keys(tables[change.table]).length < rows.length)
        throw new Error(`UNIQUE constraint failed: ${change.table}.id`);
    }
    assertReferencesExist(tables);
    this.tables = tables;
  }

  async deleteAllRecords() {
    this.assertStorageAvailable();
    this.settings = null;
    this.tables = createEmptyTables();
  }

  private assertStorageAvailable() {
    if (this.isStorageFull) throw new Error(SQLITE_FULL_TEXT);
  }

  private selectChildRows(jobId: string) {
    const { zones, rooms, points, visits, airReadings, moistureReadings, equipmentCounts, photos } =
      this.tables;
    const isInJob = (row: { jobId: string }) => row.jobId === jobId;
    const isInJobVisit = (row: { visitId: string }) => isInJob(visits[row.visitId]);
    return {
      zones: Object.values(zones).filter(isInJob),
      rooms: Object.values(rooms).filter(isInJob),
      points: Object.values(points).filter((point) => isInJob(rooms[point.roomId])),
      visits: Object.values(visits).filter(isInJob),
      airReadings: Object.values(airReadings).filter(isInJobVisit),
      moistureReadings: Object.values(moistureReadings).filter(isInJobVisit),
      equipmentCounts: Object.values(equipmentCounts).filter(isInJobVisit),
      photos: Object.values(photos).filter(isInJob),
    };
  }
}

function createEmptyTables() {
  return Object.fromEntries(
    ['jobs', 'pendingCaptures', ...CHILD_TABLE_NAMES].map((name) => [name, {}]),
  ) as Tables;
}

function assertReferencesExist(tables: Tables) {
  for (const row of CHILD_TABLE_NAMES.flatMap((name) => Object.values(tables[name]))) {
    for (const [field, table] of Object.entries(REFERENCED_TABLES)) {
      if (row[field] && !tables[table][row[field]])
        throw new Error(`FOREIGN KEY constraint failed: ${field} of row ${row.id}`);
    }
  }
}
