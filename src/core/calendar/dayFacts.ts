import type { MonthDay, Weekday } from '../date/dayNumber';
import type { IsoDate } from '../date/isoDate';
import type { Edition, LiturgyType, Reading } from '../day/dayEntry';
import type { Commemoration } from './commemoration';

/** Fixed feasts that have a forefeast, an afterfeast or a leavetaking. */
export type FixedFeastId =
  | 'nativityOfTheotokos'
  | 'exaltation'
  | 'entryOfTheotokos'
  | 'nativity'
  | 'theophany'
  | 'meeting'
  | 'annunciation'
  | 'transfiguration'
  | 'dormition';

export interface FestalPeriod {
  feast: FixedFeastId;
  phase: 'forefeast' | 'feast' | 'afterfeast' | 'leavetaking';
}

/** Days of the fixed cycle that depend on the weekday and change the order of services. */
export type SpecialDayId =
  | `${'saturday' | 'sunday'}${'Before' | 'After'}${'Exaltation' | 'Nativity' | 'Theophany'}`
  | 'sundayOfForefathers'
  | 'sundayOfSeventhCouncil'
  | 'sundayOfSixCouncils'
  | 'royalHoursOfNativity'
  | 'royalHoursOfTheophany'
  | 'autumnMemorialSaturday';

export interface AppointedReading extends Reading {
  /** Null for a reading of the ordinary cycle. */
  commemorationId: string | null;
}

/** The computed facts of one day: the input of the Typikon rules. */
export interface DayFacts {
  edition: Edition;
  date: IsoDate;
  weekday: Weekday;
  /** The day of the Menaion: old style in the Russian edition, civil in the Romanian. */
  menaionDate: MonthDay;
  /** Days from Pascha of the same civil year; negative before it. */
  paschaOffset: number;
  tone: number | null;
  resurrectionGospel: number | null;
  festalPeriod: FestalPeriod | null;
  specialDays: SpecialDayId[];
  /** Every commemoration after transfers, in order of precedence. */
  commemorations: Commemoration[];
  /** The ids of those to whom the service is sung by default, the principal one first. */
  servedIds: string[];
  liturgyType: LiturgyType;
  readings: AppointedReading[];
}

/** In the order of `facts.servedIds`, which is the order of singing. */
export function listServedCommemorations({ servedIds, commemorations }: DayFacts): Commemoration[] {
  return servedIds
    .map((servedId) => commemorations.find(({ id }) => id === servedId))
    .filter((commemoration) => commemoration !== undefined);
}
