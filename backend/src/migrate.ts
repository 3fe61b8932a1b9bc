import { z } from 'zod';

import { databaseUrlSchema, parseEnvironment } from './core/config.js';
import { migrateDatabase } from './db/migrator.js';

const { DATABASE_URL } = parseEnvironment(
  z.object({ DATABASE_URL: databaseUrlSchema }),
  process.env,
);
await migrateDatabase(DATABASE_URL);
process.stdout.write('The database is up to date.\n');
