import { listCyrillicSpellings } from './latinInput';
import type { NameSubstitution } from './nameForms';
import type { Person } from './person';
import { filterByName, getSearchIndex } from './searchIndex';
import type { IndexEntry } from './searchIndex';
import { addNominatives, parseSearchTerms, truncateToStem } from './searchTerms';
import type { SearchTerm } from './searchTerms';

export interface SearchResult {
  persons: Person[];
  /** The church names that were found in place of what the user typed. */
  substitutions: NameSubstitution[];
}

interface Matches {
  byName: IndexEntry[];
  byOtherWords: IndexEntry[];
}

const MAX_QUERY_LENGTH = 100;
const EMPTY_RESULT: SearchResult = { persons: [], substitutions: [] };

// Terms consist of letters and digits, so they need no escaping.
function createAlternation(words: string[]): string {
  return `(?:${words.join('|')})`;
}

function filterByTerm(entries: IndexEntry[], { word, churchNames, nominatives }: SearchTerm): IndexEntry[] {
  const prefix = ` ${word}`;
  const namePattern = churchNames.length > 0 ? new RegExp(` ${createAlternation(churchNames)} `) : null;
  const wordPattern = nominatives.length > 0 ? new RegExp(` ${createAlternation(nominatives)} `) : null;
  return entries.filter(
    ({ names, words }) => words.includes(prefix) || namePattern?.test(names) || wordPattern?.test(words),
  );
}

/** Patterns of `IndexEntry.names`, from the best match to the worst. */
function createNamePatterns(terms: SearchTerm[]): RegExp[] {
  const wholeWord = createAlternation(
    terms.flatMap((term) => [term.word, ...term.churchNames, ...term.nominatives]),
  );
  const ownName = new RegExp(`^ ${wholeWord} `);
  const otherName = new RegExp(` ${wholeWord} `);
  const namePrefix = new RegExp(` ${createAlternation(terms.map(({ word }) => word))}`);
  return [ownName, otherName, namePrefix];
}

function findMatches(terms: SearchTerm[]): Matches {
  const groups = createNamePatterns(terms).map((pattern) => ({ pattern, entries: [] as IndexEntry[] }));
  const byOtherWords: IndexEntry[] = [];
  for (const entry of terms.reduce(filterByTerm, getSearchIndex())) {
    (groups.find(({ pattern }) => pattern.test(entry.names))?.entries ?? byOtherWords).push(entry);
  }
  return { byName: groups.flatMap(({ entries }) => entries), byOtherWords };
}

function createResult(terms: SearchTerm[], { byName, byOtherWords }: Matches): SearchResult {
  const substitutions = terms.flatMap((term) => term.substitutions);
  return {
    persons: byName.concat(byOtherWords).map(({ person }) => person),
    substitutions: substitutions.filter(
      ({ churchName }, index) =>
        substitutions.findIndex((other) => other.churchName === churchName) === index &&
        filterByName(byName, churchName).length > 0,
    ),
  };
}

/** The persons whom `terms` name and who share a commemoration, such as «Петр и Феврония». */
function findCompanions(terms: SearchTerm[]): IndexEntry[] {
  if (terms.length < 2) return [];
  const entriesByTerm = terms.map((term) => filterByTerm(getSearchIndex(), term));
  const memorialSets = entriesByTerm.map(
    (entries) => new Set(entries.flatMap(({ person }) => person.memorials)),
  );
  const isShared = (memorialId: string) => memorialSets.every((memorialIds) => memorialIds.has(memorialId));
  const namePatterns = createNamePatterns(terms);
  return [...new Set(entriesByTerm.flat())].filter(
    ({ person, names }) =>
      person.memorials.some(isShared) && namePatterns.some((pattern) => pattern.test(names)),
  );
}

/** Each looser interpretation of `spelling` applies only when the stricter ones find nobody. */
function searchSpelling(spelling: string): SearchResult {
  const terms = parseSearchTerms(spelling);
  if (terms.length === 0) return EMPTY_RESULT;

  const matches = findMatches(terms);
  if (matches.byName.length > 0) return createResult(terms, matches);

  // «Александра» is a name of its own, so other cases are tried only when no name matches as typed.
  const inflectedTerms = terms.map(addNominatives);
  const inflectedResult = createResult(inflectedTerms, findMatches(inflectedTerms));
  if (inflectedResult.persons.length > 0) return inflectedResult;

  const stemTerms = inflectedTerms.map(truncateToStem);
  const stemResult = createResult(stemTerms, findMatches(stemTerms));
  if (stemResult.persons.length > 0) return stemResult;

  return createResult(stemTerms, { byName: findCompanions(stemTerms), byOtherWords: [] });
}

/** The persons who match every word of `query`: exact names first, then in descending rank. */
export function searchSaints(query: string): SearchResult {
  for (const spelling of listCyrillicSpellings(query.slice(0, MAX_QUERY_LENGTH))) {
    const result = searchSpelling(spelling);
    if (result.persons.length > 0) return result;
  }
  return EMPTY_RESULT;
}
