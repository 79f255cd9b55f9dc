import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { loadEnvironment } from '@semt/server/environment';
import { SetupError } from '@semt/server/setup-error';
import { z } from 'zod';

const programEnvironmentSchema = z.object({
  NGINX_BIN_DIRECTORY: z.string().optional(),
  SEAWEEDFS_BIN_DIRECTORY: z.string().optional(),
  POSTGRES_BIN_DIRECTORY: z.string().optional(),
});

export type Programs = Record<'nginx' | 'weed' | 'initdb' | 'postgres' | 'pgDump' | 'pgRestore', string>;

function findProgram(name: string, variableName: keyof typeof programEnvironmentSchema.shape): string {
  const directory = loadEnvironment(programEnvironmentSchema)[variableName];
  const program = directory ? path.resolve(directory, name) : name;
  const { error } = spawnSync(program, ['--help']);
  if (error) {
    throw new SetupError(`Cannot run ${name} (${error.message}). Add its directory to PATH, or set ${variableName}.`);
  }
  return program;
}

export function findPrograms(): Programs {
  return {
    nginx: findProgram('nginx', 'NGINX_BIN_DIRECTORY'),
    weed: findProgram('weed', 'SEAWEEDFS_BIN_DIRECTORY'),
    initdb: findProgram('initdb', 'POSTGRES_BIN_DIRECTORY'),
    postgres: findProgram('postgres', 'POSTGRES_BIN_DIRECTORY'),
    pgDump: findProgram('pg_dump', 'POSTGRES_BIN_DIRECTORY'),
    pgRestore: findProgram('pg_restore', 'POSTGRES_BIN_DIRECTORY'),
  };
}
