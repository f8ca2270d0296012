import fastify from 'fastify';
import type { FastifyInstance } from 'fastify';

import { convertOldStyleToCivil } from '../../src/core/date/convertOldStyleToCivil';
import { addDays, getLocalDate, getOldStyleDate, isIsoDate } from '../../src/core/date/isoDate';
import type { IsoDate } from '../../src/core/date/isoDate';
import { createSampleReply } from './createSampleReply';
import { readReferenceReply } from './referenceDays';

/** How far ahead the official source publishes. */
const HORIZON_DAYS = 48;

export function getHorizonDate(): IsoDate {
  return addDays(getLocalDate(new Date()), HORIZON_DAYS);
}

/** The civil date; null unless `oldStyleDate` is an existing Julian date. */
function parseRequestDate(oldStyleDate: string): IsoDate | null {
  const date = convertOldStyleToCivil(oldStyleDate);
  return isIsoDate(date) && getOldStyleDate(date) === oldStyleDate ? date : null;
}

/** Serves the real days of the reference data, and a sample for every other date up to the horizon. */
export function createFakeOfficialApi(): FastifyInstance {
  const server = fastify();
  server.get<{ Params: { oldStyleDate: string } }>('/v1/events/:oldStyleDate', async (request, reply) => {
    const date = parseRequestDate(request.params.oldStyleDate);
    if (!date) return reply.code(404).send();

    const referenceReply = await readReferenceReply(date);
    if (referenceReply) return referenceReply;
    return date <= getHorizonDate() ? createSampleReply(date) : { content: '' };
  });
  return server;
}
