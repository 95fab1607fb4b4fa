import { createTemporaryDatabase, dropTemporaryDatabase } from '../../dev/dev_database.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  await migrateDatabase(templateDatabaseUrl);
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropTemporaryDatabase(templateDatabaseUrl);
}
