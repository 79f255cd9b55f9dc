import { createPrivateKey, type KeyObject } from 'node:crypto';
import { existsSync } from 'node:fs';

import { z } from 'zod';

import { SetupError } from './setup-error';

export const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE',
});

export const portSchema = z.coerce.number().int().min(0).max(65_535);

/** Validates `variables`, where an empty value counts as unset. The error names each variable but not its value. */
export function parseEnvironment<Environment>(
  schema: z.ZodType<Environment>,
  variables: NodeJS.ProcessEnv,
): Environment {
  const definedVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = schema.safeParse(definedVariables, { reportInput: true });
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, input, message }) => `${path.join('.')}: ${input === undefined ? 'is not set' : message}`,
    );
    throw new SetupError(`Invalid configuration (see .env.example). ${problems.join('; ')}`);
  }
  return result.data;
}

/** Reads the process environment, and `.env` in the working directory for variables that it does not set. */
export function loadEnvironment<Environment>(schema: z.ZodType<Environment>): Environment {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  return parseEnvironment(schema, process.env);
}

type WithVariables<Environment, Name extends keyof Environment> = { [Key in Name]-?: NonNullable<Environment[Key]> };

/** For an optional feature whose variables belong together. The error names those of `names` that are not set. */
export function requireVariables<Environment, Name extends keyof Environment>(
  featureName: string,
  environment: Environment,
  names: Name[],
): WithVariables<Environment, Name> {
  const missingNames = names.filter((name) => environment[name] === undefined);
  if (missingNames.length > 0) {
    throw new SetupError(`${featureName} also needs ${missingNames.join(', ')} (see .env.example).`);
  }
  return environment as WithVariables<Environment, Name>;
}

export function parsePrivateKey(variableName: string, pem: string): KeyObject {
  try {
    return createPrivateKey(pem);
  } catch {
    throw new SetupError(`${variableName} must be a private key in PEM format, with its line breaks.`);
  }
}
