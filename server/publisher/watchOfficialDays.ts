import { setTimeout as sleep } from 'node:timers/promises';

import type { DateRange } from '../../src/core/date/dateRange';
import { DAY_MS, MINUTE_MS } from '../../src/core/date/durations';
import type { IsoDate } from '../../src/core/date/isoDate';
import { SourceUnavailableError } from '../official/circuitBreaker';
import { backfillDates, listBackfillDates, pollCurrentDays } from './publishOfficialDays';
import type { ReplyPublisher } from './replyPublisher';

/** A change is published within an hour even if one poll fails. */
const POLL_INTERVAL_MS = 20 * MINUTE_MS;
/** The minimum time between two attempts at an archive date that failed. */
const BACKFILL_INTERVAL_MS = DAY_MS;

/**
 * Polls the current days of `range` and backfills the earlier ones in the time between two polls.
 * Source failures are reported and retried; only a storage error ends the loop.
 */
export async function watchOfficialDays(
  publisher: ReplyPublisher,
  range: DateRange,
  waitForDelay: (delayMs: number) => Promise<void> = sleep,
): Promise<never> {
  await publisher.republishStoredReplies(range);

  let pendingDates = new Set<IsoDate>();
  let nextBackfillTime = 0;
  while (true) {
    const nextPollTime = Date.now() + POLL_INTERVAL_MS;
    if (pendingDates.size === 0 && Date.now() >= nextBackfillTime) {
      pendingDates = new Set(await listBackfillDates(publisher, range));
      nextBackfillTime = Date.now() + BACKFILL_INTERVAL_MS;
    }
    try {
      await pollCurrentDays(publisher, range);
      await backfillDates(publisher, pendingDates, nextPollTime);
    } catch (error) {
      if (!(error instanceof SourceUnavailableError)) throw error;
      publisher.run.reporter.reportError(
        `${error.message}; next poll at ${new Date(nextPollTime).toISOString()}`,
      );
    }
    await waitForDelay(Math.max(0, nextPollTime - Date.now()));
  }
}
