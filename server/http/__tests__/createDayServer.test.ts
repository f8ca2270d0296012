import { mkdirSync } from 'node:fs';

import type { FastifyInstance } from 'fastify';

import type { DayEntry } from '../../../src/core/day/dayEntry';
import { createDayFixture, createSectionFixtures } from '../../../test/fixtures/createDayFixture';
import { setUpTemporaryOutput } from '../../../test/server/temporaryOutput';
import { runPublisher } from '../../publisher/publishRun';
import { createDayServer } from '../createDayServer';

const DAY_URL = '/v1/ru/days/2026-11-22';
const output = setUpTemporaryOutput();
let server: FastifyInstance;

function publishDay(overrides: Partial<DayEntry> = {}): Promise<void> {
  return runPublisher(output, async ({ store }) => {
    await store.writeDay(createDayFixture(overrides));
    await store.writeManifest();
  });
}

async function sendRequest(url: string, headers: Record<string, string> = {}) {
  const response = await fetch(server.listeningOrigin + url, { headers });
  return {
    statusCode: response.status,
    headers: Object.fromEntries(response.headers),
    body: await response.text(),
  };
}

beforeEach(async () => {
  await publishDay();
  server = await createDayServer(output.outputDirectory);
  await server.listen({ host: '127.0.0.1', port: 0 });
});

afterEach(async () => {
  await server.close();
  jest.restoreAllMocks();
});

it('answers a ping that no cache may store', async () => {
  const { statusCode, headers } = await sendRequest('/v1/ping');
  expect([statusCode, headers['cache-control']]).toEqual([200, 'no-store']);
});

it.each([DAY_URL, '/v1/ru/manifest'])('serves %s as JSON', async (url) => {
  const response = await sendRequest(url);
  expect(response.headers['content-type']).toBe('application/json; charset=utf-8');
  expect(response.body).toBe(output.readText(`${url}.json`));
});

it('compresses with gzip on request', async () => {
  const response = await sendRequest(DAY_URL, { 'Accept-Encoding': 'br, gzip' });
  expect(response.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  expect(response.body).toBe(output.readText(`${DAY_URL}.json`));
});

it('answers 304 without a body when the ETag matches', async () => {
  const { etag = '' } = (await sendRequest(DAY_URL)).headers;
  const response = await sendRequest(DAY_URL, { 'If-None-Match': etag, 'Accept-Encoding': 'gzip' });
  expect([response.statusCode, response.body]).toEqual([304, '']);
});

it('serves a corrected day despite the earlier ETag', async () => {
  const { etag = '' } = (await sendRequest(DAY_URL)).headers;
  await publishDay({ tone: 7 });
  const response = await sendRequest(DAY_URL, { 'If-None-Match': etag });
  expect(JSON.parse(response.body)).toMatchObject({ tone: 7 });
});

it.each([
  '/v1/ru/days/2026-11-23',
  '/v1/ru/days/2026-02-30',
  '/v1/ru/days/..%2Fmanifest',
  '/v1/ro/manifest',
  '/v1/en/manifest',
  '/.publisher/ru/replies/2026-11-22.json',
  '/',
])('answers %s with a 404 that no cache may store', async (url) => {
  const { statusCode, headers } = await sendRequest(url);
  expect([statusCode, headers['cache-control']]).toEqual([404, 'no-store']);
});

it('logs a read error without the client address', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  mkdirSync(output.getPath('v1/ru/days/2026-11-23.json'));
  const response = await sendRequest('/v1/ru/days/2026-11-23');
  expect(JSON.parse(response.body)).toEqual({ error: 'Internal Server Error' });
  expect(logError.mock.calls).toEqual([[expect.stringMatching(/^\/v1\/:edition\/days\/:date: EISDIR/)]]);
  expect(logError.mock.calls.join()).not.toContain('127.0.0.1');
});

it('sends only complete bodies while a day is being replaced', async () => {
  const bodies: string[] = [];
  let isPublishing = true;
  async function requestRepeatedly(): Promise<void> {
    while (isPublishing) bodies.push((await sendRequest(DAY_URL)).body);
  }
  const clients = Array.from({ length: 8 }, requestRepeatedly);

  const publishedBodies = [output.readText(`${DAY_URL}.json`)];
  for (let index = 0; index < 20; index += 1) {
    await publishDay({ sections: createSectionFixtures('Образец', index % 2 === 0 ? 100 : 1) });
    publishedBodies.push(output.readText(`${DAY_URL}.json`));
  }
  isPublishing = false;
  await Promise.all(clients);

  expect(new Set(bodies).size).toBeGreaterThan(1);
  expect(bodies.filter((body) => !publishedBodies.includes(body))).toEqual([]);
});
