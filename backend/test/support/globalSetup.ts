import type { TestProject } from 'vitest/node';

import { migrateDatabase } from '../../src/db/migrator.js';
import { createTestDatabase } from './databases.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTestDatabase('template0');
  await migrateDatabase(template.url);
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
