import { existsSync, statSync } from 'node:fs';

import { InvalidArgumentError, Option } from 'commander';
import type { Command } from 'commander';

import type { DateRange } from '../../src/core/date/dateRange';
import { isIsoDate } from '../../src/core/date/isoDate';
import type { IsoDate } from '../../src/core/date/isoDate';
import { EDITIONS } from '../../src/core/day/dayEntry';

export function createEditionOption(): Option {
  return new Option('--edition <edition>', 'church and calendar').choices(EDITIONS).makeOptionMandatory();
}

export function parseDateArgument(text: string): IsoDate {
  if (!isIsoDate(text)) throw new InvalidArgumentError('Expected an existing civil date as YYYY-MM-DD.');
  return text;
}

/** The range of `--from` and `--to`, or null when both are absent. Anything else is a usage error. */
export function getDateRange(command: Command): DateRange | null {
  const { from, to } = command.opts<{ from?: IsoDate; to?: IsoDate }>();
  if (from === undefined && to === undefined) return null;
  if (from === undefined || to === undefined) command.error('error: --from and --to must be given together');
  if (from > to) command.error(`error: --from ${from} must not be later than --to ${to}`);
  return { firstDate: from, lastDate: to };
}

export function createIntegerParser(maxValue: number): (text: string) => number {
  return (text) => {
    if (!/^\d+$/.test(text) || Number(text) > maxValue) {
      throw new InvalidArgumentError(`Expected an integer from 0 to ${maxValue}.`);
    }
    return Number(text);
  };
}

/** An unset shell variable expands to an empty argument, which must not select a default. */
export function parseNonEmptyArgument(text: string): string {
  if (text.trim() === '') throw new InvalidArgumentError('Expected a non-empty value.');
  return text;
}

export function parseExistingDirectory(text: string): string {
  if (!existsSync(text) || !statSync(text).isDirectory()) {
    throw new InvalidArgumentError('Expected an existing directory.');
  }
  return text;
}

export function parseHttpUrl(text: string): string {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
    throw new InvalidArgumentError('Expected an http or https URL.');
  }
  return text;
}
