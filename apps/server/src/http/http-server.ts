import { once } from 'node:events';
import { createServer, IncomingMessage, ServerResponse, type Server } from 'node:http';

import type { Express } from 'express';

import { SetupError } from '../setup-error';

const IDLE_CONNECTION_CHECK_MS = 100;

/** Returns a subclass of `base` whose instances are created with `prototype`. */
function createSubclass<Base extends NewableFunction>(base: Base, prototype: object): Base {
  function Subclass(this: object, ...parameters: unknown[]): void {
    Reflect.apply(base, this, parameters);
  }
  Subclass.prototype = prototype;
  return Subclass as unknown as Base;
}

export function createHttpServer(app: Express): Server {
  return createServer(
    {
      // Express gives each request and response these prototypes. Creating them so avoids a prototype change, which
      // would make V8 discard its inline caches on every request.
      IncomingMessage: createSubclass(IncomingMessage, app.request),
      ServerResponse: createSubclass(ServerResponse, app.response),
      headersTimeout: 20_000,
      // Long enough for a photo upload on a slow mobile connection.
      requestTimeout: 120_000,
      // Longer than a proxy's usual 60 s, so that the proxy never reuses a connection that the server is closing.
      keepAliveTimeout: 65_000,
    },
    app,
  );
}

export async function listenOnPort(server: Server, port: number, host?: string): Promise<void> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new SetupError(`Cannot listen on port ${port} (${(error as Error).message}). Set another port in .env.`);
  }
}

/** Stops accepting connections, and resolves once the requests in flight have been answered. */
export async function closeHttpServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle at that moment; the rest would stay until keepAliveTimeout.
  server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
  await once(server.close(), 'close');
  clearInterval(timer);
}
