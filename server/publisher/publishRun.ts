import type { IsoDate } from '../../src/core/date/isoDate';
import type { Edition } from '../../src/core/day/dayEntry';
import { getErrorMessage } from '../getErrorMessage';
import { EditionStore } from '../storage/editionStore';
import { runWithLock } from '../storage/publisherLock';
import type { Reporter } from './reporter';

/** `absent`: the source has no text for the date. */
export type DayOutcome = 'published' | 'unchanged' | 'absent' | 'failed';

/** Fails one date while the run continues. Any other error, such as a full disk, ends the run. */
export class DayError extends Error {
  constructor(cause: unknown) {
    super(getErrorMessage(cause));
  }
}

/** One invocation of the publisher: a sequence of batches, each followed by the manifest. */
export class PublishRun {
  /** The dates whose latest attempt failed. */
  readonly failedDates = new Set<IsoDate>();

  constructor(
    readonly store: EditionStore,
    readonly reporter: Reporter,
  ) {}

  /** Processes `dates` in order. The dates not started by `deadline` (Unix milliseconds) are skipped. */
  async publishBatch(
    title: string,
    dates: IsoDate[],
    publishDate: (date: IsoDate) => Promise<DayOutcome>,
    deadline = Infinity,
  ): Promise<void> {
    if (dates.length === 0) return;
    const counts: Record<DayOutcome, number> = { published: 0, unchanged: 0, absent: 0, failed: 0 };
    this.reporter.startProgress(title, dates.length);
    try {
      for (const date of dates) {
        if (Date.now() >= deadline) break;
        this.failedDates.delete(date);
        const outcome = await publishDate(date).catch((error: unknown) => this.recordFailure(date, error));
        counts[outcome] += 1;
        this.reporter.advanceProgress();
      }
    } finally {
      const summary = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
      this.reporter.finishProgress(`${title}: ${summary.join(', ')}`);
      await this.store.writeManifest();
    }
  }

  private recordFailure(date: IsoDate, error: unknown): DayOutcome {
    if (!(error instanceof DayError)) throw error;
    this.failedDates.add(date);
    this.reporter.reportError(error.message.startsWith(date) ? error.message : `${date}: ${error.message}`);
    return 'failed';
  }
}

export interface PublishTarget {
  outputDirectory: string;
  edition: Edition;
  reporter: Reporter;
}

/** Locks the edition, repairs its manifest and runs `publish`. Rejects afterwards if any date failed. */
export function runPublisher(
  { outputDirectory, edition, reporter }: PublishTarget,
  publish: (run: PublishRun) => Promise<void>,
): Promise<void> {
  const store = new EditionStore(outputDirectory, edition);
  return runWithLock(store.stateDirectory, async () => {
    const run = new PublishRun(store, reporter);
    await store.writeManifest();
    await publish(run);
    if (run.failedDates.size > 0) throw new Error(`${run.failedDates.size} of the dates failed`);
  });
}
