import { randomUUID } from 'node:crypto';

import type { ErrorCode } from '@semt/domain';
import type { AxiosResponse, Method } from 'axios';

import { createDevClient } from '../server/dev-client';
import { waitUntil } from './wait-until';

const REQUEST_TIMEOUT_MS = 15_000;

interface WriteRequest {
  method: Method;
  path: string;
  body?: unknown;
  /** A refusal that resolves to undefined. Any other refusal rejects. */
  toleratedCode?: ErrorCode;
}

/** Repeats a request, with one idempotency key, until the response has a status below 500. */
export class RetryingClient {
  writeCount = 0;
  /** The status of each attempt that had to be repeated; undefined when no response arrived. */
  readonly retriedStatuses: (number | undefined)[] = [];

  constructor(private readonly serverUrl: string) {}

  async sendWrite<Body>(caller: { sessionToken: string }, request: WriteRequest): Promise<Body> {
    const { method, path, toleratedCode } = request;
    const idempotencyKey = randomUUID();
    const { status, data } = await waitUntil(`${method} ${path} is answered`, () =>
      this.attemptRequest(caller.sessionToken, request, idempotencyKey),
    );

    if (status >= 400 && !(toleratedCode && data.error?.code === toleratedCode)) {
      throw new Error(`${method} ${path} answered status=${status}: ${JSON.stringify(data)}`);
    }
    this.writeCount += 1;
    return status < 400 ? data : (undefined as Body);
  }

  private async attemptRequest(
    sessionToken: string,
    { method, path, body }: WriteRequest,
    idempotencyKey: string,
  ): Promise<AxiosResponse | undefined> {
    const headers = { 'Idempotency-Key': idempotencyKey };
    const response = await createDevClient(this.serverUrl, sessionToken)
      .request({ method, url: path, data: body, headers, timeout: REQUEST_TIMEOUT_MS, validateStatus: () => true })
      .catch(() => undefined);
    if (response && response.status < 500) {
      return response;
    }
    this.retriedStatuses.push(response?.status);
    return undefined;
  }
}
