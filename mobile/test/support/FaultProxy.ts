import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { text } from 'node:stream/consumers';

import type { ErrorCode } from '../../src/types/api';

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  body: string;
}

export interface ErrorResponse {
  status: number;
  code?: ErrorCode;
  retryAfterSeconds?: number;
}

export interface HeldResponse {
  /** Resolves once the server has handled the request. */
  arrived: Promise<void>;
  release(): void;
}

interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/** Returns the reply for the device, or null to close its connection. */
export type Fault = (forward: () => Promise<Reply>) => Promise<Reply | null>;

/** The network between one test device and the test server. Each fault applies to one request. */
export class FaultProxy {
  readonly requests: RecordedRequest[] = [];
  /** What the server answered, whether or not the device received it. */
  readonly responses: (Reply & { path: string })[] = [];
  /** false leaves WebSocket handshakes unanswered, so that no server event starts a sync. */
  isRealtimeEnabled = true;
  private readonly faults: { path: string; fault: Fault }[] = [];
  private readonly sockets = new Set<Duplex>();
  private readonly server = http
    .createServer((request, response) => {
      this.handleRequest(request, response).catch(() => response.destroy());
    })
    .on('connection', socket => this.sockets.add(socket))
    .on('upgrade', (request, socket) => this.handleUpgrade(request, socket));

  constructor(private readonly serverUrl: string) {
    // An idle timeout could close a connection just as a request reuses it.
    this.server.keepAliveTimeout = 0;
  }

  /** Returns the proxy's URL. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  dropConnections(): void {
    this.sockets.forEach(socket => socket.destroy());
  }

  async close(): Promise<void> {
    this.dropConnections();
    await once(this.server.close(), 'close');
  }

  getRequests(path: string): RecordedRequest[] {
    return this.requests.filter(request => request.path === path);
  }

  /** Answers without asking the server. Status 504 is a timeout to the app. */
  failNext(
    path: string,
    { status, code, retryAfterSeconds }: ErrorResponse,
  ): void {
    const error = { code: code ?? 'internal_error', message: 'Injected fault' };
    this.addFault(path, async () => ({
      status,
      headers: { 'retry-after': String(retryAfterSeconds ?? '') },
      body: JSON.stringify({ error }),
    }));
  }

  passNext(path: string): void {
    this.addFault(path, forward => forward());
  }

  /** The server handles the request, but the device gets no response. */
  dropNextResponse(path: string): void {
    this.addFault(path, forward => forward().then(() => null));
  }

  holdNextResponse(path: string): HeldResponse {
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));
    const arrived = new Promise<void>(resolve =>
      this.addFault(path, async forward => {
        const reply = await forward();
        resolve();
        await released;
        return reply;
      }),
    );
    return { arrived, release };
  }

  addFault(path: string, fault: Fault): void {
    this.faults.push({ path, fault });
  }

  private async handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const url = new URL(String(request.url), this.serverUrl);
    const body = await text(request);
    this.requests.push({
      method: String(request.method),
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body,
    });
    const forward = async () => {
      const serverReply = await this.forwardRequest(url, request, body);
      this.responses.push({ ...serverReply, path: url.pathname });
      return serverReply;
    };
    const index = this.faults.findIndex(({ path }) => path === url.pathname);
    const [match] = index === -1 ? [] : this.faults.splice(index, 1);
    const reply = await (match ? match.fault(forward) : forward());
    if (reply) {
      response.writeHead(reply.status, reply.headers).end(reply.body);
    } else {
      response.destroy();
    }
  }

  private async forwardRequest(
    url: URL,
    { method, headers }: IncomingMessage,
    body: string,
  ): Promise<Reply> {
    const upstream = http.request(url.href, {
      method,
      headers: { ...headers, 'accept-encoding': 'identity' },
      agent: false,
    });
    const [response] = await once(upstream.end(body), 'response');
    return {
      status: response.statusCode,
      headers: { 'retry-after': response.headers['retry-after'] ?? '' },
      body: await text(response),
    };
  }

  private handleUpgrade(request: IncomingMessage, socket: Duplex): void {
    socket.on('error', () => socket.destroy());
    if (!this.isRealtimeEnabled) {
      return;
    }
    const { hostname, port } = new URL(this.serverUrl);
    const upstream = connect(Number(port), hostname);
    this.sockets.add(upstream);
    upstream.on('error', () => socket.destroy());
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    upstream.write(
      `GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`,
    );
    socket.pipe(upstream).pipe(socket);
  }
}
