// Fails when a build in one of the argument directories contains a module from dev/, or a Hermes bundle is too large.

import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_HERMES_BUNDLE_BYTES = 8_000_000;

function listFiles(directory, extension) {
  const fileNames = readdirSync(directory, { recursive: true }).filter((name) => name.endsWith(extension));
  return fileNames.map((name) => path.join(directory, name));
}

function isDevModule(source) {
  return /(^|\/)dev\//.test(source) && !source.includes('node_modules/');
}

for (const directory of process.argv.slice(2)) {
  const sources = listFiles(directory, '.map').flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources);
  assert.notEqual(sources.length, 0, `directory=${directory} has no source maps`);
  assert.deepEqual(sources.filter(isDevModule), []);
  console.log(`${path.basename(directory)}: ${sources.length} modules, none from dev/`);

  for (const bundle of listFiles(directory, '.hbc')) {
    const { size } = statSync(bundle);
    assert.ok(size < MAX_HERMES_BUNDLE_BYTES, `bundle=${bundle} has ${size} bytes, limit ${MAX_HERMES_BUNDLE_BYTES}`);
    console.log(`${path.relative(directory, bundle)}: ${size} bytes`);
  }
}
