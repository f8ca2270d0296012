import type { Commemoration, CommemorationKind } from '../../../src/core/calendar/commemoration';
import type { DayFacts } from '../../../src/core/calendar/dayFacts';
import { FEAST_SIGN } from '../../../src/core/day/dayEntry';
import { matchCommemoration } from '../../../src/core/saints/matchCommemoration';
import { splitCommemorations } from '../../../src/core/saints/splitCommemorations';
import { capitalizeText } from '../../../src/core/utils/capitalizeText';
import { normalizeWording } from '../markup/normalizeWording';
import { WEEKDAY_SOURCE } from '../structure/weekdayNames';
import { dividePersons } from './dividePersons';
import { linkItems } from './linkItems';
import { listSubjects } from './saintNames';

export interface ListedCommemoration extends Commemoration {
  /** As the official source prints it; `title` is the computed calendar's where that has the commemoration. */
  printedName: string;
}

export interface DayCommemorations {
  all: ListedCommemoration[];
  /** Those that the header names, in its order and with its wording as their titles. */
  inHeader: ListedCommemoration[];
}

/** The prefix of the id of a commemoration that the computed calendar lacks. */
export const UNLINKED_ID_PREFIX = 'official-';

const EVE_IDS = ['nativity-eve', 'theophany-eve'];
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
const TRANSFER = /\([сc] \d+ [а-я]+\)/;
const ANNOTATION = / ?\((?:[^()\d]*\d[^()]*|[IVX–]+|(?:служб|переходящ)[^()]*)\)/g;
/** Far above any day of 2025; the limits bound the pairwise matching on a malformed reply. */
const MAX_ITEM_COUNT = 120;
const MAX_ITEM_LENGTH = 6000;

function splitCalendarItems(lines: string[]): string[] {
  const items = lines.flatMap(splitCommemorations);
  if (items.length > MAX_ITEM_COUNT) {
    throw new Error(
      `malformed calendar_text: ${items.length} commemorations, expected at most ${MAX_ITEM_COUNT}`,
    );
  }
  if (items.some(({ length }) => length > MAX_ITEM_LENGTH)) {
    throw new Error(`malformed calendar_text: a commemoration has over ${MAX_ITEM_LENGTH} characters`);
  }
  return items;
}

function splitHeaderItems(lines: string[]): string[] {
  return lines
    .flatMap((line) => splitCommemorations(line.slice(0, MAX_ITEM_LENGTH)))
    .slice(0, MAX_ITEM_COUNT);
}

/** The printed name without its years and other annotations. */
function createTitle(printedName: string): string {
  return capitalizeText(normalizeWording(printedName).replace(ANNOTATION, ''));
}

/** A commemoration known only by its printed name. */
export function createUnlinkedCommemoration(printedName: string, idSuffix: string): ListedCommemoration {
  const title = createTitle(printedName);
  const [subject = 'other'] = listSubjects(title);
  return {
    id: UNLINKED_ID_PREFIX + idSuffix,
    printedName,
    title,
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
export function isCycleCommemoration({ id, kind }: Commemoration): boolean {
  return CYCLE_KINDS.includes(kind) || EVE_IDS.includes(id);
}

/** True for a notice, and for a further sentence of a feast's title, such as «Пасха». */
function isRedundant(itemText: string, facts: DayFacts): boolean {
  const wording = normalizeWording(itemText).toLowerCase();
  const cycleCommemorations = facts.commemorations.filter(isCycleCommemoration);
  return (
    CALENDAR_NOTICE.test(wording) ||
    cycleCommemorations.some(({ title }) => title.toLowerCase().indexOf(wording) > 0)
  );
}

function listCalendarItems(calendarLines: string[], facts: DayFacts): ListedCommemoration[] {
  const printedNames = splitCalendarItems(calendarLines).map(capitalizeText);
  const links = linkItems(printedNames, facts.commemorations);
  const items = printedNames.flatMap((printedName, index) => {
    const link = links[index];
    if (link) return { ...link, printedName };
    return isRedundant(printedName, facts)
      ? []
      : createUnlinkedCommemoration(printedName, `calendar-${index}`);
  });
  return dividePersons(items);
}

/** Null for a notice, which can have any wording: «Аллилуия», «Заговенье на Петров пост». */
function createHeaderItem(
  printedName: string,
  listedItems: ListedCommemoration[],
  facts: DayFacts,
): ListedCommemoration | null {
  const unlisted = facts.commemorations.filter(({ id }) => !listedItems.some((item) => item.id === id));
  const link = matchCommemoration(printedName, unlisted);
  if (link) return { ...link, printedName };
  const isCommemoration = listSubjects(printedName).length > 0 || HEADER_EVENT.test(printedName);
  return isCommemoration && !isRedundant(printedName, facts)
    ? createUnlinkedCommemoration(printedName, `header-${listedItems.length}`)
    : null;
}

/** A calendar item can name more than the header does, and its short title can be of that other part. */
function applyHeaderTitle(item: ListedCommemoration, itemText: string): ListedCommemoration {
  if (isCycleCommemoration(item)) return item;
  const title = createTitle(itemText);
  const hasShorterForm =
    (item.shortTitle ?? title).length < title.length && matchCommemoration(title, [item]);
  return { ...item, printedName: itemText, title, shortTitle: hasShorterForm ? item.shortTitle : null };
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
  const all = listCalendarItems(calendarLines, facts);
  if (all.length === 0) {
    all.push(...facts.commemorations.map((computed) => ({ ...computed, printedName: computed.title })));
  }

  const candidates = all.map((item) => ({ title: item.printedName, item }));
  const transferCandidates = candidates.filter(
    ({ title }) => calendarLines.length === 0 || TRANSFER.test(title),
  );
  const inHeader = splitHeaderItems(headerLines).flatMap((itemText) => {
    // The calendar lists a transferred saint on his own day, so a match there would be a namesake.
    const eligible = TRANSFER.test(itemText) ? transferCandidates : candidates;
    const item = matchCommemoration(itemText, eligible)?.item ?? createHeaderItem(itemText, all, facts);
    if (item && !all.includes(item)) all.push(item);
    return item ? applyHeaderTitle(item, itemText) : [];
  });
  return { all, inHeader };
}
