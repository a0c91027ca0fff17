/** The SQLite connection that the repository runs on, and transactions over it. */

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeSql(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
}

/**
 * A full disk rolls the transaction back by itself. Drizzle's and Expo's helpers then fail on their
 * own ROLLBACK and report that instead of the real error, so this one checks first.
 */
export async function runTransaction(
  connection: SqlConnection,
  runStatements: () => Promise<unknown>,
): Promise<void> {
  await connection.executeSql('BEGIN IMMEDIATE');
  try {
    await runStatements();
    await connection.executeSql('COMMIT');
  } catch (error) {
    if (await connection.isInTransaction()) await connection.executeSql('ROLLBACK');
    throw error;
  }
}
