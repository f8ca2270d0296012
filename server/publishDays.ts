import { Command, Option } from 'commander';

import type { Edition } from '../src/core/day/dayEntry';
import { FIRST_ARCHIVE_DATE } from '../src/core/day/manifest';
import {
  createEditionOption,
  createIntegerParser,
  getDateRange,
  parseDateArgument,
  parseExistingDirectory,
  parseHttpUrl,
  parseNonEmptyArgument,
} from './cli/options';
import { runCommand } from './cli/runCommand';
import { OFFICIAL_API_URL } from './official/officialClient';
import { publishEdition } from './publisher/publishEdition';
import { createConsoleReporter } from './publisher/reporter';

const DEFAULT_REQUEST_INTERVAL_MS = 1000;
/** At this interval one poll of the current days still takes under an hour. */
const MAX_REQUEST_INTERVAL_MS = 20_000;

interface CommandOptions {
  edition: Edition;
  outputDir: string;
  sourceUrl: string;
  importDir?: string;
  requestIntervalMs: number;
  watch?: boolean;
}

async function publishDays(options: CommandOptions, command: Command): Promise<void> {
  const { edition, outputDir, sourceUrl, importDir, requestIntervalMs, watch } = options;
  const range = getDateRange(command);
  if (range && range.firstDate < FIRST_ARCHIVE_DATE) {
    command.error(`error: --from must be ${FIRST_ARCHIVE_DATE} or later, received ${range.firstDate}`);
  }
  if (edition === 'ro' && (importDir || watch)) {
    command.error('error: --import-dir and --watch require --edition ru; edition ro is generated');
  }
  await publishEdition({
    edition,
    outputDirectory: outputDir,
    range,
    sourceUrl,
    requestIntervalMs,
    importDirectory: importDir,
    watch,
    reporter: createConsoleReporter(edition),
  });
}

void runCommand(
  new Command('publish:days')
    .description('Write the days and the manifest of one edition as static JSON files.')
    .addOption(createEditionOption())
    .requiredOption('--output-dir <directory>', 'root of the published files', parseNonEmptyArgument)
    .option('--from <date>', 'first civil date, with --to (default: the whole edition)', parseDateArgument)
    .option('--to <date>', 'last civil date, with --from', parseDateArgument)
    .option('--source-url <url>', 'origin of the official API', parseHttpUrl, OFFICIAL_API_URL)
    .option(
      '--import-dir <directory>',
      'read <civil date>.html pages instead of the API',
      parseExistingDirectory,
    )
    .option(
      '--request-interval-ms <milliseconds>',
      'minimum time between API requests',
      createIntegerParser(MAX_REQUEST_INTERVAL_MS),
      DEFAULT_REQUEST_INTERVAL_MS,
    )
    .addOption(new Option('--watch', 'keep publishing new and corrected days').conflicts('importDir'))
    .action(publishDays),
);
