import { parseIsoDate } from '../../date/isoDate';
import type { IsoDate } from '../../date/isoDate';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { DayDescription } from '../buildDayEntry';
import { OLD_STYLE } from '../calendarStyle';
import { getHighestFeastSign } from '../commemoration';
import { listServedCommemorations } from '../dayFacts';
import type { DayFacts } from '../dayFacts';
import type { EditionCalendar } from '../editionCalendar';
import { getLiturgicalDate } from '../liturgicalDate';
import { getLiturgyType } from '../liturgyType';
import { getResurrectionGospel, getTone } from '../octoechos';
import { getColourNote, getRussianColour } from './colour';
import { getFastRule } from './fasting';
import { getFeastTitles } from './feastTitle';
import { rankCommemorations } from './precedence';
import { listRussianReadings } from './readings';
import { getRussianServiceRank } from './serviceRank';
import { getTemporalDay } from './temporalCycle';
import { getWeekTitle } from './weekTitle';

const PASCHAL_RESURRECTION_GOSPELS = [1, 3, 4, 7, 8, 10];

function computeDayFacts(isoDate: IsoDate): DayFacts {
  const date = getLiturgicalDate(OLD_STYLE, parseIsoDate(isoDate));
  const temporalDay = getTemporalDay(date);
  const commemorations = rankCommemorations(date, temporalDay.commemorations);
  const feastSign = getHighestFeastSign(commemorations.served);
  const liturgyType = getLiturgyType(date, feastSign);
  const resurrectionGospel =
    feastSign === FEAST_SIGN.twelveGreat ? null : getResurrectionGospel(date, PASCHAL_RESURRECTION_GOSPELS);
  return {
    edition: 'ru',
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
    readings: listRussianReadings(date, commemorations, { liturgyType, resurrectionGospel }),
  };
}

function describeDay(facts: DayFacts): DayDescription {
  const { commemorations, specialDays } = facts;
  const date = getLiturgicalDate(OLD_STYLE, parseIsoDate(facts.date));
  const served = listServedCommemorations(facts);
  const principal = served[0] ?? commemorations[0];
  if (!principal) throw new RangeError(`facts.commemorations of ${facts.date} must not be empty`);

  const { feastTitle, shortTitle } = getFeastTitles(principal, served);
  const feastSign = getHighestFeastSign(served);
  const { fast, fastNote } = getFastRule(date, {
    servedSign: feastSign,
    listedSign: getHighestFeastSign(commemorations),
  });
  return {
    weekTitle: getWeekTitle(date, specialDays, feastTitle),
    feastTitle,
    shortTitle,
    serviceRank: getRussianServiceRank(facts, feastSign),
    feastSign,
    printedSign: null,
    colour: getRussianColour(facts, served),
    colourNote: getColourNote(facts),
    fast,
    fastNote,
  };
}

export const russianCalendar: EditionCalendar = { computeDayFacts, describeDay };
