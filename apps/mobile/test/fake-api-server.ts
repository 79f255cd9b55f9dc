import { once } from 'node:events';
import { createServer } from 'node:http';

import express from 'express';

import { createFakeApi } from '../../../dev/fake-api/fake-api';
import { createFakeData } from '../../../dev/fake-api/fake-data';
import { TEST_START_TIME } from '../../server/test/test-clock';

/**
 * Serves the in-memory API to the app until the test file ends. Call it at the top of the file. Before each test:
 * - `data` is empty, with its clock at Thursday 7 January 2027, 12:00 in Istanbul;
 * - `session` signs in as `data.user`;
 * - `requests` is an empty log of Express requests;
 * - `overrides` is an Express router without routes, which answers before the API.
 */
export function serveFakeApi() {
  const api = {
    /** Returns the logged requests for `path`, whatever their query. */
    listRequests(path) {
      return api.requests.filter(({ originalUrl }) => originalUrl.split('?')[0] === path);
    },
    /** The next POST to `path` takes effect, and its connection closes before the response. */
    dropNextResponse(path) {
      let isDropped = false;
      api.overrides.post(path, (request, response, next) => {
        if (!isDropped) {
          isDropped = true;
          response.json = () => request.socket.destroy();
        }
        next();
      });
    },
  };
  let app;
  const server = createServer((request, response) => app(request, response));

  function recordRequest(request, _response, next) {
    api.requests.push(request);
    next();
  }

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    api.data = createFakeData();
    api.data.clock.setTime(new Date(TEST_START_TIME));
    api.session = { sessionToken: 'test-token', userId: api.data.user.id };
    api.requests = [];
    api.overrides = express.Router();
    app = express().use(recordRequest, api.overrides, createFakeApi(api.data));
  });
  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });
  return api;
}
