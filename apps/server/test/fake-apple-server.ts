import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { afterAll, beforeEach } from 'vitest';

import { AppleClient } from '../src/adapters/apple-client';
import { TEST_START_TIME } from './test-clock';

const ISSUER = 'https://appleid.apple.com';
const SETTINGS = { teamId: 'TEAM123456', bundleId: 'test.semt.app', keyId: 'KEY1234567' };
const START_TIME_SECONDS = Date.parse(TEST_START_TIME) / 1000;

const identityKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

async function requireClientSecret({ body }, response, next) {
  const { protectedHeader } = await jwtVerify(body.client_secret, clientKeys.publicKey, {
    algorithms: ['ES256'],
    issuer: SETTINGS.teamId,
    subject: body.client_id,
    audience: ISSUER,
    requiredClaims: ['iat', 'exp'],
    currentDate: new Date(TEST_START_TIME),
  });
  const isKnownClient = protectedHeader.kid === SETTINGS.keyId && body.client_id === SETTINGS.bundleId;
  return isKnownClient ? next() : response.status(400).json({ error: 'invalid_client' });
}

/** Serves Apple's key, token and revocation endpoints on loopback until the test file ends. */
export async function startFakeAppleServer() {
  const identityTokensByCode = new Map();
  const state = { isAvailable: true, revokedTokens: [] };
  beforeEach(() => void Object.assign(state, { isAvailable: true, revokedTokens: [] }));

  const app = express().use(express.urlencoded());
  app.use((_request, response, next) => (state.isAvailable ? next() : response.sendStatus(503)));
  app.get('/auth/keys', (_request, response) => {
    response.json({ keys: [{ ...identityKeys.publicKey.export({ format: 'jwk' }), kid: 'identity', alg: 'RS256' }] });
  });
  app.post('/auth/token', requireClientSecret, ({ body }, response) => {
    const identityToken = identityTokensByCode.get(body.code);
    return body.grant_type === 'authorization_code' && identityTokensByCode.delete(body.code)
      ? response.json({ id_token: identityToken, refresh_token: `refresh-${body.code}` })
      : response.status(400).json({ error: 'invalid_grant' });
  });
  app.post('/auth/revoke', requireClientSecret, ({ body }, response) => {
    state.revokedTokens.push(body.token);
    response.end();
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => void server.close());

  function createClient(overrides = {}) {
    const settings = { ...SETTINGS, privateKey: clientKeys.privateKey, ...overrides };
    return new AppleClient(settings, `http://127.0.0.1:${server.address().port}`);
  }

  /** Requests a nonce through `guest`, and returns the credentials that Apple's dialog gives the app for it. */
  async function authorizeUser(guest, claims = {}, signingKey = identityKeys.privateKey) {
    const { nonce } = (await guest.post('/auth/apple/nonce')).body;
    const identityToken = await new SignJWT({
      iss: ISSUER,
      aud: SETTINGS.bundleId,
      exp: START_TIME_SECONDS + 3600,
      sub: 'apple-user',
      email: 'gezgin@semt.test',
      email_verified: true,
      nonce,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'identity' })
      .sign(signingKey);
    const authorizationCode = randomUUID();
    identityTokensByCode.set(authorizationCode, identityToken);
    return { identityToken, authorizationCode, nonce };
  }

  return Object.assign(state, { createClient, authorizeUser });
}
