import { gzipSync } from 'node:zlib';

import { setUpStubSource } from '../../../test/server/stubSource';
import { SourceUnavailableError } from '../circuitBreaker';
import { createOfficialClient } from '../officialClient';
import type { OfficialClientOptions } from '../officialClient';

const DATE = '2027-01-08';
const REPLY = { content: '<p>Текст</p>', calendar_text: '<p>Память</p>' };
const OVERSIZED_TEXT = 'x'.repeat(3_000_000);
const source = setUpStubSource();

function createClient(overrides: Partial<OfficialClientOptions> = {}) {
  return createOfficialClient({ sourceUrl: source.url, requestIntervalMs: 0, ...overrides });
}

function failFirstRequest(handleFirstRequest: typeof source.handleRequest): void {
  source.handleRequest = (response, requestPath) => {
    if (source.requestPaths.length === 1) handleFirstRequest(response, requestPath);
    else response.end(JSON.stringify(REPLY));
  };
}

describe('replies', () => {
  it.each([
    ['2027-01-08', '/v1/events/2026-12-26'],
    ['2100-03-14', '/v1/events/2100-02-29'],
  ])('requests %s by its old-style date', async (date, expectedPath) => {
    await createClient()(date);
    expect(source.requestPaths).toEqual([expectedPath]);
  });

  it('accepts a source URL with a trailing slash', async () => {
    await createClient({ sourceUrl: `${source.url}/` })(DATE);
    expect(source.requestPaths).toEqual(['/v1/events/2026-12-26']);
  });

  it('preserves unknown fields', async () => {
    source.handleRequest = (response) => response.end(JSON.stringify({ ...REPLY, id: 7 }));
    expect(await createClient()(DATE)).toEqual({ ...REPLY, id: 7 });
  });

  it('treats 404 as unpublished', async () => {
    expect(await createClient()(DATE)).toBeNull();
  });

  it.each([
    '',
    'null',
    '{}',
    '{"content":null}',
    '{"content":" "}',
    '{"content":"<p>&nbsp;</p>"}',
    '{"content":"<p>&#160;&#x200b;</p>"}',
  ])('treats the body %j as unpublished', async (body) => {
    source.handleRequest = (response) => response.end(body);
    expect(await createClient()(DATE)).toBeNull();
  });

  it.each([
    ['<html>Maintenance</html>', 'not valid JSON'],
    ['{"content":"<p>Тек', 'not valid JSON'],
    ['{"content":7}', 'malformed (content'],
    ['"text"', 'malformed (body'],
  ])('rejects the body %j', async (body, expectedMessage) => {
    source.handleRequest = (response) => response.end(body);
    await expect(createClient()(DATE)).rejects.toThrow(expectedMessage);
  });

  it('rejects an oversized body before it ends, without a retry', async () => {
    source.handleRequest = (response) => response.write(OVERSIZED_TEXT);
    await expect(createClient()(DATE)).rejects.toThrow('size limit of 2 MB');
    expect(source.requestPaths).toHaveLength(1);
  });

  it('applies the size limit to the decompressed body', async () => {
    source.handleRequest = (response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(OVERSIZED_TEXT));
    await expect(createClient()(DATE)).rejects.toThrow('size limit of 2 MB');
  });
});

describe('retries', () => {
  it.each([408, 429, 502, 520])('retries after status %i', async (statusCode) => {
    failFirstRequest((response) => response.writeHead(statusCode).end());
    expect(await createClient()(DATE)).toEqual(REPLY);
  });

  it('does not retry after status 403', async () => {
    failFirstRequest((response) => response.writeHead(403).end());
    await expect(createClient()(DATE)).rejects.toThrow('403');
  });

  it('ignores a Retry-After that is neither seconds nor a date', async () => {
    failFirstRequest((response) => response.writeHead(429, { 'Retry-After': 'soon' }).end());
    expect(await createClient()(DATE)).toEqual(REPLY);
  });

  it('retries after the connection closes in mid-body', async () => {
    failFirstRequest((response) => response.write('{"content":', () => response.destroy()));
    expect(await createClient()(DATE)).toEqual(REPLY);
  });

  it('stops after three attempts', async () => {
    source.handleRequest = (response) => response.writeHead(500).end();
    await expect(createClient()(DATE)).rejects.toThrow('500');
    expect(source.requestPaths).toHaveLength(3);
  });

  it('times out when the source sends no headers', async () => {
    source.handleRequest = () => undefined;
    await expect(createClient({ timeoutMs: 50 })(DATE)).rejects.toThrow('timed out after 50 ms');
  });

  it('times out when the body stalls', async () => {
    source.handleRequest = (response) => response.write('{"content":');
    await expect(createClient({ timeoutMs: 200 })(DATE)).rejects.toThrow('timed out after 200 ms');
  });
});

describe('rate limit', () => {
  it('waits requestIntervalMs between requests', async () => {
    const fetchReply = createClient({ requestIntervalMs: 200 });
    const startTime = performance.now();
    await fetchReply('2027-01-08');
    await fetchReply('2027-01-09');
    expect(source.requestTimes[1]).toBeGreaterThan(startTime + 190);
  });

  it('waits for Retry-After before a retry', async () => {
    failFirstRequest((response) => response.writeHead(429, { 'Retry-After': '1' }).end());
    const startTime = performance.now();
    await createClient()(DATE);
    expect(source.requestTimes[1]).toBeGreaterThan(startTime + 990);
  });

  it.each(['3600', 'Fri, 01 Jan 2100 00:00:00 GMT'])(
    'sends no request during Retry-After: %s',
    async (value) => {
      source.handleRequest = (response) => response.writeHead(503, { 'Retry-After': value }).end();
      const fetchReply = createClient();
      await expect(fetchReply('2027-01-08')).rejects.toThrow(SourceUnavailableError);
      await expect(fetchReply('2027-01-09')).rejects.toThrow(SourceUnavailableError);
      expect(source.requestPaths).toHaveLength(1);
    },
  );
});
