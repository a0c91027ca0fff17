/** Applies the generated migrations. `PRAGMA user_version` holds how many have been applied. */
import { UserFacingError } from '@/services/errors';

import { runTransaction, type SqlConnection } from './connection';
import generated from './migrations/migrations';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** SQL scripts, oldest first. */
export const MIGRATIONS: string[] = Object.values(generated.migrations);

/** Upgrades in one transaction, so that a failure leaves the database as it was. */
export async function migrateDatabase(connection: SqlConnection, migrations: string[]): Promise<void> {
  const [versionRow] = await connection.executeSql('PRAGMA user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new UserFacingError(
      'Your records were saved by a newer version of Dryline. Update the app to open them.',
    );
  }
  if (storedVersion === migrations.length) return;

  const statements = migrations.slice(storedVersion).flatMap((script) => script.split(STATEMENT_SEPARATOR));
  await runTransaction(connection, async () => {
    for (const statement of statements) await connection.executeSql(statement);
    await connection.executeSql(`PRAGMA user_version = ${migrations.length}`);
  });
}
