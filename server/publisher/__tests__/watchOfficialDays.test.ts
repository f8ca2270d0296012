import { HOUR_MS } from '../../../src/core/date/durations';
import { FakeReplySource } from '../../../test/server/fakeReplySource';
import { setUpFakeDate } from '../../../test/server/setUpFakeDate';
import { setUpTemporaryOutput } from '../../../test/server/temporaryOutput';
import { SourceUnavailableError } from '../../official/circuitBreaker';
import { FULL_ARCHIVE_RANGE } from '../publishOfficialDays';
import { watchOfficialDays } from '../watchOfficialDays';

const TODAY = '2026-11-22';

setUpFakeDate(new Date(2026, 10, 22, 9));
const output = setUpTemporaryOutput();
let source: FakeReplySource;

beforeEach(() => {
  source = new FakeReplySource(output);
  source.addReplies([TODAY]);
  // Two seconds a request, so that the backfill from 2009 takes almost four hours.
  source.onRequest = () => jest.setSystemTime(Date.now() + 2000);
});

/** Calls `changeSource` after the first cycle, and stops at the first poll that is due an hour after the start. */
async function watchForOneHour(changeSource: () => void): Promise<void> {
  const endTime = Date.now() + HOUR_MS;
  const stopError = new Error('end of test');
  function waitForDelay(delayMs: number): Promise<void> {
    changeSource();
    jest.setSystemTime(Date.now() + delayMs);
    return Date.now() < endTime ? Promise.resolve() : Promise.reject(stopError);
  }
  await expect(
    source.runPublisher((publisher) => watchOfficialDays(publisher, FULL_ARCHIVE_RANGE, waitForDelay)),
  ).rejects.toBe(stopError);
}

it('publishes a new day within an hour while the backfill is unfinished', async () => {
  await watchForOneHour(() => source.addReplies(['2027-01-09']));
  expect(output.readManifest().lastDate).toBe('2027-01-09');
  expect(source.requestedDates).not.toContain('2009-01-01');
});

it('publishes a correction within an hour', async () => {
  await watchForOneHour(() => source.addReplies([TODAY], 'вторая редакция'));
  expect(output.readBodyHtml(TODAY)).toContain('вторая редакция');
});

it('continues the backfill between polls', async () => {
  source.addReplies(['2023-06-01']);
  await watchForOneHour(() => undefined);
  expect(output.readManifest().firstDate).toBe('2023-06-01');
});

it('polls again after the source was unavailable', async () => {
  source.replies.set(TODAY, new SourceUnavailableError('connection refused'));
  await watchForOneHour(() => source.addReplies([TODAY]));
  expect(output.errorMessages).toEqual([
    expect.stringContaining('unavailable: connection refused; next poll'),
  ]);
  expect(output.listDates()).toEqual([TODAY]);
});

it('does not repeat a failed archive date in every cycle', async () => {
  source.replies.set('2026-06-01', new Error('HTTP 500'));
  await watchForOneHour(() => undefined);
  expect(output.errorMessages).toEqual(['2026-06-01: HTTP 500']);
});
