import { FRIDAY, MONDAY, SUNDAY, WEDNESDAY } from '../date/dayNumber';
import { FEAST_SIGN } from '../day/dayEntry';
import type { LiturgyType } from '../day/dayEntry';
import { GREAT_FEAST_DAY } from './greatFeastDays';
import { isInMenaionRange, isInMovableRange, isLentenWeekday, isWeekend } from './liturgicalDate';
import type { LiturgicalDate } from './liturgicalDate';
import { MOVABLE_DAY } from './movableDays';

/** The Great Canon moves to Tuesday when its Thursday is the Annunciation or the leavetaking (Typikon, 25 March). */
export function isGreatCanonDay(date: LiturgicalDate): boolean {
  const { paschaOffset } = date;
  if (paschaOffset === MOVABLE_DAY.greatCanonThursday) return !isInMenaionRange(date, '03-25', '03-26');
  return paschaOffset === MOVABLE_DAY.greatCanonThursday - 2 && isInMenaionRange(date, '03-23', '03-24');
}

function hasLiturgyOfBasil(date: LiturgicalDate): boolean {
  const { menaionDay, paschaOffset, weekday } = date;
  if (menaionDay === '12-24' || menaionDay === '01-05') return !isWeekend(date);
  if (menaionDay === GREAT_FEAST_DAY.nativity || menaionDay === GREAT_FEAST_DAY.theophany)
    return weekday === SUNDAY || weekday === MONDAY;
  return (
    menaionDay === GREAT_FEAST_DAY.circumcision ||
    paschaOffset === MOVABLE_DAY.greatThursday ||
    paschaOffset === MOVABLE_DAY.greatSaturday ||
    (weekday === SUNDAY && isInMovableRange(date, MOVABLE_DAY.orthodoxySunday, MOVABLE_DAY.lazarusSaturday))
  );
}

function getLentenLiturgyType(date: LiturgicalDate, feastSign: number): LiturgyType {
  const { paschaOffset, weekday } = date;
  if (paschaOffset === MOVABLE_DAY.greatFriday) return 'none';
  const isPresanctified =
    weekday === WEDNESDAY ||
    weekday === FRIDAY ||
    paschaOffset >= MOVABLE_DAY.greatMonday ||
    feastSign >= FEAST_SIGN.polyeleos ||
    isGreatCanonDay(date);
  return isPresanctified ? 'presanctified' : 'none';
}

/** `feastSign` is the highest sign among the commemorations that are served on `date`. */
export function getLiturgyType(date: LiturgicalDate, feastSign: number): LiturgyType {
  if (hasLiturgyOfBasil(date)) return 'basil';
  if (feastSign === FEAST_SIGN.twelveGreat) return 'chrysostom';
  if (isLentenWeekday(date)) return getLentenLiturgyType(date, feastSign);
  const hasAnticipatedRoyalHours =
    date.weekday === FRIDAY &&
    (isInMenaionRange(date, '12-22', '12-23') || isInMenaionRange(date, '01-03', '01-04'));
  const isAliturgical =
    hasAnticipatedRoyalHours ||
    date.paschaOffset === MOVABLE_DAY.cheesefareWednesday ||
    date.paschaOffset === MOVABLE_DAY.cheesefareFriday;
  return isAliturgical ? 'none' : 'chrysostom';
}
