import { hash, randomBytes } from 'node:crypto';

export function createSecretToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Only this hash is stored, so that a copy of the database contains no usable token. */
export function hashSecretToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
