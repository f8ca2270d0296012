import type { Commemoration } from '../calendar/commemoration';
import type { MonthDay, Weekday } from '../date/dayNumber';
import type { IsoDate } from '../date/isoDate';
import type { Reading } from '../day/dayEntry';
import type { Dedication } from '../settings/settings';
import type { Ending, HymnSequence, Source } from './hymn';
import type { SticheraSlot } from './menaion';

/** Chapters of the Slavonic Typikon that the rules cite, apart from chapter 48, which is cited by date. */
export type TypikonChapter = 2 | 3 | 4 | 5 | 9 | 11 | 12 | 13 | 15 | 17 | 19 | 20 | 21 | 47 | 52;

export type Citation = ({ chapter: TypikonChapter } | { chapter: 48; menaionDate: MonthDay }) & {
  isAnalogy?: boolean;
};

/** Directions that have no variable part. */
export type RubricId =
  | 'noKathisma'
  | 'wholeFirstKathisma'
  | 'firstAntiphon'
  | 'entrance'
  | 'entranceWithGospel'
  | 'noEntrance'
  | 'blessingOfLoaves'
  | 'greatCompline'
  | 'littleLitanies'
  | 'noLittleLitanies'
  | 'psalm50'
  | 'polyeleos'
  | 'psalm118'
  | 'evlogitaria'
  | 'hypakoeOfTone'
  | 'gradualsOfTone'
  | 'festalGradual'
  | 'havingBeheldTheResurrection'
  | 'dailyKatavasia'
  | 'synaxarion'
  | 'magnificat'
  | 'festalRefrains'
  | 'itIsTrulyMeetAfterCanon'
  | 'noItIsTrulyMeetAfterCanon'
  | 'holyIsTheLord'
  | 'psalmsOfPraise'
  | 'weekdayPraisesIfPrinted'
  | 'sundayPraisesIfPrinted'
  | 'greatDoxology'
  | 'dailyDoxology'
  | 'procession'
  | 'elevationOfTheCross'
  | 'royalHours'
  | 'typika'
  | 'noLiturgyAfterRoyalHours'
  | 'dailyAntiphons'
  | 'festalAntiphons'
  | 'trisagion'
  | 'liturgyAfterVespers'
  | 'greatBlessingOfWater'
  | 'lesserBlessingOfWater'
  | 'blessingOfFruit'
  | 'memorialKathisma'
  | 'memorialLitany'
  | 'memorialService';

/** The points of a service at which a sequence of hymns is sung. */
export type HymnSlot =
  | 'afterTrisagion'
  | 'afterFirstTrisagion'
  | 'afterSecondTrisagion'
  | 'godIsTheLord'
  | 'alleluia'
  | 'afterPsalm50'
  | 'katavasia'
  | 'afterThirdOde'
  | 'afterSixthOde'
  | 'afterDoxology'
  | 'beforeFirstHour'
  | 'atEachHour'
  | 'entranceVerse'
  | 'entranceRefrain'
  | 'afterEntrance'
  | 'insteadOfTrisagion'
  | 'hymnToTheotokos'
  | 'insteadOfItIsTrulyMeet'
  | 'afterDismissal';

/** Directions that name only whose texts are used. */
export type SourceListId =
  | 'sessionalHymns'
  | 'polyeleosSessionalHymns'
  | 'alternatingTroparia'
  | 'alternatingKontakia'
  | 'alleluiaVerses'
  | 'matinsGospel'
  | 'apostleAndGospel';

export interface SticheraGroup {
  source: Source;
  /** Absent when no tone is stated. */
  tones?: number[] | 'unknown';
  /** Absent where the stichera are sung as printed. */
  count?: number;
  /** Where the Menaion prints these stichera, when they are borrowed. */
  printedAt?: 'aposticha' | 'matinsAposticha';
  /** True for one sticheron that is added to the others. */
  isSingle?: boolean;
}

export interface Canon {
  source: Source;
  /** Which of its source's two canons. */
  number?: number;
  tone?: number;
  hasIrmos: boolean;
  /** Troparia in each ode, the irmos included. */
  count: number;
}

export interface BeatitudesGroup {
  source: Source;
  /** The ode of the canon; absent for the Octoechos, and `unknown` where the Menaion names it for the day. */
  ode?: number | 'unknown';
  count: number;
}

export type PlannedReading = Pick<Reading, 'verseRanges' | 'pericopeNumber' | 'label'>;

export type Step =
  | { type: 'rubric'; id: RubricId }
  | { type: 'heading'; id: 'canons' | 'afterEntrance' }
  | { type: 'kathismata'; numbers: number[] }
  | ({ type: 'stichera'; slot: SticheraSlot; groups: SticheraGroup[] } & Ending)
  | ({ type: 'hymns'; slot?: HymnSlot } & HymnSequence)
  | { type: 'sources'; id: SourceListId; sources: Source[] }
  | { type: 'paremias'; source: Source; count: number; readings: PlannedReading[] }
  | { type: 'resurrectionGospel'; number: number; readings: PlannedReading[] }
  | { type: 'readings'; kind: 'apostle' | 'gospel'; readings: PlannedReading[] }
  | { type: 'canons'; canons: Canon[] }
  | { type: 'beatitudes'; groups: BeatitudesGroup[] }
  | { type: 'royalHour'; hour: number; psalms: number[]; readings: PlannedReading[] }
  | { type: 'vespersOnEve'; date: IsoDate; menaionDate: MonthDay };

export interface PlannedParagraph {
  steps: Step[];
  /** Present when the paragraph applies only in churches of these dedications. */
  dedications?: Dedication[];
  citation?: Citation;
}

export type ServiceId =
  | 'vespers'
  | 'greatVespers'
  | 'anticipatedVespers'
  | 'greatCompline'
  | 'matins'
  | 'matinsAtVigil'
  | 'hours'
  | 'royalHours'
  | 'liturgyOfChrysostom'
  | 'liturgyOfBasil'
  | 'noLiturgy'
  | 'vesperalLiturgy'
  | 'vespersOfFeast';

export interface PlannedService {
  id: ServiceId;
  paragraphs: PlannedParagraph[];
}

export interface PlannedOrder {
  /** The id of the row in the table of cases. */
  caseId: string;
  /** A value of `FEAST_SIGN`. */
  rank: number;
  hasResurrectionService: boolean;
  servedCommemorations: Commemoration[];
  services: PlannedService[];
}

/** The services of one day, in no language: only labels and opening words quoted from the Menaion are text. */
export interface ServicePlan {
  weekday: Weekday;
  /** Commemorations with a polyeleos or more that neither order sings. */
  unsungCommemorations: Commemoration[];
  /** The default order, then the alternative if the day has one. */
  orders: [PlannedOrder] | [PlannedOrder, PlannedOrder];
}
