import { isDateInRange } from '../date/dateRange';
import { addDays, isIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import { NAVIGABLE_RANGE } from '../day/editionRange';

export const LINK_SCHEME = 'canonarch';

/** Captures the path, without surrounding slashes, query or fragment. */
const LINK_PATTERN = new RegExp(`^${LINK_SCHEME}:/*([a-z]+(?:/[a-z\\d-]+)?)/?(?:[?#]|$)`);

export interface LinkTarget {
  tab: 'Day' | 'Calendar' | 'Readings';
  date: IsoDate;
}

export function formatLink(path: `day/${string}` | 'calendar' | 'readings'): string {
  return `${LINK_SCHEME}://${path}`;
}

/** A `url` that is not a link of the app, or whose date Day cannot open, resolves to today. */
export function resolveLink(url: string, today: IsoDate): LinkTarget {
  const path = LINK_PATTERN.exec(url.toLowerCase())?.[1] ?? '';
  if (path === 'calendar') return { tab: 'Calendar', date: today };
  if (path === 'readings') return { tab: 'Readings', date: today };
  if (path === 'day/tomorrow') return { tab: 'Day', date: addDays(today, 1) };

  const date = path.replace(/^day\//, '');
  return { tab: 'Day', date: isIsoDate(date) && isDateInRange(date, NAVIGABLE_RANGE) ? date : today };
}
