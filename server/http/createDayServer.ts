import fs from 'node:fs/promises';
import { STATUS_CODES } from 'node:http';

import compress from '@fastify/compress';
import etag from '@fastify/etag';
import fastify from 'fastify';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

import { editionSchema, isoDateSchema } from '../../src/core/day/dayEntry';
import { ignoreMissingFile } from '../storage/files';
import { getDateFilePath, getDayDirectory, getManifestPath } from '../storage/outputPaths';

const REQUEST_TIMEOUT_MS = 30_000;
/** Covers most days. At this size a zlib stream for each response costs more than the compression. */
const MAX_SYNC_GZIP_BYTES = 65_536;

const manifestParametersSchema = z.object({ edition: editionSchema });
const dayParametersSchema = z.object({ edition: editionSchema, date: isoDateSchema });

/**
 * Length, ETag and body all come from one read of the file. A static-file plugin calls stat and then open,
 * and sends a truncated body when the publisher replaces the file between the two.
 */
async function sendJsonFile(reply: FastifyReply, filePath: string): Promise<FastifyReply> {
  const body = await fs.readFile(filePath).catch(ignoreMissingFile);
  if (!body) return sendError(reply, 404);
  return reply.type('application/json; charset=utf-8').header('Cache-Control', 'no-cache').send(body);
}

function sendError(reply: FastifyReply, statusCode: number): FastifyReply {
  return reply.code(statusCode).header('Cache-Control', 'no-store').send({ error: STATUS_CODES[statusCode] });
}

/** Serves the published files of `rootDirectory`. Fastify's logger stays off: it records client addresses. */
export async function createDayServer(rootDirectory: string): Promise<FastifyInstance> {
  const server = fastify({ logger: false, requestTimeout: REQUEST_TIMEOUT_MS });
  // The ETag is weak because the gzip and identity encodings share it.
  await server.register(etag, { weak: true });
  await server.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_GZIP_BYTES,
  });

  server.get('/v1/ping', (_request, reply) => reply.header('Cache-Control', 'no-store').send({ ok: true }));

  server.get('/v1/:edition/manifest', async (request, reply) => {
    const { data } = manifestParametersSchema.safeParse(request.params);
    if (!data) return sendError(reply, 404);
    return sendJsonFile(reply, getManifestPath(rootDirectory, data.edition));
  });

  server.get('/v1/:edition/days/:date', async (request, reply) => {
    const { data } = dayParametersSchema.safeParse(request.params);
    if (!data) return sendError(reply, 404);
    return sendJsonFile(reply, getDateFilePath(getDayDirectory(rootDirectory, data.edition), data.date));
  });

  server.setNotFoundHandler((_request, reply) => sendError(reply, 404));
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const statusCode = error.statusCode ?? 500;
    if (statusCode >= 500) console.error(`${request.routeOptions.url}: ${error.message}`);
    return sendError(reply, statusCode);
  });
  return server;
}
