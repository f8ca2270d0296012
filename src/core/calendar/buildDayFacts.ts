import { parseIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import { FEAST_SIGN } from '../day/dayEntry';
import type { Edition } from '../day/dayEntry';
import type { CalendarStyle } from './calendarStyle';
import { getHighestFeastSign } from './commemoration';
import type { AppointedReading, DayFacts } from './dayFacts';
import type { ServiceFacts } from './lectionary/assembleReadings';
import { getLiturgicalDate } from './liturgicalDate';
import type { LiturgicalDate } from './liturgicalDate';
import { getLiturgyType } from './liturgyType';
import { getResurrectionGospel, getTone } from './octoechos';
import { rankCommemorations } from './precedence';
import type { RankedCommemorations } from './precedence';
import type { TemporalDay } from './temporalCycle';
import type { EditionMenaion } from './transfers';

/** What the facts of a day take from an edition. */
interface EditionRules {
  edition: Edition;
  style: CalendarStyle;
  menaion: EditionMenaion;
  /** The Matins Gospels of the 2nd to the 7th Sunday after Pascha. */
  paschalResurrectionGospels: number[];
  getTemporalDay: (date: LiturgicalDate) => TemporalDay;
  listReadings: (
    date: LiturgicalDate,
    commemorations: RankedCommemorations,
    facts: ServiceFacts,
  ) => AppointedReading[];
}

export function buildDayFacts(isoDate: IsoDate, rules: EditionRules): DayFacts {
  const date = getLiturgicalDate(rules.style, parseIsoDate(isoDate));
  const temporalDay = rules.getTemporalDay(date);
  const commemorations = rankCommemorations(rules.menaion, date, temporalDay.commemorations);
  const feastSign = getHighestFeastSign(commemorations.served);
  const liturgyType = getLiturgyType(date, feastSign);
  const resurrectionGospel =
    feastSign === FEAST_SIGN.twelveGreat
      ? null
      : getResurrectionGospel(date, rules.paschalResurrectionGospels);
  return {
    edition: rules.edition,
    date: isoDate,
    weekday: date.weekday,
    menaionDate: { month: date.month, day: date.day },
    paschaOffset: date.paschaOffset,
    tone: getTone(date),
    resurrectionGospel,
    festalPeriod: temporalDay.festalPeriod,
    specialDays: temporalDay.specialDays,
    commemorations: commemorations.all,
    servedIds: commemorations.served.map(({ id }) => id),
    liturgyType,
    readings: rules.listReadings(date, commemorations, { liturgyType, resurrectionGospel }),
  };
}
