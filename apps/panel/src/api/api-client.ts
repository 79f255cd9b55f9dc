import { errorResponseSchema } from '@semt/domain';
import type { z } from 'zod';

import { i18n } from '@/i18n/i18n';

import { RequestError } from './request-error';
import { recordServerDate } from './server-clock';
import { endSession, getSession } from './session';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

interface RequestOptions {
  method?: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Empty values are left out. */
  query?: Record<string, string>;
  headers?: Record<string, string>;
  json?: unknown;
  upload?: Blob | FormData;
}

function buildRequest(
  path: string,
  { method, query = {}, json, upload, ...options }: RequestOptions,
  sessionToken: string | null,
): Request {
  const headers = new Headers({ 'Accept-Language': i18n.language, ...options.headers });
  if (sessionToken) {
    headers.set('Authorization', `Bearer ${sessionToken}`);
  }
  if (json) {
    headers.set('Content-Type', 'application/json');
  }
  const url = new URL(path, location.origin);
  url.search = new URLSearchParams(Object.entries(query).filter(([, value]) => value)).toString();
  const signal = AbortSignal.timeout(upload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
  return new Request(url, { method, headers, signal, body: upload ?? JSON.stringify(json) });
}

async function readError(response: Response): Promise<RequestError> {
  // A proxy's error page is not JSON.
  const { data } = errorResponseSchema.safeParse(await response.json().catch(() => null));
  const { code = 'service_unavailable', message = `status=${response.status}`, details } = data?.error ?? {};
  return new RequestError(code, message, response.status, details);
}

export async function sendRequest(path: string, options: RequestOptions): Promise<Response> {
  const { sessionToken } = getSession();
  const response = await fetch(buildRequest(path, options, sessionToken)).catch((error: Error) => {
    throw new RequestError('no_connection', `path=${path} got no response: ${error.message}`);
  });
  // A late 401 for an earlier session must not end the current one.
  if (response.status === 401 && sessionToken === getSession().sessionToken) {
    endSession({ isExpired: true });
  }
  if (!response.ok) {
    throw await readError(response);
  }
  recordServerDate(response.headers.get('Date'));
  return response;
}

export async function requestJson<Body>(
  schema: z.ZodType<Body>,
  path: string,
  options: RequestOptions = {},
): Promise<Body> {
  const response = await sendRequest(path, options);
  return schema.parse(await response.json());
}
