import { MONDAY, SUNDAY } from '../../date/dayNumber';
import type { Weekday } from '../../date/dayNumber';
import { computePascha } from '../../paschalion/computePascha';
import { OLD_STYLE, resolveMenaionDay } from '../calendarStyle';
import type { MenaionDay } from '../calendarStyle';
import { findWeekdayOnOrAfter } from '../dateRule';
import { LAST_ORDINARY_WEEK } from '../lectionary/ordinaryLectionary';
import { getWeekAfterPentecost } from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';

/** The weeks after Pentecost from which a day takes its Epistle and its Gospel. */
export interface OrdinaryWeeks {
  epistleWeek: number;
  gospelWeek: number;
  /** True when the same readings come again before the Triodion, so that a feast may displace them. */
  isRepeatedLater: boolean;
}

const FIRST_WEEK_OF_LUKE = 18;
/** When the weeks of Matthew end before the Lukan jump, the weeks up to this one are read again. */
const LAST_REPEATED_WEEK_OF_MATTHEW = 11;
const FOREFATHERS_EPISTLE_WEEK = 29;
const FOREFATHERS_GOSPEL_WEEK = 28;

/** The weeks that are read between Theophany and the Triodion, by the number of weeks to fill. */
const WINTER_WEEKS = [[], [33], [32, 33], [31, 32, 33], [30, 31, 32, 33], [30, 31, 17, 32, 33]];

/** For a date from the day after Pentecost to the Sunday of the Publican. */
export function getOrdinaryWeeks(date: LiturgicalDate): OrdinaryWeeks {
  const { dayNumber, weekday } = date;
  const paschaYear = OLD_STYLE.getDate(dayNumber - date.daysSincePascha).year;
  const findDay = (targetWeekday: Weekday, year: number, firstDay: MenaionDay) =>
    findWeekdayOnOrAfter(resolveMenaionDay(OLD_STYLE, year, firstDay), targetWeekday);
  const countWeeksSince = (firstDay: number) => Math.floor((dayNumber - firstDay) / 7);

  const firstWinterMonday = findDay(MONDAY, paschaYear + 1, '01-06');
  const publicanSunday = computePascha(paschaYear + 1) + MOVABLE_DAY.publicanSunday;
  const winterWeeks = WINTER_WEEKS[(publicanSunday + 1 - firstWinterMonday) / 7] ?? [];
  const winterWeek = winterWeeks[countWeeksSince(firstWinterMonday)];
  if (winterWeek !== undefined) {
    return { epistleWeek: winterWeek, gospelWeek: winterWeek, isRepeatedLater: false };
  }

  // The Lukan jump: Luke starts on the Monday after the Sunday after the Exaltation. The Epistle does not jump.
  const elapsedWeek = getWeekAfterPentecost(date);
  const weeksSinceJump = countWeeksSince(findDay(MONDAY, paschaYear, '09-16'));
  let gospelWeek = FIRST_WEEK_OF_LUKE + weeksSinceJump;
  if (weeksSinceJump < 0) {
    gospelWeek =
      elapsedWeek < FIRST_WEEK_OF_LUKE ? elapsedWeek : LAST_REPEATED_WEEK_OF_MATTHEW + 1 + weeksSinceJump;
  }
  let epistleWeek = elapsedWeek <= LAST_ORDINARY_WEEK ? elapsedWeek : gospelWeek;
  if (weekday !== SUNDAY) {
    const isRepeatedLater = winterWeeks.includes(epistleWeek) && winterWeeks.includes(gospelWeek);
    return { epistleWeek, gospelWeek, isRepeatedLater };
  }

  // The Sunday of the Forefathers has fixed readings, and gives its own to the Sundays that would have them.
  const weeksToForefathers = -countWeeksSince(findDay(SUNDAY, paschaYear, '12-11'));
  const exchangeWeek = (week: number, forefathersWeek: number) =>
    weeksToForefathers === 0 || week === forefathersWeek ? forefathersWeek + weeksToForefathers : week;
  if (weeksToForefathers >= 0) {
    epistleWeek = exchangeWeek(epistleWeek, FOREFATHERS_EPISTLE_WEEK);
    gospelWeek = exchangeWeek(gospelWeek, FOREFATHERS_GOSPEL_WEEK);
  }
  // The winter Sundays are numbered back from the Publican, and the first of them can precede the winter weeks.
  const weeksToPublican = -countWeeksSince(publicanSunday);
  const countdownWeek = LAST_ORDINARY_WEEK - weeksToPublican;
  if (weeksToPublican === 1) {
    return { epistleWeek: countdownWeek, gospelWeek: countdownWeek, isRepeatedLater: false };
  }
  return { epistleWeek, gospelWeek, isRepeatedLater: gospelWeek > countdownWeek };
}
