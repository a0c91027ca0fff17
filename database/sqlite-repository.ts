/** The repository on SQLite, through Drizzle's proxy driver. */
import { eq, inArray } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { chunk, omit, pick } from 'es-toolkit';

import type { PhotoFileStore } from '@/services/ports/files';
import { type Change, CHILD_TABLE_NAMES, type Repository } from '@/services/ports/repository';
import { createTaskQueue } from '@/services/task-queue';

import { runTransaction, type SqlConnection } from './connection';
import { selectJobProgress, selectJobRecords } from './job-queries';
import { migrateDatabase, MIGRATIONS } from './migrate';
import * as schema from './schema';

const SETTINGS_ROW_ID = 1;
/** Keeps a statement well under SQLite's limit of 32,766 bound parameters. */
const ROWS_PER_STATEMENT = 500;
const JOB_HEADER_COLUMNS = pick(schema.jobs, [
  'id',
  'name',
  'customerRef',
  'lossDate',
  'status',
  'updatedAt',
]);
const TABLES = { ...schema };

/** Migrates the database. On failure, closes `connection` and leaves the file untouched. */
export async function openSqliteRepository(
  connection: SqlConnection,
  photoFiles: PhotoFileStore,
): Promise<Repository> {
  try {
    // Migrations that rebuild a table need foreign keys off, and the pragma has no effect inside a transaction.
    await connection.executeSql('PRAGMA foreign_keys = OFF');
    await migrateDatabase(connection, MIGRATIONS);
    await connection.executeSql('PRAGMA foreign_keys = ON');
    // Overwrites deleted rows, so that a deleted job's text does not stay in the file.
    await connection.executeSql('PRAGMA secure_delete = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createRepository(connection, photoFiles);
}

function createRepository(connection: SqlConnection, photoFiles: PhotoFileStore): Repository {
  // The proxy driver reads `casing` only from its third argument.
  const database = drizzle(
    async (sql, params) => ({ rows: await connection.executeSql(sql, params) }),
    undefined,
    { casing: 'snake_case' },
  );
  // One connection cannot run overlapping transactions, and a read must not see an uncommitted write.
  const enqueueTask = createTaskQueue();
  const enqueueWrite = (runStatements: () => Promise<unknown>): Promise<void> =>
    enqueueTask(() => runTransaction(connection, runStatements));

  return {
    photoFiles,
    readSettings: () =>
      enqueueTask(async () => {
        const [row] = await database.select().from(schema.settings);
        return row ? omit(row, ['id']) : null;
      }),
    writeSettings: (settings) =>
      enqueueWrite(() =>
        database
          .insert(schema.settings)
          .values({ id: SETTINGS_ROW_ID, ...settings })
          .onConflictDoUpdate({ target: schema.settings.id, set: settings }),
      ),
    listJobHeaders: () => enqueueTask(() => database.select(JOB_HEADER_COLUMNS).from(schema.jobs)),
    readJobProgress: (jobIds) => enqueueTask(() => selectJobProgress(database, jobIds)),
    readJobRecords: (jobId) => enqueueTask(() => selectJobRecords(database, jobId)),
    readPendingCapture: () =>
      enqueueTask(async () => {
        const [row] = await database.select().from(schema.pendingCaptures);
        return row ?? null;
      }),
    listPhotoFileUris: () =>
      enqueueTask(async () => {
        const rows = await database.select({ fileUri: schema.photos.fileUri }).from(schema.photos);
        return rows.map((row) => row.fileUri);
      }),
    applyChanges: (changes) =>
      enqueueWrite(async () => {
        for (const change of changes) await executeChange(database, change);
      }),
    deleteAllRecords: () =>
      enqueueWrite(async () => {
        const tableNames = ['settings', 'pendingCaptures', 'jobs', ...CHILD_TABLE_NAMES] as const;
        for (const name of [...tableNames].reverse()) await database.delete(TABLES[name]);
      }),
  };
}

async function executeChange(database: SqliteRemoteDatabase, change: Change): Promise<void> {
  const table = TABLES[change.table];
  switch (change.type) {
    case 'insert':
      for (const rows of chunk<(typeof change.rows)[number]>(change.rows, ROWS_PER_STATEMENT))
        await database.insert(table).values(rows);
      return;
    case 'update':
      await database.update(table).set(change.values).where(eq(table.id, change.id));
      return;
    case 'delete':
      for (const ids of chunk(change.ids, ROWS_PER_STATEMENT))
        await database.delete(table).where(inArray(table.id, ids));
  }
}
