import { existsSync } from 'node:fs';

import { getErrorMessage } from '../server/getErrorMessage';
import { publishEdition } from '../server/publisher/publishEdition';
import type { PublishOptions } from '../server/publisher/publishEdition';
import { createConsoleReporter } from '../server/publisher/reporter';
import { isDateInRange } from '../src/core/date/dateRange';
import { addDays } from '../src/core/date/isoDate';
import { getHorizonDate } from './officialApi/createFakeOfficialApi';
import { listReferenceDates, REFERENCE_PAGE_DIRECTORY } from './officialApi/referenceDays';

const RECENT_DAY_COUNT = 183;

type PublishJob = Pick<PublishOptions, 'edition' | 'range' | 'importDirectory'>;

/** Half a year up to the horizon, the real days outside it, the saved pages and the Romanian edition. */
async function listPublishJobs(): Promise<PublishJob[]> {
  const lastDate = getHorizonDate();
  const recentRange = { firstDate: addDays(lastDate, 1 - RECENT_DAY_COUNT), lastDate };
  const jobs: PublishJob[] = [{ edition: 'ru', range: recentRange }];
  for (const date of await listReferenceDates()) {
    if (!isDateInRange(date, recentRange))
      jobs.push({ edition: 'ru', range: { firstDate: date, lastDate: date } });
  }
  if (existsSync(REFERENCE_PAGE_DIRECTORY)) {
    jobs.push({ edition: 'ru', range: null, importDirectory: REFERENCE_PAGE_DIRECTORY });
  }
  return [...jobs, { edition: 'ro', range: null }];
}

/** Publishes both editions with the real publisher. A failed job is reported and does not stop the others. */
export async function publishDevelopmentDays(outputDirectory: string, sourceUrl: string): Promise<void> {
  for (const job of await listPublishJobs()) {
    const reporter = createConsoleReporter(job.edition);
    await publishEdition({ ...job, outputDirectory, sourceUrl, requestIntervalMs: 0, reporter }).catch(
      (error: unknown) => reporter.reportError(`${getErrorMessage(error)}; continuing`),
    );
  }
}
