import type { DayEntry, DaySaint, Fast, Reading, Section, ServiceKind } from '../../../src/core/day/dayEntry';
import { normalizeRomanianText } from './publishedDays';
import type { DailyReadings, PublishedRomanianDay } from './publishedDays';
import { getPericopeStart, listReferenceKeys } from './references';

/** Returns the differences, or null when the source does not state the value. */
export type Comparison<Source = PublishedRomanianDay> = (published: Source, day: DayEntry) => string[] | null;

const SIGN_PATTERN = /^(\(†\)|†\)|†) /;
const REQUIRED_SERVICES: ServiceKind[] = ['vespers', 'matins', 'hours', 'liturgy'];

function compareValues(expected: unknown, actual: unknown): string[] {
  return expected === actual ? [] : [`expected ${String(expected)}, computed ${String(actual)}`];
}

/** Two hieromartyrs can share a plural title in the source and have a record each. */
function listWords(text: string): string[] {
  return (text.toLowerCase().match(/\p{L}{3,}/gu) ?? []).map((word) => word.replace(/^sfințiți$/, 'sfințit'));
}

/** The commemorations of an official title, without its Sunday part and its notes in parentheses. */
function listTitleCommemorations({ title = '' }: PublishedRomanianDay): string[] {
  return normalizeRomanianText(title)
    .replace(/[;:]? (Duminica|Toate ale) .*/, '')
    .replace(/\((?!†)[^()]*\)/g, '')
    .split(';')
    .map((text) => text.trim())
    .filter(Boolean);
}

function findClosestSaint(commemoration: string, { saints }: DayEntry): DaySaint | undefined {
  const words = listWords(commemoration);
  const countSharedWords = ({ name }: DaySaint) =>
    listWords(name).filter((word) => words.includes(word)).length;
  return [...saints].sort((first, second) => countSharedWords(second) - countSharedWords(first))[0];
}

/** Readings that have a note come from the Typikon, and the calendars do not print them. */
function listLiturgyKeys({ readings }: DayEntry, kind?: Reading['kind']): string[] {
  return readings
    .filter(
      (reading) => reading.service === 'liturgy' && reading.note === null && (!kind || reading.kind === kind),
    )
    .filter(({ label }) => !label?.startsWith('La '))
    .flatMap(({ ref }) => listReferenceKeys(ref));
}

function compareLiturgyReadings(text: string, day: DayEntry): string[] {
  return compareValues(listReferenceKeys(text).sort().join('; '), listLiturgyKeys(day).sort().join('; '));
}

export const compareCommemorations: Comparison = (published, day) => {
  const computedWords = day.saints.flatMap(({ name }) => listWords(name));
  return listTitleCommemorations(published)
    .filter((commemoration) => listWords(commemoration).some((word) => !computedWords.includes(word)))
    .map((commemoration) => `missing ${commemoration}`);
};

export const compareSigns: Comparison = (published, day) => {
  const signed = listTitleCommemorations(published).filter((commemoration) =>
    SIGN_PATTERN.test(commemoration),
  );
  return [
    ...compareValues(
      `${signed.length} signs`,
      `${day.saints.filter(({ printedSign }) => printedSign).length} signs`,
    ),
    ...signed.flatMap((commemoration) =>
      compareValues(
        SIGN_PATTERN.exec(commemoration)?.[1],
        findClosestSaint(commemoration, day)?.printedSign?.symbol,
      ),
    ),
    ...compareValues(published.sign, day.printedSign?.symbol),
  ];
};

export const compareSundayTitle: Comparison = ({ sundayTitle }, day) =>
  sundayTitle ? compareValues(normalizeRomanianText(sundayTitle), day.weekTitle) : null;

export const compareTone: Comparison = ({ tone }, day) => (tone ? compareValues(tone, day.tone) : null);

export const compareResurrectionGospel: Comparison = ({ resurrectionGospel }, day) =>
  resurrectionGospel ? compareValues(resurrectionGospel, day.resurrectionGospel) : null;

export const compareSundayReadings: Comparison = ({ gospel, title = '' }, day) =>
  gospel ? compareLiturgyReadings(normalizeRomanianText(title), day) : null;

export const compareDailyReadings: Comparison<DailyReadings> = ({ apostle = [], gospel = [] }, day) =>
  compareLiturgyReadings([...apostle, ...gospel].join('. '), day);

/** Any of the listed Gospels counts. A pericope is identified by its first verse. */
export const compareSundayGospel: Comparison = ({ gospel }, day) => {
  if (!gospel) return null;
  const [computedGospel = ''] = listLiturgyKeys(day, 'gospel');
  const isListed = listReferenceKeys(gospel).map(getPericopeStart).includes(getPericopeStart(computedGospel));
  return isListed ? [] : compareValues(gospel, computedGospel);
};

const NOTE_TERMS = /Harți|Dezlegare la (brânză|pește)|Post\b(?!u)|Începutul Postului|Lăsatul secului/g;
const FASTS_BY_NOTE: Record<string, Fast> = { Harți: 'none', Post: 'fast', 'Dezlegare la pește': 'fish' };

/** The official calendar prints exceptions only. The same terms must occur in `fastNote`, and no others. */
export const compareFastNotes: Comparison = ({ title = '', fast }, day) => {
  const listTerms = (text: string) => (text.match(NOTE_TERMS) ?? []).sort().join(', ');
  const notes = normalizeRomanianText(title).match(/\([^()]*\)/g) ?? [];
  return [
    ...compareValues(listTerms(notes.join(' ')), listTerms(day.fastNote ?? '')),
    ...(fast ? compareValues(FASTS_BY_NOTE[normalizeRomanianText(fast)] ?? 'dairy', day.fast) : []),
  ];
};

/** Whether the day has the dispensation for fish. That of Cheesefare Week counts, a day without a fast does not. */
export const compareFish: Comparison = ({ fast = '' }, day) =>
  normalizeRomanianText(fast).includes('pește') === (day.fast === 'fish' || day.fast === 'dairy')
    ? []
    : compareValues(fast || 'no note', day.fast);

export const compareServices: Comparison = (_, { orders, sections }) => {
  const sectionLists: Section[][] = orders ? [orders.A.sections, orders.B.sections] : [sections];
  return sectionLists.flatMap((orderSections) =>
    REQUIRED_SERVICES.filter((service) => !orderSections.some(({ kinds }) => kinds.includes(service))).map(
      (service) => `no section for ${service}`,
    ),
  );
};
