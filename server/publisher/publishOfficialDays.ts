import type { DateRange } from '../../src/core/date/dateRange';
import { addDays, getLocalDate, listDates } from '../../src/core/date/isoDate';
import type { IsoDate } from '../../src/core/date/isoDate';
import { FIRST_ARCHIVE_DATE } from '../../src/core/day/manifest';
import { SourceUnavailableError } from '../official/circuitBreaker';
import { DateJournal } from '../storage/dateJournal';
import type { ReplyPublisher } from './replyPublisher';

export const FULL_ARCHIVE_RANGE: DateRange = { firstDate: FIRST_ARCHIVE_DATE, lastDate: '9999-12-31' };

/** The dates within this many days of today are requested on every run, to find new and corrected days. */
const POLL_RADIUS_DAYS = 60;
/** Polling also extends this far past the last published date, because the source's horizon varies. */
const LOOKAHEAD_DAYS = 7;

function getEarlierDate(left: IsoDate, right: IsoDate): IsoDate {
  return left < right ? left : right;
}

function getLaterDate(left: IsoDate, right: IsoDate): IsoDate {
  return left > right ? left : right;
}

function getFirstPolledDate(range: DateRange): IsoDate {
  const referenceDate = getEarlierDate(getLocalDate(new Date()), range.lastDate);
  return getLaterDate(range.firstDate, addDays(referenceDate, -POLL_RADIUS_DAYS));
}

async function getLastPolledDate({ run }: ReplyPublisher, range: DateRange): Promise<IsoDate> {
  const today = getLocalDate(new Date());
  const lastPublishedDate = (await run.store.listDates()).at(-1) ?? today;
  const horizon = getLaterDate(addDays(today, POLL_RADIUS_DAYS), addDays(lastPublishedDate, LOOKAHEAD_DAYS));
  return getEarlierDate(range.lastDate, horizon);
}

/** Requests the recent and upcoming dates of `range`, and continues for as long as the source has more. */
export async function pollCurrentDays(publisher: ReplyPublisher, range: DateRange): Promise<void> {
  let firstDate = getFirstPolledDate(range);
  let lastDate = await getLastPolledDate(publisher, range);
  while (firstDate <= lastDate) {
    await publisher.run.publishBatch(`${firstDate} to ${lastDate}`, listDates(firstDate, lastDate), (date) =>
      publisher.publishDate(date),
    );
    firstDate = addDays(lastDate, 1);
    lastDate = await getLastPolledDate(publisher, range);
  }
}

/** The dates of `range` before the polled ones that have no accepted reply and were never absent, newest first. */
export async function listBackfillDates(publisher: ReplyPublisher, range: DateRange): Promise<IsoDate[]> {
  const acceptedDates = new Set(await publisher.listAcceptedDates());
  const absentDates = await openAbsentJournal(publisher).readDates();
  return listDates(range.firstDate, addDays(getFirstPolledDate(range), -1))
    .filter((date) => !acceptedDates.has(date) && !absentDates.has(date))
    .reverse();
}

function openAbsentJournal({ run }: ReplyPublisher): DateJournal {
  return new DateJournal(run.store.stateDirectory, 'absent-dates');
}

/** Requests `pendingDates` until `deadline` (Unix milliseconds), and removes each attempted date from the set. */
export function backfillDates(
  publisher: ReplyPublisher,
  pendingDates: Set<IsoDate>,
  deadline?: number,
): Promise<void> {
  const absentJournal = openAbsentJournal(publisher);
  const unrecordedDates: IsoDate[] = [];
  async function backfillDate(date: IsoDate) {
    pendingDates.delete(date);
    const outcome = await publisher.publishDate(date);
    if (outcome === 'absent') unrecordedDates.push(date);
    if (publisher.hasReceivedReply) {
      for (const absentDate of unrecordedDates.splice(0)) await absentJournal.appendDate(absentDate);
    }
    return outcome;
  }
  return publisher.run.publishBatch('backfill', [...pendingDates], backfillDate, deadline);
}

/** Brings the whole archive up to date. Only the current days and the gaps are requested. */
export async function publishArchive(publisher: ReplyPublisher): Promise<void> {
  await publisher.republishStoredReplies(FULL_ARCHIVE_RANGE);
  await pollCurrentDays(publisher, FULL_ARCHIVE_RANGE);
  await backfillDates(publisher, new Set(await listBackfillDates(publisher, FULL_ARCHIVE_RANGE)));
  if (!publisher.hasReceivedReply)
    throw new SourceUnavailableError('every requested date is absent; check --source-url');
}

/** Requests every date of `range`, stored or not. After an interrupted run, the same range resumes. */
export async function publishRange(publisher: ReplyPublisher, range: DateRange): Promise<void> {
  const { firstDate, lastDate } = range;
  await publisher.republishStoredReplies(range);

  const journal = new DateJournal(publisher.run.store.stateDirectory, `range-${firstDate}-${lastDate}`);
  const completedDates = await journal.readDates();
  const pendingDates = listDates(firstDate, lastDate).filter((date) => !completedDates.has(date));
  await publisher.run.publishBatch(`${firstDate} to ${lastDate}`, pendingDates, async (date) => {
    const outcome = await publisher.publishDate(date);
    await journal.appendDate(date);
    return outcome;
  });
  await journal.deleteFile();
}
