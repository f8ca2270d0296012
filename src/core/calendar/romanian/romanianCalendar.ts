import { SUNDAY } from '../../date/dayNumber';
import { parseIsoDate } from '../../date/isoDate';
import type { IsoDate } from '../../date/isoDate';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { PrintedSign } from '../../day/dayEntry';
import type { DayDescription } from '../buildDayEntry';
import { buildDayFacts } from '../buildDayFacts';
import { NEW_STYLE } from '../calendarStyle';
import { getHighestFeastSign, isForefeastOrAfterfeast } from '../commemoration';
import type { Commemoration } from '../commemoration';
import { listServedCommemorations } from '../dayFacts';
import type { DayFacts } from '../dayFacts';
import type { EditionCalendar } from '../editionCalendar';
import { getFeastTitles } from '../feastTitle';
import { getLiturgicalDate } from '../liturgicalDate';
import { getServiceRank } from '../serviceRank';
import type { RankNames } from '../serviceRank';
import { getVestmentColour } from '../vestmentColour';
import { getFastRule } from './fasting';
import { romanianMenaion } from './menaion';
import { listRomanianReadings } from './readings';
import { getTemporalDay } from './temporalCycle';
import { getWeekTitle } from './weekTitle';

const PASCHAL_RESURRECTION_GOSPELS = [1, 4, 5, 7, 8, 10];
const PASCHAL_COLOUR = 'white';
const SYMBOLS_BY_RANK: PrintedSign['symbol'][] = ['(†)', '†)', '†'];

const RANK_NAMES: RankNames = {
  signs: {
    [FEAST_SIGN.sixStichera]: 'Slujbă pe șase',
    [FEAST_SIGN.doxology]: 'Doxologie mare',
    [FEAST_SIGN.polyeleos]: 'Polieleu',
    [FEAST_SIGN.vigil]: 'Priveghere',
    [FEAST_SIGN.great]: 'Praznic mare',
    [FEAST_SIGN.twelveGreat]: 'Praznic împărătesc',
  },
  sunday: 'Slujba Învierii',
  brightWeek: 'Slujba Paștilor',
  holyWeek: 'Slujba Pătimirilor',
  lentenWeekday: 'Slujbă de Post',
  pascha: 'Praznicul praznicelor',
  unranked: 'Slujbă de rând',
};

/** On a Sunday the calendar prints a black sign in red. */
function applySundayColour(commemoration: Commemoration): Commemoration {
  const { printedSign } = commemoration;
  return printedSign?.colour === 'black'
    ? { ...commemoration, printedSign: { ...printedSign, colour: 'red' } }
    : commemoration;
}

function computeDayFacts(isoDate: IsoDate): DayFacts {
  const facts = buildDayFacts(isoDate, {
    edition: 'ro',
    style: NEW_STYLE,
    menaion: romanianMenaion,
    paschalResurrectionGospels: PASCHAL_RESURRECTION_GOSPELS,
    getTemporalDay,
    listReadings: listRomanianReadings,
  });
  return facts.weekday === SUNDAY
    ? { ...facts, commemorations: facts.commemorations.map(applySundayColour) }
    : facts;
}

/**
 * The day's sign stands before the heading, so the commemoration with the highest printed sign is named first.
 * A day without a sign is named after its saints, not after the forefeast or afterfeast in which it falls.
 */
function findHeadingCommemoration(served: Commemoration[]): Commemoration | undefined {
  const signed = SYMBOLS_BY_RANK.map((symbol) =>
    served.find(({ printedSign }) => printedSign?.symbol === symbol),
  );
  return signed.find(Boolean) ?? served.find((commemoration) => !isForefeastOrAfterfeast(commemoration));
}

function describeDay(facts: DayFacts): DayDescription {
  const date = getLiturgicalDate(NEW_STYLE, parseIsoDate(facts.date));
  const served = listServedCommemorations(facts);
  const feastSign = getHighestFeastSign(served);
  const highestRanked = served.filter((commemoration) => commemoration.feastSign === feastSign);
  const principal = findHeadingCommemoration(served) ?? facts.commemorations[0];
  if (!principal) throw new RangeError(`facts.commemorations of ${facts.date} must not be empty`);

  return {
    weekTitle: getWeekTitle(date, facts),
    ...getFeastTitles(principal, served, '; '),
    serviceRank: getServiceRank(facts, feastSign, RANK_NAMES),
    feastSign,
    printedSign: principal.printedSign ?? null,
    colour: getVestmentColour(facts, highestRanked, PASCHAL_COLOUR),
    colourNote: null,
    ...getFastRule(date, facts),
  };
}

export const romanianCalendar: EditionCalendar = { computeDayFacts, describeDay };
