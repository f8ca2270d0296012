import { listDates } from '../../../src/core/date/isoDate';
import { addCircuitBreaker, SourceUnavailableError } from '../circuitBreaker';
import type { FetchReply } from '../circuitBreaker';
import { InvalidReplyError } from '../officialReply';

/** Requests each date of March 2026 and returns the first that reports an unavailable source. */
async function findUnavailableDate(fetchReply: FetchReply): Promise<string | null> {
  const fetchWithBreaker = addCircuitBreaker(fetchReply);
  for (const date of listDates('2026-03-01', '2026-03-31')) {
    const result = await fetchWithBreaker(date).catch((error: unknown) => error);
    if (result instanceof SourceUnavailableError) return date;
  }
  return null;
}

it('opens on the third consecutive network failure', async () => {
  expect(await findUnavailableDate(() => Promise.reject(new Error('refused')))).toBe('2026-03-03');
});

it('opens on the tenth consecutive invalid reply', async () => {
  expect(await findUnavailableDate(() => Promise.reject(new InvalidReplyError('HTML')))).toBe('2026-03-10');
});

it('opens when the source fails in mid-run', async () => {
  const fetchReply = jest.fn().mockResolvedValueOnce(null).mockRejectedValue(new Error('refused'));
  expect(await findUnavailableDate(fetchReply)).toBe('2026-03-04');
});

it('stays closed while the source still answers for an earlier date', async () => {
  const fetchReply: FetchReply = (date) =>
    date === '2026-03-01' ? Promise.resolve(null) : Promise.reject(new Error('HTTP 500'));
  expect(await findUnavailableDate(fetchReply)).toBeNull();
});
