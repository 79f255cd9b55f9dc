import { generateKeyPairSync } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import http from 'node:http';
import http2 from 'node:http2';
import type { AddressInfo, Server, Socket } from 'node:net';
import { json } from 'node:stream/consumers';

import selfsigned from 'selfsigned';

interface RecordedRequest {
  path: string | undefined;
  headers: http.IncomingHttpHeaders;
  body: unknown;
}

interface ScriptedResponse {
  status: number;
  headers?: Record<string, string>;
  body?: object;
}

/** A fake APNs or FCM server on loopback. */
export class FakePushServer {
  requests: RecordedRequest[] = [];
  /** Each is used once, in order. After them, every request succeeds. */
  responses: ScriptedResponse[] = [];
  port = 0;
  private readonly requestEvents = new EventEmitter().setMaxListeners(0);
  private readonly sockets: Socket[] = [];

  constructor(
    private readonly server: Server,
    private readonly successBody?: object,
  ) {
    server.on('request', (request, response) => this.handleRequest(request, response).catch(() => response.destroy()));
    server.on('connection', (socket) => this.sockets.push(socket));
  }

  /** After a stop, it listens on the same port again. */
  async startListening(): Promise<this> {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
    return this;
  }

  waitForRequest(path: string): Promise<unknown> {
    return once(this.requestEvents, path, { signal: AbortSignal.timeout(60_000) });
  }

  stopListening(): void {
    this.server.close();
    this.sockets.splice(0).forEach((socket) => socket.destroy());
  }

  private async handleRequest(request: http.IncomingMessage, response: http.ServerResponse): Promise<void> {
    this.requests.push({ path: request.url, headers: request.headers, body: await json(request) });
    this.requestEvents.emit(String(request.url));
    const { status, headers, body } = this.responses.shift() ?? { status: 200, body: this.successBody };
    response.writeHead(status, headers).end(body && JSON.stringify(body));
  }
}

export function createSigningKey(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Serves HTTP/2 over TLS for the host name localhost. A client must trust `certificate`. */
export async function startFakeApns(): Promise<{ apnsServer: FakePushServer; certificate: string }> {
  const { private: key, cert } = await selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const apnsServer = await new FakePushServer(http2.createSecureServer({ key, cert })).startListening();
  return { apnsServer, certificate: cert };
}

export function startFakeFcm(): Promise<FakePushServer> {
  return new FakePushServer(http.createServer(), { name: 'projects/semt-test/messages/1' }).startListening();
}
