import type { Subject } from '../../calendar/commemoration';
import type { FixedFeastId } from '../../calendar/dayFacts';
import type { Weekday } from '../../date/dayNumber';
import type { Edition } from '../../day/dayEntry';
import type { Dedication } from '../../settings/settings';
import type {
  CommemorationSource,
  FeastTextId,
  FixedTextId,
  Hymn,
  HymnKind,
  Source,
  ToneTextId,
  WeekdayTextId,
} from '../hymn';
import type { SticheraSlot } from '../menaion';
import type {
  BeatitudesGroup,
  Canon,
  TypikonChapter,
  HymnSlot,
  PlannedOrder,
  RubricId,
  ServiceId,
  SourceListId,
  SticheraGroup,
} from '../servicePlan';

/** Opening words. A missing entry leaves the hymn cited by its kind and tone. */
export interface Incipits {
  fixed: Record<FixedTextId, string>;
  /** Tone 1 first. */
  tone: Record<ToneTextId, string[]>;
  weekday: Record<WeekdayTextId, Partial<Record<Weekday, string>>>;
  feast: Record<FeastTextId, Partial<Record<FixedFeastId, string>>>;
  /** By tone, tone 1 first, and then by weekday, Monday first. */
  dailyTheotokion: Record<'opening' | 'closing', string[][]>;
}

/** Clauses and labels that have no variable part. A clause starts in lower case and has no full stop. */
export interface Rubrics {
  rubrics: Record<RubricId, string>;
  headings: Record<'canons' | 'afterEntrance', string>;
  /** Each label ends with the punctuation that joins it to what follows. */
  hymnSlots: Record<HymnSlot, string>;
  endings: Record<'glory' | 'bothNow' | 'gloryBothNow', string>;
  readings: Record<'apostle' | 'gospel', string>;
  repeatCounts: Record<1 | 2 | 3, string>;
  ifPrinted: string;
  seeMenaion: string;
  /** Precedes the citation of a chapter that applies by analogy. */
  compare: string;
  chapterTitles: Record<TypikonChapter, string>;
  /** Introduces the ranked commemorations that no order sings. */
  unsungServices: string;
  notice: string;
}

/** Everything that differs between the languages. Every string is in the instruction markup. */
export interface PhraseBook extends Rubrics {
  language: Edition;
  incipits: Incipits;
  /** `hasName` is false when the opening words stand alone. */
  quoteIncipit(incipit: string, hasName: boolean): string;
  /** The result is appended to a name, so it starts with its own punctuation. */
  formatTones(tones: number[] | 'unknown' | 'preceding'): string;
  /** `precedingKind` is given at "Glory" and "Both now", where the wording depends on the hymn before. */
  formatHymnName(hymn: Hymn & { kind: HymnKind }, precedingKind?: HymnKind): string;
  formatSticheraGroup(group: SticheraGroup, tones: string, isAlone: boolean): string;
  /** `total` is given when several groups share the stichera. */
  formatStichera(slot: SticheraSlot, groups: string[], total: number | null): string;
  formatKathismata(numbers: number[]): string;
  formatSources(id: SourceListId, sources: Source[]): string;
  formatParemias(source: Source, count: number): string;
  formatResurrectionGospel(number: number): string;
  formatPericope(pericopeNumber: number): string | null;
  formatCanons(canons: Canon[], isDedicationBranch: boolean): string;
  formatBeatitudes(groups: BeatitudesGroup[]): string;
  formatRoyalHour(hour: number, psalms: number[]): string;
  formatVespersOnEve(dateLink: string): string;
  /** The words with which the first paragraph of a service begins. */
  formatServiceOpening(id: ServiceId, weekday: Weekday): string;
  formatDedicationOpening(dedications: Dedication[]): string;
  /** `orderIndex` is null on a day with a single order. */
  describeOrder(order: PlannedOrder, orderIndex: number | null): string;
  citeChapter(chapter: number, subject: string): string;
}

/** The genitive of each class of saints: masculine, feminine, masculine plural and feminine plural. */
export type SubjectForms = Record<Subject, string | [string, string, string, string]>;

export function selectForm(forms: SubjectForms[Subject], { gender, isPlural }: CommemorationSource): string {
  if (typeof forms === 'string') return forms;
  const [masculine, feminine, masculinePlural, femininePlural] = forms;
  if (gender === 'female') return isPlural ? femininePlural : feminine;
  return isPlural ? masculinePlural : masculine;
}

/** `a, b<lastSeparator>c`. */
export function joinList(items: string[], lastSeparator: string): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')}${lastSeparator}${items.at(-1)}`;
}
