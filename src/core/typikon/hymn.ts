import type { Commemoration } from '../calendar/commemoration';
import type { FixedFeastId } from '../calendar/dayFacts';
import type { Weekday } from '../date/dayNumber';

/** Sources that have the same name on every day. */
export type FixedSource =
  | 'resurrection'
  | 'crossAndResurrection'
  | 'octoechos'
  | 'octoechosTheotokos'
  | 'octoechosMartyrs'
  | 'theotokos'
  | 'menaion'
  | 'feast'
  | 'forefeast'
  | 'dedication'
  | 'weekday'
  | 'departed'
  | 'saintNicholas'
  | 'cross'
  | 'forerunner'
  | 'peterAndPaul'
  | 'fortyWomenMartyrs'
  | 'fathers'
  | 'forefathers'
  | 'threeYouths'
  | 'kinsmenOfTheLord';

export interface CommemorationSource extends Pick<Commemoration, 'subject' | 'gender' | 'isPlural'> {
  /** Quoted from the Menaion; it replaces the class of the saint. */
  label: string | null;
  /** Set only when the day's two saints cannot be told apart in any other way. */
  position: 'first' | 'second' | null;
}

/** Whose hymn it is, or the book that has it. */
export type Source = FixedSource | CommemorationSource;

export type FixedTextId =
  | 'rejoiceVirgin'
  | 'mostBlessed'
  | 'todaySalvation'
  | 'havingRisenFromTheTomb'
  | 'jesusHavingRisen'
  | 'protectionOfChristians'
  | 'withTheSaints'
  | 'rememberLord'
  | 'holyMother'
  | 'wallAndHaven'
  | 'theirSoulsShallDwell'
  | 'blessedAreTheChosen'
  | 'itIsTrulyMeet'
  | 'allCreationRejoices'
  | 'asManyAsAreBaptized'
  | 'beforeThyCross'
  | 'theLordSaidToMe'
  | 'theLordIsMyLight'
  | 'whoIsSoGreat'
  | 'ourGodIsInHeaven';

export type ToneTextId =
  'dogmatikon' | 'apostichaTheotokion' | 'dismissalTheotokion' | 'matinsProkeimenon' | 'liturgyProkeimenon';

export type WeekdayTextId =
  'vespersProkeimenon' | 'troparion' | 'kontakion' | 'liturgyProkeimenon' | 'communionHymn';

export type FeastTextId =
  'katavasia' | 'secondKatavasia' | 'ninthIrmos' | 'entranceVerse' | 'entranceRefrain' | 'communionHymn';

/** A text outside the Menaion's daily services; each language has a table of their opening words. */
export type TextReference =
  | { table: 'fixed'; id: FixedTextId }
  | { table: 'tone'; id: ToneTextId; tone: number }
  | { table: 'weekday'; id: WeekdayTextId; weekday: Weekday }
  | { table: 'feast'; id: FeastTextId; feast: FixedFeastId }
  | { table: 'dailyTheotokion'; id: 'opening' | 'closing'; tone: number; weekday: Weekday };

export type HymnKind =
  | 'sticheron'
  | 'gospelSticheron'
  | 'troparion'
  | 'kontakion'
  | 'kontakionAndIkos'
  | 'sessionalHymn'
  | 'hypakoe'
  | 'exapostilarion'
  | 'megalynarion'
  | 'prokeimenon'
  | 'greatProkeimenon'
  | 'communionHymn'
  | 'irmos'
  | 'dogmatikon'
  | 'theotokion'
  | 'stavrotheotokion'
  | 'dailyTheotokion'
  | 'dailyStavrotheotokion';

export interface Hymn {
  /** Absent when the hymn is cited by its opening words alone. */
  kind?: HymnKind;
  source?: Source;
  /** Absent when no tone is stated. `preceding` is the tone of the hymn before, which is itself unknown. */
  tone?: number | 'unknown' | 'preceding';
  text?: TextReference;
  /** Quoted from the Menaion. */
  incipit?: string;
  /** 1 to 11, for the hymns that follow the resurrection Gospel. */
  gospelNumber?: number;
  repeatCount?: 1 | 2 | 3;
  /** True when it is not known whether the Menaion has this hymn. */
  isUncertain?: boolean;
}

/** `bothNow` without `glory` is sung at "Glory, both now". */
export interface Ending {
  glory?: Hymn;
  bothNow?: Hymn;
}

export interface HymnSequence extends Ending {
  hymns: Hymn[];
}
