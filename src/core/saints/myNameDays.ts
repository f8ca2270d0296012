import { parseIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import { listCommemoratedPersonIds } from './commemoratedPersons';
import { findPerson } from './loadPersons';
import { listNextMemorials } from './memorialDates';
import type { Memorial } from './memorialDates';
import type { MySaint } from './mySaint';

export interface UpcomingNameDay {
  entry: MySaint;
  /** Null when this release has no record of the entry's saint. */
  memorial: Memorial | null;
}

function getSortKey({ memorial }: UpcomingNameDay): number {
  return memorial ? parseIsoDate(memorial.date) : Number.MAX_SAFE_INTEGER;
}

/** Each entry with its first name day on or after `today`, the nearest first. */
export function listUpcomingNameDays(entries: MySaint[], today: IsoDate): UpcomingNameDay[] {
  return entries
    .map((entry) => {
      const person = findPerson(entry.saintId);
      return { entry, memorial: (person && listNextMemorials(person, today)[0]) ?? null };
    })
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** The entries that have a name day on each of `dates`; other dates are absent. Loads no person record. */
export function groupEntriesByNameDay(
  entries: MySaint[],
  dates: readonly IsoDate[],
): Map<IsoDate, MySaint[]> {
  const entriesByDate = new Map<IsoDate, MySaint[]>();
  for (const date of dates) {
    const personIds = listCommemoratedPersonIds(date);
    const celebratedEntries = entries.filter(({ saintId }) => personIds.includes(saintId));
    if (celebratedEntries.length > 0) entriesByDate.set(date, celebratedEntries);
  }
  return entriesByDate;
}
