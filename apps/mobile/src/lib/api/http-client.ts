import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { i18n } from '@/i18n/i18n';
import { recordServerDate } from '@/store/server-clock-store';
import { endSession, useSessionStore } from '@/store/session-store';

import { convertToRequestError, RequestError } from './request-error';
import { getServerUrl } from './server-url';

const REQUEST_TIMEOUT_MS = 15_000;

/** Joins a list with commas, as the server expects, and leaves out empty values. */
function serializeParams(params: Record<string, unknown>): string {
  const entries = Object.entries(params).map(([name, value]) => [name, String(value ?? '')]);
  return new URLSearchParams(entries.filter(([, value]) => value !== '')).toString();
}

function getAuthorization(): string | undefined {
  const { session } = useSessionStore.getState();
  return session ? `Bearer ${session.sessionToken}` : undefined;
}

function prepareRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  // On a network without internet access a write would otherwise fail only after REQUEST_TIMEOUT_MS.
  if (config.method !== 'get' && !onlineManager.isOnline()) {
    throw new AxiosError(`url=${config.url} was not sent, because the phone is offline`, AxiosError.ERR_NETWORK);
  }
  config.baseURL = getServerUrl();
  config.headers.set('Authorization', getAuthorization());
  config.headers.set('Accept-Language', i18n.language);
  return config;
}

/** A reply that was in flight at sign-out must neither reach the next account nor end its session. */
function assertSameSession(config: InternalAxiosRequestConfig | undefined): void {
  if (config && config.headers.Authorization !== getAuthorization()) {
    throw new RequestError('session_changed', `The session changed while url=${config.url} was in flight`);
  }
}

function handleResponse(response: AxiosResponse): AxiosResponse {
  assertSameSession(response.config);
  recordServerDate(response.headers.date);
  return response;
}

function handleFailure(failure: AxiosError): never {
  assertSameSession(failure.config);
  const error = convertToRequestError(failure);
  if (error.status === 401 && getAuthorization()) {
    endSession({ isExpired: true });
  }
  throw error;
}

/** Rejects with a RequestError. */
export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: serializeParams });

// Synchronous, so that a request carries the session of the moment when it was made.
httpClient.interceptors.request.use(prepareRequest, null, { synchronous: true });
httpClient.interceptors.response.use(handleResponse, handleFailure);
