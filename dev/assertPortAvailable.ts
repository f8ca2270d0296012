import { once } from 'node:events';
import { createServer } from 'node:net';

import { hasErrorCode } from '../server/hasErrorCode';

/** Expo would skip its server on a busy port, and the other servers would fail only after publishing. */
export async function assertPortAvailable(name: string, host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (!hasErrorCode(error, 'EADDRINUSE')) throw error;
    throw new Error(`port ${port} (${name}) is already in use; stop the process that listens on it`);
  }
  await once(server.close(), 'close');
}
