import type { Commemoration } from '../../../src/core/calendar/commemoration';
import type { DayFacts } from '../../../src/core/calendar/dayFacts';
import { FEAST_SIGN } from '../../../src/core/day/dayEntry';
import { matchCommemoration } from '../../../src/core/saints/matchCommemoration';
import { splitCommemorations } from '../../../src/core/saints/splitCommemorations';
import { normalizeWording } from '../markup/normalizeWording';
import { WEEKDAY_SOURCE } from '../structure/weekdayNames';
import { capitalise, listSubjects } from './saintNames';

export interface ListedCommemoration extends Commemoration {
  /** As the official source prints it; `title` is the computed calendar's where that has the commemoration. */
  printedName: string;
}

export interface DayCommemorations {
  all: ListedCommemoration[];
  /** Those that the header names, in its order. */
  inHeader: ListedCommemoration[];
}

/** The prefix of the id of a commemoration that the computed calendar lacks. */
export const UNLINKED_ID_PREFIX = 'official-';

/** Items of a header or a calendar that commemorate nobody. */
const CALENDAR_NOTICE = new RegExp(
  `^(?:${WEEKDAY_SOURCE}|(?:\\S+ )?седмица|глас \\d|аллилуия|заговенье|начало \\S+ (?:\\S+ )?поста|гражданский новый год|день постный|поста нет)`,
  'i',
);
const ANNOTATION = / ?\((?:[^()]*\d[^()]*|[IVX–]+|(?:служб|переходящ)[^()]*)\)/g;
/** No day has half as many; the limit bounds the pairwise matching on a malformed reply. */
const MAX_ITEM_COUNT = 200;

function splitItems(lines: string[], sourceName: string): string[] {
  const items = lines.flatMap((line) => splitCommemorations(line));
  if (items.length > MAX_ITEM_COUNT) {
    throw new Error(
      `malformed ${sourceName}: ${items.length} commemorations, expected at most ${MAX_ITEM_COUNT}`,
    );
  }
  return items;
}

/** A commemoration known only by its printed name. */
export function createUnlinkedCommemoration(printedName: string, idSuffix: string): ListedCommemoration {
  const title = normalizeWording(printedName).replace(ANNOTATION, '');
  const [subject = 'other'] = listSubjects(title);
  return {
    id: UNLINKED_ID_PREFIX + idSuffix,
    printedName,
    title: capitalise(title),
    shortTitle: null,
    kind: subject === 'theotokos' ? 'icon' : 'saint',
    subject,
    feastSign: FEAST_SIGN.none,
    gender: null,
    isPlural: false,
    personIds: [],
  };
}

/**
 * The official calendar's commemorations, or the computed ones when `calendarLines` has none,
 * followed by those that only the header names. Each takes the id of the computed one that it matches.
 */
export function listCommemorations(
  facts: DayFacts,
  headerLines: string[],
  calendarLines: string[],
): DayCommemorations {
  const all: ListedCommemoration[] = [];

  function addItem(printedName: string): ListedCommemoration[] {
    const computed = matchCommemoration(printedName, facts.commemorations);
    const isNew = computed !== null && !all.some(({ id }) => id === computed.id);
    if (!isNew && CALENDAR_NOTICE.test(normalizeWording(printedName))) return [];
    const item = isNew
      ? { ...computed, printedName }
      : createUnlinkedCommemoration(printedName, `${facts.date}-${all.length}`);
    all.push(item);
    return [item];
  }

  for (const printedName of splitItems(calendarLines, 'calendar_text')) addItem(printedName);
  if (all.length === 0) {
    all.push(...facts.commemorations.map((computed) => ({ ...computed, printedName: computed.title })));
  }

  const printedItems = all.map((item) => ({ ...item, title: item.printedName, item }));
  const inHeader = splitItems(headerLines, 'header').flatMap(
    (printedName) =>
      matchCommemoration(printedName, printedItems)?.item ??
      matchCommemoration(printedName, all) ??
      addItem(printedName),
  );
  return { all, inHeader };
}
