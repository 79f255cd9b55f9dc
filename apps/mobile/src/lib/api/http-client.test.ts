import { onlineManager } from '@tanstack/react-query';

import { translateError } from '@/i18n/translate-error';
import { startSession, useSessionStore } from '@/store/session-store';

import { serveFakeApi } from '../../../test/fake-api-server';
import '../../../test/network';
import { httpClient } from './http-client';

const api = serveFakeApi();

it('has a timeout of 15 seconds', async () => {
  const { config } = await httpClient.get('/health');

  expect(config.timeout).toBe(15_000);
});

it('reports a timeout as "No connection"', async () => {
  api.overrides.get('/health', () => undefined);

  expect(await httpClient.get('/health', { timeout: 10 }).catch(translateError)).toBe('No connection');
});

describe('on a network without internet access', () => {
  beforeEach(() => onlineManager.setOnline(false));
  afterEach(() => onlineManager.setOnline(true));

  it.each(['post', 'put', 'patch', 'delete'])('rejects a %s request without sending it', async (method) => {
    await expect(httpClient.request({ method, url: '/me' })).rejects.toMatchObject({ code: 'no_connection' });

    expect(api.requests).toEqual([]);
  });

  it('still attempts a read', async () => {
    expect((await httpClient.get('/health')).status).toBe(200);
  });
});

it.each([
  ['code_expired', 'This code has expired.'],
  ['code_of_a_newer_server', 'Something went wrong on our side. Please try again.'],
])('translates the error code %s', async (code, expectedText) => {
  api.overrides.get('/health', (_request, response) => response.status(409).json({ error: { code, message: 'id=7' } }));

  expect(await httpClient.get('/health').catch(translateError)).toBe(expectedText);
});

it('keeps the session after a 401 that did not come from the API', async () => {
  api.overrides.get('/health', (_request, response) => response.status(401).send('<h1>Hotel Wi-Fi</h1>'));
  startSession(api.session);

  await expect(httpClient.get('/health')).rejects.toMatchObject({ code: 'service_unavailable' });

  expect(useSessionStore.getState().session).toEqual(api.session);
});
