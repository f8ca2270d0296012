import { normalizeSpelling, splitWords } from './normalizeText';

/** Titles of different categories never match, although they can share every proper name. */
const CATEGORY_PATTERNS = [
  // A service note, which mentions saints without commemorating them.
  /служб|литурги|утрен|вечерн|припев/,
  /^предпразднств/,
  /^попразднств/,
  /^отдание/,
  /^навечерие/,
  /^суббота/,
  /^неделя/,
  /^седмица/,
  /икон[ыеа]?(?![а-я]).*(божией матери|богородицы|премудрости)/,
];

/** Kinds of sanctity, abbreviated or in full, in the groups within which calendars disagree. */
const RANK_PATTERN =
  /(?:^|[^а-я])(?:((?:сщ|пр|в)?м(?:ч+|ц+)\.|[а-я]*мучени)|(прп+\.|преподобн|свт+\.|святител)|(ап+\.|апостол)|(прор\.|проро[кч]))/;

/** Capitalised words that are not proper names: ranks, kinds of event and divine names. */
const GENERIC_WORD =
  /^(?:свят(?:ого|ой|ых|ое|ител.*)|священно.*|преподобн.*|.*мучени[кц].*|праведн.*|блаженн.*|благоверн.*|.*апостол.*|евангелист.*|пророк.*|исповедни.*|бессребреник.*|страстотерп.*|чудотвор.*|икон[ыеа]?|божией|матери|пресвятой|владычицы|приснодевы|господ.*|бога|спаса|христ(?:а|ов.*)|обретение|перенесение|преставление|прославление|память|воспоминание|празднование|собор|руси)$/;

const INFLECTION = /(?:[оае]го|[иы][хя]|[аеиоуыьюяй]+)$/;
const STEM_LENGTH = 6;
const ROOT_LENGTH = 4;
/** Longer parentheses are footnotes, not surnames or other forms of a name. */
const MAX_PARENTHESIS_LENGTH = 28;

interface TitleKey {
  category: number;
  /** The group of `RANK_PATTERN` that matches first, or 0. */
  rank: number;
  /** Stems of the proper names and the numbers, in order of appearance. */
  stems: string[];
}

/** Removes years and footnotes, which can be nested. */
function removeAnnotations(text: string): string {
  const result = text.replace(/\(([^()]*)\)/g, (_, content: string) =>
    content.length > MAX_PARENTHESIS_LENGTH || /[\dIVX.]/.test(content) ? '' : content,
  );
  return result === text ? text : removeAnnotations(result);
}

function getStem(word: string): string {
  return word
    .replace(INFLECTION, '')
    .replace(/([а-я])\1/g, '$1')
    .slice(0, STEM_LENGTH);
}

function createTitleKey(title: string): TitleKey {
  const text = removeAnnotations(normalizeSpelling(title)).replace('от 70', '').trim();
  const lowerCaseText = text.toLowerCase();
  const names = text.replace(/^[А-Я][а-я]*\./, '').match(/«[^»]*»|[А-Я][а-я]+|\d+|[IVX]+/g) ?? [];
  const words = splitWords(names.join(' ')).filter((word) => !GENERIC_WORD.test(word));
  return {
    category: CATEGORY_PATTERNS.findIndex((pattern) => pattern.test(lowerCaseText)),
    rank: (RANK_PATTERN.exec(lowerCaseText)?.slice(1).findIndex(Boolean) ?? -1) + 1,
    stems: [...new Set(words.map(getStem))],
  };
}

const candidateKeys = new WeakMap<object, TitleKey>();

/** Callers match every title of a day against the same candidates. */
function getCandidateKey(candidate: { title: string }): TitleKey {
  const key = candidateKeys.get(candidate) ?? createTitleKey(candidate.title);
  candidateKeys.set(candidate, key);
  return key;
}

function containsFirstName(key: TitleKey, { stems: [firstStem] }: TitleKey): boolean {
  return firstStem !== undefined && key.stems.includes(firstStem);
}

/** Calendars vary the suffix of an epithet: «Студита», «Студийского». */
function areVariants(firstStem: string, secondStem: string): boolean {
  return firstStem.slice(0, ROOT_LENGTH) === secondStem.slice(0, ROOT_LENGTH);
}

/** From 0 (different commemorations) upwards. */
function scoreSimilarity(first: TitleKey, second: TitleKey): number {
  if (first.category !== second.category) return 0;
  if (!containsFirstName(first, second) && !containsFirstName(second, first)) return 0;

  const sharedStems = first.stems.filter((stem) => second.stems.some((other) => areVariants(stem, other)));
  const hasRankConflict = first.rank !== 0 && second.rank !== 0 && first.rank !== second.rank;
  if (hasRankConflict && sharedStems.length === 1) return 0;
  // Either title can omit epithets and companions, so the shorter one is the measure.
  if (sharedStems.length * 2 <= Math.min(first.stems.length, second.stems.length)) return 0;

  const diceCoefficient = (2 * sharedStems.length) / (first.stems.length + second.stems.length);
  return (
    diceCoefficient + (first.stems[0] === second.stems[0] ? 0.5 : 0) + (first.rank === second.rank ? 0.1 : 0)
  );
}

/** The candidate that the published title `text` names, or null. The first one wins a tie. */
export function matchCommemoration<Candidate extends { title: string }>(
  text: string,
  candidates: readonly Candidate[],
): Candidate | null {
  const textKey = createTitleKey(text);
  const scores = candidates.map((candidate) => scoreSimilarity(textKey, getCandidateKey(candidate)));
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? (candidates[scores.indexOf(bestScore)] ?? null) : null;
}
