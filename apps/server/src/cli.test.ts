import { execFile } from 'node:child_process';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../../dev/database/dev-database';
import { createFileWriter, createNode } from '../test/import-fixtures';
import { startTestServer } from '../test/test-server';

const { pool, databaseUrl } = await startTestServer();
const writeInputFile = await createFileWriter();

function runCli(cliArguments, url = databaseUrl) {
  const nodeArguments = ['--import', 'tsx', path.join(import.meta.dirname, 'cli.ts'), ...cliArguments];
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, { env: { DATABASE_URL: url } }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

it('prints the summary of an import', async () => {
  const elements = [createNode(1, { amenity: 'cafe', name: 'Erguvan' }), createNode(2, { amenity: 'cafe' })];

  const { exitCode, stdout } = await runCli(['import-osm', await writeInputFile('places.json', { elements })]);

  expect(exitCode).toBe(0);
  expect(stdout).toContain('Places: 1 added, 0 updated, 0 unchanged, 0 archived, 0 merged, 1 skipped');
});

it('reports a failure in one line with exit code 1', async () => {
  expect(await runCli(['import-bus-stops', 'missing.csv'])).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'missing.csv: The file does not exist. Nothing was changed.\n',
  });
});

it('grants the operator role to the normalised address', async () => {
  await runCli(['grant-operator', ' YONETICI@Semt.test']);

  expect((await pool.query('select email from operators')).rows).toEqual([{ email: 'yonetici@semt.test' }]);
});

it('asks for migrate on an empty database, and applies it', async () => {
  const emptyDatabaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(emptyDatabaseUrl));

  expect(await runCli(['grant-operator', 'yonetici@semt.test'], emptyDatabaseUrl)).toMatchObject({
    exitCode: 1,
    stderr: 'The database lacks migration 0001_places.sql. Run "npm run cli -- migrate" first.\n',
  });
  expect((await runCli(['migrate'], emptyDatabaseUrl)).stdout).toContain('Applied 0001_places, 0002_geography');
});
