import type { MenaionDay } from '../../calendar/calendarStyle';
import type { SpecialDayId } from '../../calendar/dayFacts';
import type { Weekday } from '../../date/dayNumber';
import type { FeastCelebration } from '../celebration';
import type { FixedSource } from '../hymn';
import type { TypikonChapter } from '../servicePlan';

/** `feast`, `saint` and `secondSaint` stand for the celebrations of the day. */
export type Role = FixedSource | 'saint' | 'secondSaint';

/** How many stichera or troparia each source supplies, in the order of singing. */
export type Shares = [Role, number][];

/** Every stated field must hold. A case also requires each celebration that its shares name. */
export interface CaseCondition {
  weekday?: Weekday;
  menaionDays?: MenaionDay[];
  specialDays?: SpecialDayId[];
  phases?: FeastCelebration['phase'][];
  feastSubject?: FeastCelebration['subject'];
  /** The lowest rank of the feast, the first saint and the second saint, as values of `FEAST_SIGN`. */
  feastRank?: number;
  saintRank?: number;
  secondSaintRank?: number;
  /** Excludes a first saint with a polyeleos, as a local calendar may have on the same date. */
  isBelowPolyeleos?: true;
  /** Of the feast if there is one, otherwise of the first saint. */
  hasTwoCanons?: true;
}

export interface TypikonCase {
  id: string;
  chapter: TypikonChapter | 48;
  /** The date under which chapter 48 prints the case, when it is not the day's own date. */
  printedUnder?: MenaionDay;
  /** The Typikon does not print this combination; practice derives it from the cited chapter. */
  isAnalogy?: true;
  when: CaseCondition;
  /** At "Lord, I have cried". */
  stichera: Shares;
  canons: Shares;
  /** Replaces `canons` in a church dedicated to the Lord or the Theotokos. */
  canonsWithDedication?: Shares;
  /** Whether the counts that the Menaion gives for a service sung alone replace the shares. */
  usesMenaionCounts?: true;
  /** The rank of the day as a value of `FEAST_SIGN`, when it is not the highest rank of its celebrations. */
  rank?: number;
  /** Whose kontakion follows ode 6, when the general rule does not decide it. */
  principal?: 'feast' | 'saint';
  hasParemias?: true;
  /** The saint has no share in the stichera or canons, only a kontakion and the propers of the Liturgy. */
  isSaintKontakionOnly?: true;
}
