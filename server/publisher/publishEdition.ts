import type { DateRange } from '../../src/core/date/dateRange';
import { ROMANIAN_EDITION_RANGE } from '../../src/core/day/editionRange';
import { generateDay } from '../../src/core/typikon/generateDay';
import { addCircuitBreaker } from '../official/circuitBreaker';
import { createOfficialClient } from '../official/officialClient';
import type { OfficialClientOptions } from '../official/officialClient';
import { importSavedPages } from './importSavedPages';
import { publishGeneratedDays } from './publishGeneratedDays';
import { FULL_ARCHIVE_RANGE, publishArchive, publishRange } from './publishOfficialDays';
import { runPublisher } from './publishRun';
import type { PublishTarget } from './publishRun';
import { ReplyPublisher } from './replyPublisher';
import { watchOfficialDays } from './watchOfficialDays';

export interface PublishOptions extends PublishTarget, OfficialClientOptions {
  /** Null selects the whole edition. */
  range: DateRange | null;
  importDirectory?: string;
  watch?: boolean;
}

/** Runs the publisher in the mode that `options` select. Rejects if any date failed, after publishing the others. */
export function publishEdition(options: PublishOptions): Promise<void> {
  const { edition, range, importDirectory, watch } = options;
  return runPublisher(options, (run) => {
    if (edition === 'ro') return publishGeneratedDays(run, range ?? ROMANIAN_EDITION_RANGE, generateDay);
    if (importDirectory) return importSavedPages(run, importDirectory, range);

    const publisher = new ReplyPublisher(run, addCircuitBreaker(createOfficialClient(options)));
    if (watch) return watchOfficialDays(publisher, range ?? FULL_ARCHIVE_RANGE);
    return range ? publishRange(publisher, range) : publishArchive(publisher);
  });
}
