import { once } from 'node:events';
import { createServer } from 'node:http';
import type { ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

type RequestHandler = (response: ServerResponse, requestPath: string) => void;

interface StubSource {
  url: string;
  requestPaths: string[];
  /** The `performance.now()` of each request. */
  requestTimes: number[];
  handleRequest: RequestHandler;
}

/** Registers hooks that run a loopback HTTP server during each test. It answers 404 by default. */
export function setUpStubSource(): StubSource {
  const sendNotFound: RequestHandler = (response) => response.writeHead(404).end();
  const source: StubSource = { url: '', requestPaths: [], requestTimes: [], handleRequest: sendNotFound };
  const server = createServer(({ url = '' }, response) => {
    source.requestPaths.push(url);
    source.requestTimes.push(performance.now());
    source.handleRequest(response, url);
  });

  beforeEach(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    Object.assign(source, { url, requestPaths: [], requestTimes: [], handleRequest: sendNotFound });
  });
  afterEach(async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  });
  return source;
}
