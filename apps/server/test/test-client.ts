import type { Server } from 'node:http';

import supertest from 'supertest';

/** Returns an HTTP client that asks for English and, given `sessionToken`, is signed in. */
export function createTestClient(server: Server, sessionToken?: string) {
  const client = supertest.agent(server).set('Accept-Language', 'en');
  return sessionToken ? client.auth(sessionToken, { type: 'bearer' }) : client;
}
