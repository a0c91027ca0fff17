import Database from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/database/connection';
import { openSqliteRepository } from '@/database/sqlite-repository';

import { InMemoryPhotoFiles } from './in-memory-repository';

/** Real SQLite under Jest, where expo-sqlite's native module cannot run. */
export class NodeSqliteConnection implements SqlConnection {
  readonly database;

  constructor(filePath = ':memory:') {
    this.database = new Database(filePath);
  }

  async executeSql(sql: string, params: SqlValue[] = []) {
    const statement = this.database.prepare(sql);
    if (statement.reader) return statement.raw().all(params);
    statement.run(params);
    return [];
  }

  async isInTransaction() {
    return this.database.inTransaction;
  }

  async close() {
    this.database.close();
  }

  /** Every row of every table, by table name. */
  dumpTables() {
    const tableNames = this.database
      .prepare("SELECT name FROM sqlite_master WHERE type = 'table'")
      .pluck()
      .all();
    return Object.fromEntries(
      tableNames.map((name) => [name, this.database.prepare(`SELECT * FROM "${name}" ORDER BY id`).all()]),
    );
  }
}

export function openNodeRepository(connection = new NodeSqliteConnection()) {
  return openSqliteRepository(connection, new InMemoryPhotoFiles());
}
