import { parseIsoDate } from '../../date/isoDate';
import type { IsoDate } from '../../date/isoDate';
import type { DayDescription } from '../buildDayEntry';
import { buildDayFacts } from '../buildDayFacts';
import { OLD_STYLE } from '../calendarStyle';
import { getHighestFeastSign } from '../commemoration';
import { listServedCommemorations } from '../dayFacts';
import type { DayFacts } from '../dayFacts';
import type { EditionCalendar } from '../editionCalendar';
import { getFeastTitles } from '../feastTitle';
import { getLiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';
import { getServiceRank } from '../serviceRank';
import { getVestmentColour } from '../vestmentColour';
import { getFastRule } from './fasting';
import { russianMenaion } from './menaion';
import { listRussianReadings } from './readings';
import { RANK_NAMES } from './rankNames';
import { getTemporalDay } from './temporalCycle';
import { getWeekTitle } from './weekTitle';

const PASCHAL_RESURRECTION_GOSPELS = [1, 3, 4, 7, 8, 10];
const PASCHAL_COLOUR = 'red';

/** By days from Pascha. */
const COLOUR_NOTES: Partial<Record<number, string>> = {
  [MOVABLE_DAY.cheesefareSunday]: 'На вечерне после великого прокимна облачения меняют на чёрные.',
  [MOVABLE_DAY.greatSaturday]: 'Чёрные облачения меняют на белые на Литургии, перед чтением Евангелия.',
  [MOVABLE_DAY.pascha]: 'Полунощницу и начало утрени служат в белых облачениях.',
};

function computeDayFacts(isoDate: IsoDate): DayFacts {
  return buildDayFacts(isoDate, {
    edition: 'ru',
    style: OLD_STYLE,
    menaion: russianMenaion,
    paschalResurrectionGospels: PASCHAL_RESURRECTION_GOSPELS,
    getTemporalDay,
    listReadings: listRussianReadings,
  });
}

function describeDay(facts: DayFacts): DayDescription {
  const { commemorations, specialDays } = facts;
  const date = getLiturgicalDate(OLD_STYLE, parseIsoDate(facts.date));
  const served = listServedCommemorations(facts);
  const principal = served[0] ?? commemorations[0];
  if (!principal) throw new RangeError(`facts.commemorations of ${facts.date} must not be empty`);

  const { feastTitle, shortTitle } = getFeastTitles(principal, served, '. ');
  const feastSign = getHighestFeastSign(served);
  const { fast, fastNote } = getFastRule(date, {
    servedSign: feastSign,
    listedSign: getHighestFeastSign(commemorations),
  });
  return {
    weekTitle: getWeekTitle(date, specialDays, feastTitle),
    feastTitle,
    shortTitle,
    serviceRank: getServiceRank(facts, feastSign, RANK_NAMES),
    feastSign,
    printedSign: null,
    colour: getVestmentColour(facts, served, PASCHAL_COLOUR),
    colourNote: COLOUR_NOTES[facts.paschaOffset] ?? null,
    fast,
    fastNote,
  };
}

export const russianCalendar: EditionCalendar = { computeDayFacts, describeDay };
