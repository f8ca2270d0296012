import { findSubstitutions, findSubstitutionsByPrefix } from './nameForms';
import type { NameSubstitution } from './nameForms';
import { normalizeSpelling, splitWords } from './normalizeText';
import { getSearchIndex } from './searchIndex';

/** One word of a query, in lower case. */
export interface SearchTerm {
  /** Matches as a prefix. */
  word: string;
  /** These match only as whole words. */
  churchNames: string[];
  nominatives: string[];
  substitutions: NameSubstitution[];
}

/** Forms of address and abbreviated ranks, which the records do not contain. */
const IGNORED_WORD = /^(свят(ой|ая|ого)|матушка|батюшка|св|свт|прп|(сщ|пр|в)?м[чц]|блж|блгв|прав|ап)$/;
const SYNONYMS = new Map([['угодник', 'чудотворец']]);
const MAX_QUERY_LENGTH = 100;
const MIN_FORM_PREFIX_LENGTH = 3;

/** Endings of the genitive, in which calendars and prayer lists print names, with those of the nominative. */
const NOMINATIVE_ENDINGS: [RegExp, string[]][] = [
  [/ого$/, ['ий', 'ый', 'ой']],
  [/ой$/, ['ая', 'а']],
  [/ь?([влц])а$/, ['е$1']],
  [/а$/, ['']],
  [/я$/, ['й', 'ь']],
  [/[иы]$/, ['а', 'я', 'ь']],
];

/** An unfinished word stands for a civil form only when it begins no church name: «Полин», but not «Пол». */
function findTermSubstitutions(word: string): NameSubstitution[] {
  const substitutions = findSubstitutions(word);
  if (substitutions.length > 0 || word.length < MIN_FORM_PREFIX_LENGTH) return substitutions;
  const prefix = ` ${word}`;
  return getSearchIndex().some(({ names }) => names.includes(prefix)) ? [] : findSubstitutionsByPrefix(word);
}

function createTerm(word: string, substitutions: NameSubstitution[], nominatives: string[] = []): SearchTerm {
  const churchNames = substitutions.map(({ churchName }) => churchName.toLowerCase());
  return { word, churchNames, nominatives, substitutions };
}

export function parseSearchTerms(query: string): SearchTerm[] {
  const words = splitWords(normalizeSpelling(query.slice(0, MAX_QUERY_LENGTH))).map(
    (word) => SYNONYMS.get(word) ?? word,
  );
  const significantWords = words.filter((word) => !IGNORED_WORD.test(word));
  return (significantWords.length > 0 ? significantWords : words).map((word) =>
    createTerm(word, findTermSubstitutions(word)),
  );
}

/** Makes `term` also match the words of which it can be the genitive. */
export function addNominatives({ word, substitutions }: SearchTerm): SearchTerm {
  const nominatives = NOMINATIVE_ENDINGS.filter(([pattern]) => pattern.test(word.slice(1))).flatMap(
    ([pattern, endings]) => endings.map((ending) => word.replace(pattern, ending)),
  );
  return createTerm(word, [...substitutions, ...nominatives.flatMap(findSubstitutions)], nominatives);
}
