import { createTemporaryDatabase, dropDatabase } from '../../../dev/database/dev-database';
import { migrateDatabase } from '../src/database/migrate';
import { exitWithError } from '../src/setup-error';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase().catch(exitWithError);
  await migrateDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
