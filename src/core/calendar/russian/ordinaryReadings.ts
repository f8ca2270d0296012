import { MONDAY, SATURDAY, SUNDAY, THURSDAY, TUESDAY } from '../../date/dayNumber';
import type { MenaionDay } from '../calendarStyle';
import { GREAT_FEAST_DAY } from '../greatFeastDays';
import { findMovableDayReadings, getWeekReadings } from '../lectionary/ordinaryLectionary';
import type { ReadingSet, ReadingSource } from '../lectionary/readingSet';
import { isInMenaionRange, isInMovableRange, isWeekend, shiftLiturgicalDate } from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';
import { getOrdinaryWeeks } from './ordinaryWeeks';

/** By weekday, from Sunday: -1 moves the ordinary readings to the day before and 1 to the day after. */
type Shifts = [0, number, number, number, number, number, number];

const TO_ADJACENT_WEEKDAY: Shifts = [0, 1, -1, -1, -1, -1, -1];
/** For a feast that another feast follows. */
const TO_DAY_BEFORE: Shifts = [0, 0, -1, -1, -1, -1, -1];
/** For a feast that follows another feast. */
const TO_DAY_AFTER: Shifts = [0, 1, 1, 1, 1, 1, 0];

/** The feasts on which only their own readings are read. */
const ORDINARY_READING_SHIFTS: Partial<Record<MenaionDay, Shifts>> = {
  '01-17': TO_ADJACENT_WEEKDAY,
  '01-20': TO_ADJACENT_WEEKDAY,
  '01-30': TO_ADJACENT_WEEKDAY,
  '02-02': TO_ADJACENT_WEEKDAY,
  '06-24': TO_ADJACENT_WEEKDAY,
  '06-29': TO_ADJACENT_WEEKDAY,
  '07-08': TO_ADJACENT_WEEKDAY,
  '07-15': TO_ADJACENT_WEEKDAY,
  '07-19': TO_DAY_BEFORE,
  '07-20': TO_DAY_AFTER,
  '07-27': TO_DAY_BEFORE,
  '08-01': TO_ADJACENT_WEEKDAY,
  '08-06': [0, -1, -1, -1, -1, -1, -1],
  '08-15': TO_ADJACENT_WEEKDAY,
  '08-29': TO_ADJACENT_WEEKDAY,
  '09-01': TO_ADJACENT_WEEKDAY,
  '09-08': TO_ADJACENT_WEEKDAY,
  '09-12': [0, 0, 0, 0, 0, 0, -1],
  '09-13': [0, 0, 0, 0, -1, 0, -1],
  '09-14': TO_ADJACENT_WEEKDAY,
  '09-25': TO_DAY_BEFORE,
  '09-26': TO_DAY_AFTER,
  '10-01': TO_ADJACENT_WEEKDAY,
  '10-22': TO_ADJACENT_WEEKDAY,
  '11-08': TO_ADJACENT_WEEKDAY,
  '11-13': TO_ADJACENT_WEEKDAY,
  '11-21': TO_ADJACENT_WEEKDAY,
  '12-05': [0, 0, -1, -1, -1, 0, -1],
  '12-06': [0, 1, 1, 1, 1, 1, -1],
  '12-20': [0, 0, 0, 0, 0, 0, -1],
};

/**
 * The Meeting also displaces the readings of Meatfare Saturday and Cheesefare Week (Typikon, 2 February, Markov
 * chapters). They move to the nearest Liturgy of the same week, an earlier one if there is any. By days from Pascha.
 */
const MEETING_READING_SHIFTS: Partial<Record<number, number>> = {
  [MOVABLE_DAY.meatfareSaturday]: -1,
  [MOVABLE_DAY.meatfareSunday + MONDAY]: 1,
  [MOVABLE_DAY.meatfareSunday + TUESDAY]: -1,
  [MOVABLE_DAY.meatfareSunday + THURSDAY]: -2,
};

const DAYS_WITHOUT_ORDINARY_READINGS: MenaionDay[] = ['12-24', '12-25', '12-26', '01-01', '01-06'];
/** Feasts of the Lord replace the Sunday service entirely. */
const SUNDAYS_WITHOUT_ORDINARY_READINGS: MenaionDay[] = ['08-06', '09-14'];

const SHIFTED_LABELS = [
  'За воскресенье',
  'За понедельник',
  'За вторник',
  'За среду',
  'За четверг',
  'За пятницу',
  'За субботу',
] as const;

function isMeeting({ menaionDay }: LiturgicalDate): boolean {
  return menaionDay === GREAT_FEAST_DAY.meeting;
}

function isOmitted(date: LiturgicalDate, isRepeatedLater: boolean): boolean {
  const { menaionDay, weekday } = date;
  if (DAYS_WITHOUT_ORDINARY_READINGS.includes(menaionDay)) return true;
  if (menaionDay === '01-05' && !isWeekend(date)) return true;
  if (weekday === SUNDAY) {
    if (SUNDAYS_WITHOUT_ORDINARY_READINGS.includes(menaionDay) || isInMenaionRange(date, '12-18', '12-24'))
      return true;
    return isRepeatedLater && isInMenaionRange(date, '12-26', '01-13');
  }
  // These days have readings of their own, so the ordinary ones are left until their week is repeated.
  const hasOwnReadings =
    weekday === SATURDAY
      ? isInMenaionRange(date, '12-30', '01-13')
      : isInMenaionRange(date, '01-02', '01-07');
  return isRepeatedLater && hasOwnReadings;
}

function getOrdinaryReadings(date: LiturgicalDate): ReadingSet {
  // Only the feast and the ascetics are read (Typikon, 2 February, Markov chapters).
  if (date.paschaOffset === MOVABLE_DAY.cheesefareSaturday && isMeeting(date)) return {};
  const movableDayReadings = findMovableDayReadings(date.paschaOffset);
  if (movableDayReadings) return movableDayReadings;

  const { epistleWeek, gospelWeek, isRepeatedLater } = getOrdinaryWeeks(date);
  if (isOmitted(date, isRepeatedLater)) return {};
  return {
    liturgy: [
      getWeekReadings(epistleWeek, date.weekday).epistle,
      getWeekReadings(gospelWeek, date.weekday).gospel,
    ],
  };
}

function getReadingShift(date: LiturgicalDate): number {
  // From Meatfare Saturday on, the readings belong to their day.
  if (isInMovableRange(date, MOVABLE_DAY.meatfareSaturday, MOVABLE_DAY.pentecost)) {
    return isMeeting(date) ? (MEETING_READING_SHIFTS[date.paschaOffset] ?? 0) : 0;
  }
  return ORDINARY_READING_SHIFTS[date.menaionDay]?.[date.weekday] ?? 0;
}

/** The ordinary readings of `date`, labelled `label`, and those that a neighbouring feast moves to it. */
export function listOrdinarySources(date: LiturgicalDate, label: string | null): ReadingSource[] {
  const sourceDates = [shiftLiturgicalDate(date, -1), date, shiftLiturgicalDate(date, 1)];
  // Cheesefare Wednesday has no Liturgy, so readings move across it.
  if (date.paschaOffset === MOVABLE_DAY.cheesefareWednesday - 1)
    sourceDates.push(shiftLiturgicalDate(date, 2));
  return sourceDates
    .filter((sourceDate) => sourceDate.dayNumber + getReadingShift(sourceDate) === date.dayNumber)
    .map((sourceDate) => ({
      commemorationId: null,
      label: sourceDate === date ? label : SHIFTED_LABELS[sourceDate.weekday],
      note: null,
      readings: getOrdinaryReadings(sourceDate),
    }));
}
