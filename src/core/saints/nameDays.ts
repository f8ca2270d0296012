import { formatDateParts } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import { listCyrillicSpellings } from './latinInput';
import { compareByDate, listNextMemorials } from './memorialDates';
import { findSubstitutions, findSubstitutionsByPrefix } from './nameForms';
import type { NameSubstitution } from './nameForms';
import { splitWords } from './normalizeText';
import type { Person } from './person';
import { filterByName, getSearchIndex } from './searchIndex';

export interface NameDay {
  date: IsoDate;
  /** In descending rank. */
  persons: Person[];
}

export interface NameDayResult {
  /** In date order. */
  nameDays: NameDay[];
  substitutions: NameSubstitution[];
}

const MAX_SUGGESTION_COUNT = 12;

function findNamesakes(word: string): Person[] {
  const names = [word, ...findSubstitutions(word).map(({ churchName }) => churchName)];
  return names.flatMap((name) => filterByName(getSearchIndex(), name)).map(({ person }) => person);
}

function groupMemorialsByDate(persons: Person[], year: number): NameDay[] {
  const firstDate = formatDateParts({ year, month: 1, day: 1 });
  const personsByDate = new Map<IsoDate, Set<Person>>();
  for (const person of persons) {
    for (const { date } of listNextMemorials(person, firstDate)) {
      personsByDate.set(date, (personsByDate.get(date) ?? new Set<Person>()).add(person));
    }
  }
  return [...personsByDate]
    .map(([date, namesakes]) => ({ date, persons: [...namesakes] }))
    .sort(compareByDate);
}

/** The name days in a civil year of the first whole name in `text`, which can also hold a patronymic or a surname. */
export function findNameDays(text: string, year: number): NameDayResult {
  for (const word of listCyrillicSpellings(text).flatMap(splitWords)) {
    const persons = findNamesakes(word);
    if (persons.length > 0) {
      return { nameDays: groupMemorialsByDate(persons, year), substitutions: findSubstitutions(word) };
    }
  }
  return { nameDays: [], substitutions: [] };
}

/** The first of a year's `nameDays` on or after the birthday; after the last one, the first of the year. */
export function findNameDayAfterBirthday(nameDays: NameDay[], birthDate: IsoDate): NameDay | null {
  const getMonthDay = (date: IsoDate) => date.slice(5);
  return nameDays.find(({ date }) => getMonthDay(date) >= getMonthDay(birthDate)) ?? nameDays[0] ?? null;
}

/** Church names, then civil forms, that complete the first word of `text`. */
export function suggestNames(text: string): string[] {
  const [prefix] = listCyrillicSpellings(text).flatMap(splitWords);
  if (prefix === undefined) return [];
  const churchNames = getSearchIndex()
    .filter(({ names }) => names.startsWith(prefix, 1))
    .map(({ person }) => person.name);
  const forms = findSubstitutionsByPrefix(prefix).map(({ form }) => form);
  return [...new Set([...churchNames, ...forms])].slice(0, MAX_SUGGESTION_COUNT);
}
