import path from 'node:path';

import cors from '@fastify/cors';
import staticFiles from '@fastify/static';
import fastify from 'fastify';
import type { FastifyInstance } from 'fastify';

import { createDayServer } from '../server/http/createDayServer';
import { createFakeOfficialApi } from './officialApi/createFakeOfficialApi';
import { DEV_PORTS } from './ports';
import { publishDevelopmentDays } from './publishDevelopmentDays';

const OUTPUT_DIRECTORY = path.join(__dirname, '../build/dev');
const SCRIPTURE_DIRECTORY = path.join(__dirname, '../assets/scripture');

interface Backend {
  officialApiUrl: string;
  closeServers: () => Promise<void>;
}

/** Runs the publisher against the fake API, then serves its output and the Scripture assets on `host`. */
export async function startBackend(host: string): Promise<Backend> {
  const officialApi = createFakeOfficialApi();
  const serversByPort = new Map<number, FastifyInstance>([
    [DEV_PORTS.europe, await createDayServer(OUTPUT_DIRECTORY)],
    [DEV_PORTS.russia, await createDayServer(OUTPUT_DIRECTORY)],
    [DEV_PORTS.scripture, fastify().register(staticFiles, { root: SCRIPTURE_DIRECTORY })],
  ]);
  async function closeServers(): Promise<void> {
    await Promise.all([officialApi, ...serversByPort.values()].map((server) => server.close()));
  }

  try {
    const officialApiUrl = await officialApi.listen({ host: '127.0.0.1', port: 0 });
    await publishDevelopmentDays(OUTPUT_DIRECTORY, officialApiUrl);
    for (const [port, server] of serversByPort) {
      // Only the browser preview needs CORS; the phone app does not.
      await server.register(cors, { exposedHeaders: ['ETag'] }).listen({ host, port });
    }
    return { officialApiUrl, closeServers };
  } catch (error) {
    await closeServers();
    throw error;
  }
}
