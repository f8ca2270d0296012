import { getSanctityTitle } from './describePerson';
import { listPersonCommemorations, loadPersons } from './loadPersons';
import type { Person } from './person';

/** Both strings are lower-case words with a space on each side, so `includes` finds a prefix or a whole word. */
export interface IndexEntry {
  person: Person;
  /** The name and the other names. */
  names: string;
  /** The names, the epithet, the office and the title of sanctity. */
  words: string;
  rank: number;
}

/** Exceeds the greatest sum of signs and services that one person has. */
const HIGHEST_SIGN_WEIGHT = 100;
/** The sign of a larger group, such as the Forty Martyrs, is not the rank of each member. */
const MAX_RANKED_GROUP_SIZE = 4;

let searchIndex: IndexEntry[] | undefined;

/** The highest sign decides; more memorials with a service break a tie. */
function computeRank(person: Person): number {
  let highestSign = 0;
  let total = 0;
  for (const { feastSign, recommendedSign = feastSign, hasService, personIds } of listPersonCommemorations(
    person,
  )) {
    const sign = personIds.length <= MAX_RANKED_GROUP_SIZE ? recommendedSign : 0;
    highestSign = Math.max(highestSign, sign);
    total += sign + (hasService ? 1 : 0);
  }
  return highestSign * HIGHEST_SIGN_WEIGHT + total;
}

function createEntry(person: Person): IndexEntry {
  const { name, otherNames, epithet = '', office = '' } = person;
  const names = ` ${name} ${otherNames?.map((otherName) => otherName.name).join(' ') ?? ''} `.toLowerCase();
  const words = `${names}${epithet} ${office} ${getSanctityTitle(person)} `
    .toLowerCase()
    .replace(/[(),«»-]/g, ' ');
  return { person, names, words, rank: computeRank(person) };
}

/** Every person, in descending rank. Built on the first call. */
export function getSearchIndex(): IndexEntry[] {
  return (searchIndex ??= loadPersons()
    .map(createEntry)
    .sort((first, second) => second.rank - first.rank));
}

/** The entries that have `name`, in any letter case, as their own or another name. */
export function filterByName(entries: IndexEntry[], name: string): IndexEntry[] {
  const wholeWord = ` ${name.toLowerCase()} `;
  return entries.filter(({ names }) => names.includes(wholeWord));
}
