import fastify from 'fastify';
import type { FastifyInstance } from 'fastify';

import { convertJulianToDayNumber } from '../../src/core/date/dayNumber';
import {
  addDays,
  formatIsoDate,
  getLocalDate,
  getOldStyleDate,
  isIsoDate,
  splitIsoDate,
} from '../../src/core/date/isoDate';
import type { IsoDate } from '../../src/core/date/isoDate';
import { createSampleReply } from './createSampleReply';
import { readReferenceReply } from './referenceDays';

/** How far ahead the official source publishes. */
const HORIZON_DAYS = 48;

export function getHorizonDate(): IsoDate {
  return addDays(getLocalDate(new Date()), HORIZON_DAYS);
}

/** Null unless `oldStyleDate` is an existing Julian date. */
function convertToCivilDate(oldStyleDate: string): IsoDate | null {
  const { year, month, day } = splitIsoDate(oldStyleDate);
  const date = formatIsoDate(convertJulianToDayNumber(year, month, day));
  return isIsoDate(date) && getOldStyleDate(date) === oldStyleDate ? date : null;
}

/** Serves the real days of the reference data, and a sample for every other date up to the horizon. */
export function createFakeOfficialApi(): FastifyInstance {
  const server = fastify();
  server.get<{ Params: { oldStyleDate: string } }>('/v1/events/:oldStyleDate', async (request, reply) => {
    const date = convertToCivilDate(request.params.oldStyleDate);
    if (!date) return reply.code(404).send();

    const referenceReply = await readReferenceReply(date);
    if (referenceReply) return referenceReply;
    return date <= getHorizonDate() ? createSampleReply(date) : { content: '' };
  });
  return server;
}
