import { MONDAY, SUNDAY } from '../../date/dayNumber';
import type { DayNumber, Weekday } from '../../date/dayNumber';
import { computePascha } from '../../paschalion/computePascha';
import { OLD_STYLE, resolveMenaionDay } from '../calendarStyle';
import type { MenaionDay } from '../calendarStyle';
import { findWeekdayOnOrAfter } from '../dateRule';
import { GREAT_FEAST_DAY } from '../greatFeastDays';
import { LAST_ORDINARY_WEEK } from '../lectionary/ordinaryLectionary';
import { getWeekAfterPentecost } from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';

/** The weeks after Pentecost from which a day takes its Epistle and its Gospel. */
interface OrdinaryWeeks {
  epistleWeek: number;
  gospelWeek: number;
  /** True when the same readings come again before the Triodion, so that a feast may displace them. */
  isRepeatedLater: boolean;
}

const FIRST_WEEK_OF_LUKE = 18;
/** When the weeks of Matthew end before the Lukan jump, the weeks up to this one are read again. */
const LAST_REPEATED_WEEK_OF_MATTHEW = 11;
const ZACCHAEUS_WEEK = 32;
const FOREFATHERS_EPISTLE_WEEK = 29;
const FOREFATHERS_GOSPEL_WEEK = 28;

/** The weeks that are read between Theophany and the Triodion, by the number of weeks to fill. */
const WINTER_WEEKS = [[], [33], [32, 33], [31, 32, 33], [30, 31, 32, 33], [30, 31, 17, 32, 33]];

function findFirstWeekday(weekday: Weekday, year: number, firstDay: MenaionDay): DayNumber {
  return findWeekdayOnOrAfter(resolveMenaionDay(OLD_STYLE, year, firstDay), weekday);
}

/** The Lukan jump: Luke starts on the Monday after the Sunday after the Exaltation, whatever week that is. */
function getGospelWeek(date: LiturgicalDate, paschaYear: number): number {
  const weeksSinceJump = Math.floor((date.dayNumber - findFirstWeekday(MONDAY, paschaYear, '09-16')) / 7);
  if (weeksSinceJump >= 0) return FIRST_WEEK_OF_LUKE + weeksSinceJump;
  const elapsedWeek = getWeekAfterPentecost(date);
  return elapsedWeek < FIRST_WEEK_OF_LUKE ? elapsedWeek : LAST_REPEATED_WEEK_OF_MATTHEW + 1 + weeksSinceJump;
}

/** The Sunday of the Forefathers always reads `forefathersWeek`, and the two Sundays exchange their weeks. */
function exchangeWithForefathers(week: number, forefathersWeek: number, weeksToForefathers: number): number {
  const isExchanged = weeksToForefathers === 0 || (weeksToForefathers > 0 && week === forefathersWeek);
  return isExchanged ? forefathersWeek + weeksToForefathers : week;
}

/** For a date from the day after Pentecost to the Sunday of the Publican. */
export function getOrdinaryWeeks(date: LiturgicalDate): OrdinaryWeeks {
  const { dayNumber, weekday } = date;
  const paschaYear = OLD_STYLE.getDate(dayNumber - date.daysSincePascha).year;
  const firstWinterMonday = findFirstWeekday(MONDAY, paschaYear + 1, '01-06');
  const publicanSunday = computePascha(paschaYear + 1) + MOVABLE_DAY.publicanSunday;
  const winterWeeks = WINTER_WEEKS[(publicanSunday + 1 - firstWinterMonday) / 7] ?? [];
  const isZacchaeusSunday = dayNumber === publicanSunday - 7;
  const winterWeek = isZacchaeusSunday
    ? ZACCHAEUS_WEEK
    : winterWeeks[Math.floor((dayNumber - firstWinterMonday) / 7)];
  if (winterWeek !== undefined) {
    return { epistleWeek: winterWeek, gospelWeek: winterWeek, isRepeatedLater: false };
  }

  // The Epistle does not jump. When its weeks end early, it follows the Gospel's.
  const elapsedWeek = getWeekAfterPentecost(date);
  const gospelWeek = getGospelWeek(date, paschaYear);
  const epistleWeek = elapsedWeek <= LAST_ORDINARY_WEEK ? elapsedWeek : gospelWeek;
  if (weekday !== SUNDAY) {
    const isRepeatedLater = winterWeeks.includes(epistleWeek) && winterWeeks.includes(gospelWeek);
    return { epistleWeek, gospelWeek, isRepeatedLater };
  }

  const weeksToForefathers = (findFirstWeekday(SUNDAY, paschaYear, '12-11') - dayNumber) / 7;
  // A Sunday after the Nativity reads its own week unless that is repeated (Typikon, 26 December), and Theophany
  // admits no Sunday readings (24 December).
  const repetitionDay = publicanSunday - 7 * (LAST_ORDINARY_WEEK - gospelWeek);
  const theophany = resolveMenaionDay(OLD_STYLE, paschaYear + 1, GREAT_FEAST_DAY.theophany);
  return {
    epistleWeek: exchangeWithForefathers(epistleWeek, FOREFATHERS_EPISTLE_WEEK, weeksToForefathers),
    gospelWeek: exchangeWithForefathers(gospelWeek, FOREFATHERS_GOSPEL_WEEK, weeksToForefathers),
    isRepeatedLater: repetitionDay > dayNumber && repetitionDay !== theophany,
  };
}
