/** The storage interface: rows in, rows out. Business rules live in the services above it. */
import type { Job, JobRecords, PendingCapture, Settings, Timestamp } from '@/types/records';

import type { PhotoFileStore } from './files';

export type ChildTableName = Exclude<keyof JobRecords, 'job'>;

export type TableRows = { [Name in ChildTableName]: JobRecords[Name][number] } & {
  jobs: Job;
  pendingCaptures: PendingCapture;
};

export type TableName = keyof TableRows;

/** Parents before children, which is the order for inserts; deletes run in reverse. */
export const CHILD_TABLE_NAMES = [
  'zones',
  'rooms',
  'points',
  'visits',
  'airReadings',
  'moistureReadings',
  'equipmentCounts',
  'photos',
] as const satisfies ChildTableName[];

export type TableChange<Name extends TableName> =
  | { type: 'insert'; table: Name; rows: TableRows[Name][] }
  | { type: 'update'; table: Name; id: string; values: Partial<TableRows[Name]> }
  | { type: 'delete'; table: Name; ids: string[] };

export type Change = { [Name in TableName]: TableChange<Name> }[TableName];

export type JobHeader = Pick<Job, 'id' | 'name' | 'customerRef' | 'lossDate' | 'status' | 'updatedAt'>;

export interface JobProgress {
  jobId: string;
  visitCount: number;
  lastVisitedAt: Timestamp | null;
  /** One entry per unarchived point, with its last non-blank reading. */
  points: { goalValue: number; latestValue: number | null }[];
}

export interface Repository {
  readSettings(): Promise<Settings | null>;
  writeSettings(settings: Settings): Promise<void>;
  listJobHeaders(): Promise<JobHeader[]>;
  /** One entry per id, in the same order. */
  readJobProgress(jobIds: string[]): Promise<JobProgress[]>;
  readJobRecords(jobId: string): Promise<JobRecords | null>;
  readPendingCapture(): Promise<PendingCapture | null>;
  listPhotoFileUris(): Promise<string[]>;
  /** Applies all of `changes` in order, or none. Rejects a change that leaves a dangling reference. */
  applyChanges(changes: Change[]): Promise<void>;
  /** Deletes every row, including the settings. */
  deleteAllRecords(): Promise<void>;
  photoFiles: PhotoFileStore;
}
