import { createDayFixture } from '../../../../test/fixtures/createDayFixture';
import type { DayApi } from '../dayApi';
import { createHttpDayApi } from '../httpDayApi';

const ORIGIN = 'https://europe.example';
const DAY = createDayFixture({ date: '2026-11-22' });
const MANIFEST = {
  edition: 'ru',
  firstDate: '2009-01-01',
  lastDate: '2026-11-22',
  version: 1,
  dayVersions: {},
};
const PORTAL_PAGE = '\n<!doctype html><title>Sign in to Wi-Fi</title>';

function createApi(body: BodyInit, init?: ResponseInit): DayApi {
  return createHttpDayApi(() => Promise.resolve(new Response(body, init)), ORIGIN);
}

function requestDay(api: DayApi) {
  return api.day('ru', '2026-11-22');
}

describe('a valid reply', () => {
  it('yields the day without unknown fields', async () => {
    expect(await requestDay(createApi(JSON.stringify({ ...DAY, laterField: 1 })))).toEqual(DAY);
  });

  it('yields the manifest', async () => {
    expect(await createApi(JSON.stringify(MANIFEST)).manifest('ru')).toEqual(MANIFEST);
  });

  it('yields null for an unpublished day', async () => {
    expect(await requestDay(createApi('{"error":"Not Found"}', { status: 404 }))).toBeNull();
  });
});

it('sends the edition and date, with no header and no cookie', async () => {
  const fetchUrl = jest.fn(() => Promise.resolve(new Response(JSON.stringify(DAY))));
  await requestDay(createHttpDayApi(fetchUrl, ORIGIN));
  expect(fetchUrl).toHaveBeenCalledWith('https://europe.example/v1/ru/days/2026-11-22', {
    credentials: 'omit',
    signal: expect.any(AbortSignal) as AbortSignal,
  });
});

describe('an invalid reply', () => {
  it.each([
    ['a portal page', PORTAL_PAGE, 200, 'received HTML'],
    ['a portal page with status 404', PORTAL_PAGE, 404, 'received HTML'],
    ['a server error', '{}', 503, 'received 503'],
    ['a truncated body', JSON.stringify(DAY).slice(0, 500), 200, 'JSON'],
    ['another date', JSON.stringify({ ...DAY, date: '2026-11-23' }), 200, 'received "2026-11-23"'],
    ['another edition', JSON.stringify({ ...DAY, edition: 'ro' }), 200, 'received "ro"'],
    ['unrelated JSON', '{"captive":true}', 200, 'feastTitle'],
  ])('to a day request is rejected: %s', async (_description, body, status, expectedMessage) => {
    await expect(requestDay(createApi(body, { status }))).rejects.toThrow(expectedMessage);
  });

  it('to a ping is rejected', async () => {
    await expect(createApi(PORTAL_PAGE).ping()).rejects.toThrow('received HTML');
  });

  it('with the manifest of another edition is rejected', async () => {
    await expect(createApi(JSON.stringify(MANIFEST)).manifest('ro')).rejects.toThrow('received "ru"');
  });
});

describe('a server that stalls in the body', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['ping', 3000, (api: DayApi) => api.ping()],
    ['day', 10_000, requestDay],
  ])('fails a %s request after %d ms', async (_route, timeoutMs, sendRequest) => {
    const onRejected = jest.fn();
    sendRequest(createApi(new ReadableStream())).catch(onRejected);
    await jest.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onRejected).toHaveBeenCalledTimes(1);
  });
});
