import { execFileSync } from 'node:child_process';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

const PREVIEW_ROOT = path.join(__dirname, '../../../dev');
const EXPORT_DIRECTORY = path.join(PREVIEW_ROOT, '.expo/export');

/**
 * Exports the browser preview, serves it on a free loopback port and sets `PREVIEW_URL`.
 * A `PREVIEW_URL` that is already set names a running preview, which is used instead.
 * Returns the function that stops the server.
 */
export default async function startPreview(): Promise<() => Promise<void>> {
  const server = Fastify({ forceCloseConnections: true });
  if (process.env.PREVIEW_URL === undefined) {
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY],
      {
        cwd: PREVIEW_ROOT,
        stdio: 'pipe',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
    await server.register(fastifyStatic, { root: EXPORT_DIRECTORY });
    process.env.PREVIEW_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  }
  return () => server.close();
}
