/** `SqlConnection` over expo-sqlite's async API. */
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './connection';

const DATABASE_NAME = 'dryline.db';

export async function openExpoConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeSql: (sql, params = []) => executeStatement(database, sql, params),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  params: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  let rows: SqlValue[][];
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
    rows = await result.getAllAsync();
  } catch (error) {
    // Finalizing a failed statement repeats its error in vaguer words, which must not replace this one.
    await Promise.allSettled([statement.finalizeAsync()]);
    throw error;
  }
  await statement.finalizeAsync();
  return rows;
}
