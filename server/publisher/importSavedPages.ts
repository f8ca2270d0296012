import type { DateRange } from '../../src/core/date/dateRange';
import { isDateInRange } from '../../src/core/date/dateRange';
import { listSavedPages, readSavedPage } from '../official/savedPages';
import type { PublishRun } from './publishRun';
import { ReplyPublisher } from './replyPublisher';

/** Publishes the saved pages in `range`, or all of them when it is null. */
export async function importSavedPages(
  run: PublishRun,
  importDirectory: string,
  range: DateRange | null,
): Promise<void> {
  const { dates, invalidFileNames } = await listSavedPages(importDirectory);
  const selectedDates = range ? dates.filter((date) => isDateInRange(date, range)) : dates;
  const publisher = new ReplyPublisher(run, (date) => readSavedPage(importDirectory, date));
  await run.publishBatch('saved pages', selectedDates, (date) => publisher.publishDate(date));

  if (invalidFileNames.length > 0) {
    throw new Error(`saved pages must be named YYYY-MM-DD.html, received ${invalidFileNames.join(', ')}`);
  }
  if (selectedDates.length === 0) {
    const rangeText = range ? ` from ${range.firstDate} to ${range.lastDate}` : '';
    throw new Error(`${importDirectory} contains no page named YYYY-MM-DD.html${rangeText}`);
  }
}
