import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, beforeEach, describe } from 'vitest';

import { createTestClient } from '../../apps/server/test/test-client';
import { startTestServer } from '../../apps/server/test/test-server';
import { createFakeApi } from './fake-api';
import { createFakeData } from './fake-data';

// Each file defines the tests of one feature, which then run against both implementations.
const contracts = import.meta.glob('./test/*-contract.ts', { eager: true, import: 'default' });

const testServer = await startTestServer();

let fakeApi;
const fakeServer = createServer((request, response) => fakeApi(request, response)).listen(0, '127.0.0.1');
await once(fakeServer, 'listening');
afterAll(() => void fakeServer.close());

describe.each(['server', 'fake API'])('%s', (implementation) => {
  // A test arranges records on `testServer` and copies them into `fakeData`; `guest` and `user` call the API under test.
  const api = {
    testServer,
    async addPlace(fields) {
      const { id } = await testServer.createTestPlace(fields);
      const { body: place } = await testServer.guest.get(`/places/${id}`);
      api.fakeData.places.push(place);
      return place;
    },
  };

  beforeEach(async () => {
    api.fakeData = { ...createFakeData(), clock: testServer.clock };
    fakeApi = createFakeApi(api.fakeData);
    const isServer = implementation === 'server';
    api.guest = isServer ? testServer.guest : createTestClient(fakeServer);
    api.user = isServer ? await testServer.createTestUser() : createTestClient(fakeServer, 'any-token');
  });

  Object.values(contracts).forEach((defineContract) => defineContract(api));
});
