import { pipeline } from 'node:stream/promises';

import { Command } from 'commander';

import { createEditionOption, getDateRange, parseDateArgument } from '../server/cli/options';
import { runCommand } from '../server/cli/runCommand';
import { hasErrorCode } from '../server/hasErrorCode';
import { computeDay } from '../src/core/calendar/computeDay';
import { listDates } from '../src/core/date/isoDate';
import type { IsoDate } from '../src/core/date/isoDate';
import type { Edition } from '../src/core/day/dayEntry';
import { generateDay } from '../src/core/typikon/generateDay';

interface Options {
  edition: Edition;
  withInstructions?: true;
}

/** A JSON array with one day on each line, so that a range of any length needs little memory. */
function* formatDays(dates: IsoDate[], { edition, withInstructions }: Options): Generator<string> {
  yield '[';
  for (const [index, date] of dates.entries()) {
    const day = (withInstructions && generateDay(edition, date)) ?? computeDay(edition, date);
    yield `${index > 0 ? ',' : ''}\n${JSON.stringify(day)}`;
  }
  yield '\n]\n';
}

/** A reader such as `head` closes the pipe before the output ends. */
function ignoreClosedPipe(error: unknown): void {
  if (!hasErrorCode(error, 'EPIPE')) throw error;
}

async function printDays(options: Options, command: Command): Promise<void> {
  const range = getDateRange(command);
  if (!range) command.error('error: --from and --to are required');
  const dates = listDates(range.firstDate, range.lastDate);
  await pipeline(formatDays(dates, options), process.stdout).catch(ignoreClosedPipe);
}

void runCommand(
  new Command('compute:days')
    .description('Prints, as a JSON array, the days that the device computes with no server.')
    .addOption(createEditionOption())
    .option('--from <date>', 'first civil date, as YYYY-MM-DD (required)', parseDateArgument)
    .option('--to <date>', 'last civil date, as YYYY-MM-DD (required)', parseDateArgument)
    .option('--with-instructions', 'add the generated order of services')
    .action(printDays),
);
