import { setTimeout as sleep } from 'node:timers/promises';

import ky, { HTTPError } from 'ky';

import { getOldStyleDate } from '../../src/core/date/isoDate';
import { SourceUnavailableError } from './circuitBreaker';
import type { FetchReply } from './circuitBreaker';
import { assertReplySize, InvalidReplyError, parseReplyBody } from './officialReply';

export const OFFICIAL_API_URL = 'https://api.patriarchia.ru';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_LIMIT = 2;
/** A longer `Retry-After` ends the run instead of suspending it. */
const MAX_RETRY_AFTER_MS = 120_000;

export interface OfficialClientOptions {
  sourceUrl: string;
  /** The minimum time between the starts of two requests, retries included. */
  requestIntervalMs: number;
  /** The deadline of one attempt, from connecting to the last byte of the body. */
  timeoutMs?: number;
}

/** Counts decompressed bytes and cancels the download as soon as they exceed the limit. */
async function readLimitedBody(body: AsyncIterable<Uint8Array>): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    assertReplySize(byteCount);
    chunks.push(chunk);
  }
  return new Uint8Array(Buffer.concat(chunks));
}

/** Reads the body within the attempt, so that a stalled or truncated body is retried too. */
async function fetchBuffered(request: RequestInfo | URL, timeoutMs: number): Promise<Response> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(request, { signal });
    return new Response(response.body && (await readLimitedBody(response.body)), response);
  } catch (error) {
    throw signal.aborted ? new Error(`request timed out after ${timeoutMs} ms`) : error;
  }
}

/** `Retry-After` is a number of seconds or an HTTP date. Returns 0 when it is absent or invalid. */
function getRetryAfterMs(response: Response): number {
  const value = response.headers.get('Retry-After') ?? '';
  return (/^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now()) || 0;
}

function isTransientError(error: Error): boolean {
  if (error instanceof HTTPError) {
    const { status } = error.response;
    return status === 408 || status === 429 || status >= 500;
  }
  return !(error instanceof InvalidReplyError || error instanceof SourceUnavailableError);
}

export function createOfficialClient(options: OfficialClientOptions): FetchReply {
  const { sourceUrl, requestIntervalMs, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  let nextRequestTime = 0;

  function getRequestDelayMs(): number {
    return Math.ceil(nextRequestTime - performance.now());
  }

  function assertShortDelay(): void {
    const delayMs = getRequestDelayMs();
    if (delayMs > MAX_RETRY_AFTER_MS) {
      throw new SourceUnavailableError(
        `Retry-After allows the next request in ${Math.ceil(delayMs / 1000)} s`,
      );
    }
  }

  /** `Retry-After` delays the retries of this date and the following dates alike. */
  async function fetchRateLimited(request: RequestInfo | URL): Promise<Response> {
    assertShortDelay();
    if (getRequestDelayMs() > 0) await sleep(getRequestDelayMs());
    nextRequestTime = performance.now() + requestIntervalMs;

    const response = await fetchBuffered(request, timeoutMs);
    if (!response.ok)
      nextRequestTime = Math.max(nextRequestTime, performance.now() + getRetryAfterMs(response));
    assertShortDelay();
    return response;
  }

  const api = ky.create({
    prefixUrl: sourceUrl,
    headers: { Accept: 'application/json', 'User-Agent': 'Canonarch-Publisher/1.0' },
    timeout: false,
    fetch: fetchRateLimited,
    retry: { limit: RETRY_LIMIT, shouldRetry: ({ error }) => isTransientError(error) },
  });

  return async (date) => {
    try {
      const response = await api.get(`v1/events/${getOldStyleDate(date)}`);
      return parseReplyBody(await response.arrayBuffer());
    } catch (error) {
      if (error instanceof HTTPError && error.response.status === 404) return null;
      throw error;
    }
  };
}
