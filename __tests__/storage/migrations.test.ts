import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { migrateDatabase, MIGRATIONS } from '@/database/migrate';
import expectedVersion1 from '@/test/fixtures/database-v1.json';
import { storeJob } from '@/test/support/fake-adapters';
import { buildJob, sortRecords } from '@/test/support/job-builder';
import { NodeSqliteConnection, openNodeRepository } from '@/test/support/sqlite-connection';

let databasePath;
beforeEach(() => {
  databasePath = path.join(mkdtempSync(path.join(tmpdir(), 'dryline-')), 'dryline.db');
});
afterEach(() => rmSync(path.dirname(databasePath), { recursive: true }));

async function createDatabaseWithJob() {
  const connection = new NodeSqliteConnection(databasePath);
  await storeJob(await openNodeRepository(connection), buildJob());
  return connection;
}

test('a database of format version 1 opens whole', async () => {
  const connection = new NodeSqliteConnection();
  connection.database.exec(readFileSync(require.resolve('@/test/fixtures/database-v1.sql'), 'utf8'));
  const repository = await openNodeRepository(connection);
  expect(await repository.readSettings()).toMatchObject(expectedVersion1.settings);
  expect(sortRecords(await repository.readJobRecords('job'))).toMatchObject(expectedVersion1.records);
});

test('a new migration runs once and keeps the records', async () => {
  const connection = await createDatabaseWithJob();
  const migrations = [...MIGRATIONS, 'ALTER TABLE jobs ADD claim_number text'];
  await migrateDatabase(connection, migrations);
  await migrateDatabase(connection, migrations);
  expect(connection.dumpTables().jobs).toMatchObject([{ id: 'job', claim_number: null }]);
});

test('a failed migration leaves the file as it was', async () => {
  const connection = await createDatabaseWithJob();
  const expectedBytes = readFileSync(databasePath);
  await expect(
    migrateDatabase(connection, [...MIGRATIONS, 'DELETE FROM air_readings', 'NOT SQL']),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});

test('a database from a newer version is refused and left as it was', async () => {
  const connection = await createDatabaseWithJob();
  await connection.executeSql(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const expectedBytes = readFileSync(databasePath);
  await expect(openNodeRepository(connection)).rejects.toThrow('newer version of Dryline');
  expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});

test('a damaged database is refused and left as it was', async () => {
  await (await createDatabaseWithJob()).close();
  const damagedBytes = readFileSync(databasePath).fill(0xff, 0, 200);
  writeFileSync(databasePath, damagedBytes);
  await expect(openNodeRepository(new NodeSqliteConnection(databasePath))).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });
  expect(readFileSync(databasePath).equals(damagedBytes)).toBe(true);
});
