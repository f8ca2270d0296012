import { SingleBar } from 'cli-progress';

import type { Edition } from '../../src/core/day/dayEntry';

export interface Reporter {
  startProgress(title: string, dateCount: number): void;
  advanceProgress(): void;
  finishProgress(summary: string): void;
  reportError(message: string): void;
}

/** Summaries go to stdout and errors to stderr. The progress bar is drawn only when stderr is a terminal. */
export function createConsoleReporter(edition: Edition): Reporter {
  const progressBar = new SingleBar({
    format: `${edition}: {title} [{bar}] {value}/{total}, ETA {eta_formatted}`,
    barsize: 24,
    clearOnComplete: true,
    // Truncates the line instead of changing the terminal's wrap mode, which Ctrl-C would leave changed.
    linewrap: true,
  });
  return {
    startProgress: (title, dateCount) => progressBar.start(dateCount, 0, { title }),
    advanceProgress: () => progressBar.increment(),
    finishProgress(summary) {
      progressBar.stop();
      console.log(`${edition}: ${summary}`);
    },
    reportError(message) {
      if (process.stderr.isTTY) {
        process.stderr.clearLine(0);
        process.stderr.cursorTo(0);
      }
      console.error(`${edition}: ${message}`);
    },
  };
}
