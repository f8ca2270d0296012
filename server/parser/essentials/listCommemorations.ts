import type { Commemoration, CommemorationKind } from '../../../src/core/calendar/commemoration';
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

const CYCLE_KINDS: CommemorationKind[] = [
  'feast',
  'forefeast',
  'afterfeast',
  'leavetaking',
  'sunday',
  'saturday',
  'memorial',
];

/** The name of a day or a week, or the tone. */
const CALENDAR_NOTICE = new RegExp(`^(?:${WEEKDAY_SOURCE}|(?:\\S+ )?седмица|глас \\d|заговенье)`, 'i');
const HEADER_EVENT = /^(?:Собор|Предпразднство|Попразднство|Отдание|Навечерие|Воспоминание|Всех) /;
const ANNOTATION = / ?\((?:[^()]*\d[^()]*|[IVX–]+|(?:служб|переходящ)[^()]*)\)/g;
/** No day has a third as many; the limits bound the pairwise matching on a malformed reply. */
const MAX_ITEM_COUNT = 120;
const MAX_HEADER_LINE_LENGTH = 3000;

function splitCalendarItems(lines: string[]): string[] {
  const items = lines.flatMap(splitCommemorations);
  if (items.length > MAX_ITEM_COUNT) {
    throw new Error(
      `malformed calendar_text: ${items.length} commemorations, expected at most ${MAX_ITEM_COUNT}`,
    );
  }
  return items;
}

function splitHeaderItems(lines: string[]): string[] {
  return lines
    .flatMap((line) => splitCommemorations(line.slice(0, MAX_HEADER_LINE_LENGTH)))
    .slice(0, MAX_ITEM_COUNT);
}

function matchPrintedName(text: string, list: ListedCommemoration[]): ListedCommemoration | null {
  const candidates = list.map((item) => ({ title: item.printedName, item }));
  return matchCommemoration(text, candidates)?.item ?? null;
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

/** These belong to the day itself, whichever saint is served. */
export function isCycleCommemoration({ kind }: Commemoration): boolean {
  return CYCLE_KINDS.includes(kind);
}

/** Appends a printed item to `list`, unless it is a notice or a further sentence of a feast's title. */
function addItem(list: ListedCommemoration[], itemText: string, facts: DayFacts): ListedCommemoration | null {
  const printedName = capitalise(itemText);
  const wording = normalizeWording(printedName).toLowerCase();
  const computed = matchCommemoration(printedName, facts.commemorations);
  const isLinked = computed !== null && !list.some(({ id }) => id === computed.id);
  const continuesTitle = list.some(
    (item) =>
      isCycleCommemoration(item) && (item.id === computed?.id || item.title.toLowerCase().includes(wording)),
  );
  if (!isLinked && (continuesTitle || CALENDAR_NOTICE.test(wording))) return null;

  const item = isLinked
    ? { ...computed, printedName }
    : createUnlinkedCommemoration(printedName, `${facts.date}-${list.length}`);
  list.push(item);
  return item;
}

/** One printed item can name several computed commemorations; it gets the persons of them all. */
function addCompanions(list: ListedCommemoration[], facts: DayFacts): void {
  for (const computed of facts.commemorations.filter(({ id }) => !list.some((item) => item.id === id))) {
    const item = matchPrintedName(computed.title, list);
    if (item) item.personIds = [...new Set([...item.personIds, ...computed.personIds])];
  }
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
  for (const itemText of splitCalendarItems(calendarLines)) addItem(all, itemText, facts);
  addCompanions(all, facts);
  if (all.length === 0) {
    all.push(...facts.commemorations.map((computed) => ({ ...computed, printedName: computed.title })));
  }

  const listedItems = [...all];
  const inHeader = splitHeaderItems(headerLines).flatMap((itemText) => {
    const listedItem = matchPrintedName(itemText, listedItems);
    if (listedItem) return listedItem;
    // The header also has notices of any wording: «Аллилуия», «Заговенье на Петров пост».
    const isCommemoration = listSubjects(itemText).length > 0 || HEADER_EVENT.test(itemText);
    return (isCommemoration ? addItem(all, itemText, facts) : null) ?? [];
  });
  return { all, inHeader };
}
