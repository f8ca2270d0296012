import { findSubstitutions, findSubstitutionsByPrefix } from './nameForms';
import type { NameSubstitution } from './nameForms';
import { splitWords } from './normalizeText';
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

/** Forms of address, abbreviated ranks and the conjunction, which the records do not contain. */
const IGNORED_WORD =
  /^(свят(ой|ая|ого|ому|ые|ых|ым)|матушка|батюшка|св+т*|прп+|(сщ|пр|в)?м[чц]+|блж|блгв+|прав+|ап+|и)$/;
const SYNONYMS = new Map(
  Object.entries({
    угодник: 'чудотворец',
    архистратиг: 'архангел',
    мирликийский: 'ликийских',
    федоровна: 'феодоровна',
    прп: 'преподобн',
    свт: 'святитель',
    мч: 'мученик',
    мц: 'мученица',
    вмч: 'великомученик',
    вмц: 'великомученица',
    сщмч: 'священномученик',
    блж: 'блаженн',
    блгв: 'благоверн',
  }),
);
const STEM_LENGTH = 6;
const MIN_FORM_PREFIX_LENGTH = 3;

/** Endings of the genitive and the dative, in which calendars and prayers print names, with those of the nominative. */
const NOMINATIVE_ENDINGS: [RegExp, string[]][] = [
  [/о(го|му)$/, ['ий', 'ый', 'ой']],
  [/ой$/, ['ая', 'а']],
  [/ь?([влц])[ау]$/, ['е$1']],
  [/[ау]$/, ['']],
  [/[яю]$/, ['й', 'ь']],
  [/е$/, ['а', 'я', 'й', 'ий']],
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

/** `query` must be normalized. */
export function parseSearchTerms(query: string): SearchTerm[] {
  const words = splitWords(query);
  const significantWords = words.filter((word) => !IGNORED_WORD.test(word));
  return (significantWords.length > 0 ? significantWords : words)
    .map((word) => SYNONYMS.get(word) ?? word)
    .map((word) => createTerm(word, findTermSubstitutions(word)));
}

/** Makes `term` also match the words of which it can be the genitive or the dative. */
export function addNominatives({ word, substitutions }: SearchTerm): SearchTerm {
  const nominatives = NOMINATIVE_ENDINGS.filter(([pattern]) => pattern.test(word.slice(1))).flatMap(
    ([pattern, endings]) => endings.map((ending) => word.replace(pattern, ending)),
  );
  return createTerm(word, [...substitutions, ...nominatives.flatMap(findSubstitutions)], nominatives);
}

/** Makes `term` match whatever follows its first letters: a plural, a diminutive or a misspelt ending. */
export function truncateToStem(term: SearchTerm): SearchTerm {
  return { ...term, word: term.word.slice(0, STEM_LENGTH) };
}
