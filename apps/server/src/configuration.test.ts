import { expect, it } from 'vitest';

import { configurationSchema } from './configuration';
import { parseEnvironment } from './environment';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://semt:secret@localhost:5432/semt',
  PUBLIC_URL: 'https://semt.test/',
  SUPPORT_EMAIL: 'destek@semt.test',
  DATA_CONTROLLER: 'Semt A.Ş.',
  SMTP_URL: 'smtp://localhost:2525',
};

function parseConfiguration(overrides) {
  return parseEnvironment(configurationSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

it('needs only the required variables', () => {
  expect(parseConfiguration({})).toMatchObject({ PORT: 3000, PUBLIC_URL: 'https://semt.test' });
});

it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (variableName) => {
  expect(() => parseConfiguration({ [variableName]: '' })).toThrow(`${variableName}: is not set`);
});

it.each([
  ['PUBLIC_URL', 'http://semt.test', 'PUBLIC_URL: must use https'],
  ['PUBLIC_URL', 'https://semt.test/api', 'PUBLIC_URL: must not have a path'],
  ['DATABASE_URL', 'mysql://localhost/semt', 'DATABASE_URL: must have the form'],
  ['PORT', 'eighty', 'PORT: '],
])('refuses %s=%s', (variableName, value, expectedMessage) => {
  expect(() => parseConfiguration({ [variableName]: value })).toThrow(expectedMessage);
});
