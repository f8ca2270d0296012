import { dayEntrySchema } from '../../core/day/dayEntry';
import { manifestSchema } from '../../core/day/manifest';
import type { DayApi } from './dayApi';

const PING_TIMEOUT_MS = 3000;
const REQUEST_TIMEOUT_MS = 10_000;
const HTTP_OK = 200;
const HTTP_NOT_FOUND = 404;

interface Reply {
  url: string;
  status: number;
  body: string;
}

function parseReply({ url, status, body }: Reply): unknown {
  if (status !== HTTP_OK) throw new Error(`status of ${url} must be ${HTTP_OK}, received ${status}`);
  return JSON.parse(body);
}

function assertField({ url }: Reply, fieldName: string, actual: string, expected: string): void {
  if (actual !== expected)
    throw new Error(`${fieldName} of ${url} must be "${expected}", received "${actual}"`);
}

export function createHttpDayApi(fetchUrl: typeof fetch, origin: string): DayApi {
  async function readReply(url: string, signal: AbortSignal): Promise<Reply> {
    const response = await fetchUrl(url, { credentials: 'omit', signal });
    const body = await response.text();
    // A captive portal answers every URL with a page of its own, under any status.
    if (response.headers.get('content-type')?.includes('html') || /^\s*</.test(body)) {
      throw new Error(`body of ${url} must be JSON, received HTML with status ${response.status}`);
    }
    return { url, status: response.status, body };
  }

  /** `timeoutMs` covers the connection, the headers and the whole body. */
  function requestPath(path: string, timeoutMs: number): Promise<Reply> {
    const url = `${origin}/v1/${path}`;
    const controller = new AbortController();
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new Error(`request for ${url} timed out after ${timeoutMs} ms`));
        controller.abort();
      }, timeoutMs);
      readReply(url, controller.signal)
        .finally(() => clearTimeout(timer))
        .then(resolve, reject);
    });
  }

  return {
    ping: async () => {
      parseReply(await requestPath('ping', PING_TIMEOUT_MS));
    },
    manifest: async (edition) => {
      const reply = await requestPath(`${edition}/manifest`, REQUEST_TIMEOUT_MS);
      const manifest = manifestSchema.parse(parseReply(reply));
      assertField(reply, 'edition', manifest.edition, edition);
      return manifest;
    },
    day: async (edition, date) => {
      const reply = await requestPath(`${edition}/days/${date}`, REQUEST_TIMEOUT_MS);
      if (reply.status === HTTP_NOT_FOUND) return null;
      const day = dayEntrySchema.parse(parseReply(reply));
      assertField(reply, 'edition', day.edition, edition);
      assertField(reply, 'date', day.date, date);
      return day;
    },
  };
}
