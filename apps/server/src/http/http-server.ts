import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

import { SetupError } from '../setup-error';

const IDLE_CONNECTION_CHECK_MS = 100;

export function createHttpServer(app: RequestListener): Server {
  return createServer(
    {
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
