/** Writes the statements of each migration to JSON, because the app cannot read the SQL files. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

import { PROJECT_DIRECTORY } from './paths';

const migrationDirectory = path.join(PROJECT_DIRECTORY, 'drizzle');
const migrations = readMigrationFiles({ migrationsFolder: migrationDirectory }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(
  path.join(migrationDirectory, 'migrations.json'),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
