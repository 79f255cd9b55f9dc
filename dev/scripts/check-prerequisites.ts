// Runs before the tests, so that a missing prerequisite prints one instruction instead of failing every test.

import { exitWithError } from '@semt/server/setup-error';

import { findChromiumPath } from '../chromium';
import { createTemporaryDatabase, dropDatabase } from '../database/dev-database';

async function checkPrerequisites(): Promise<void> {
  await dropDatabase(await createTemporaryDatabase());
  findChromiumPath();
}

checkPrerequisites().catch(exitWithError);
