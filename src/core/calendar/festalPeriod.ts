import type { DayNumber } from '../date/dayNumber';
import { computePascha } from '../paschalion/computePascha';
import { resolveMenaionDay } from './calendarStyle';
import type { CalendarStyle, MenaionDay } from './calendarStyle';
import type { FestalPeriod, FixedFeastId } from './dayFacts';
import { GREAT_FEAST_DAY } from './greatFeastDays';
import type { LiturgicalDate } from './liturgicalDate';
import { MOVABLE_DAY } from './movableDays';

interface FestalDates<Day> {
  forefeastStart: Day;
  feastDay: Day;
  leavetaking: Day;
}

const PERIOD_LIMITS: { feast: FixedFeastId; forefeastStart: MenaionDay; leavetaking: MenaionDay }[] = [
  { feast: 'theophany', forefeastStart: '01-02', leavetaking: '01-14' },
  { feast: 'annunciation', forefeastStart: '03-24', leavetaking: '03-26' },
  { feast: 'transfiguration', forefeastStart: '08-05', leavetaking: '08-13' },
  { feast: 'dormition', forefeastStart: '08-14', leavetaking: '08-23' },
  { feast: 'nativityOfTheotokos', forefeastStart: '09-07', leavetaking: '09-12' },
  { feast: 'exaltation', forefeastStart: '09-13', leavetaking: '09-21' },
  { feast: 'entryOfTheotokos', forefeastStart: '11-20', leavetaking: '11-25' },
  { feast: 'nativity', forefeastStart: '12-20', leavetaking: '12-31' },
];

const FIXED_PERIODS = PERIOD_LIMITS.map((limits) => ({ ...limits, feastDay: GREAT_FEAST_DAY[limits.feast] }));

/** The approach of Lent shortens the afterfeast of the Meeting (Typikon, 2 February). In days from Pascha. */
const MEETING_LEAVETAKINGS = [
  { lastFeastDay: -61, leavetaking: -58 },
  { lastFeastDay: -57, leavetaking: -54 },
  { lastFeastDay: -55, leavetaking: -52 },
  { lastFeastDay: -53, leavetaking: -50 },
];
const MEETING_AFTERFEAST_LENGTH = 7;

/**
 * Where the forefeast of the Annunciation is sung when 24 March has the Great Canon or is Lazarus Saturday
 * (Typikon, 24 March). By days from Pascha.
 */
const ANTICIPATED_FOREFEASTS: Partial<Record<number, MenaionDay>> = {
  [MOVABLE_DAY.greatCanonThursday - 3]: '03-23',
  [MOVABLE_DAY.greatCanonThursday - 1]: '03-23',
  [MOVABLE_DAY.lazarusSaturday - 2]: '03-22',
};

/** The dates whose Markov chapters omit the forefeast or afterfeast of a movable day. By days from Pascha. */
const DAYS_WITHOUT_FESTAL_SERVICE: Partial<Record<number, MenaionDay[]>> = {
  [MOVABLE_DAY.meatfareSaturday]: ['02-01', '02-03', '02-04', '02-05'],
  [MOVABLE_DAY.greatCanonThursday - 2]: ['03-24'],
  [MOVABLE_DAY.greatCanonThursday]: ['03-24'],
  [MOVABLE_DAY.samaritanSunday]: ['04-23', '05-08'],
  [MOVABLE_DAY.leavetakingOfPascha]: ['05-08'],
  [MOVABLE_DAY.firstCouncilSunday]: ['05-08', '05-25'],
};

/** Whether the forefeast or afterfeast of `date` is listed but not sung. */
export function isFestalServiceOmitted({ paschaOffset, menaionDay }: LiturgicalDate): boolean {
  return DAYS_WITHOUT_FESTAL_SERVICE[paschaOffset]?.includes(menaionDay) ?? false;
}

function getPhase<Day>(day: Day, dates: FestalDates<Day>): FestalPeriod['phase'] | null {
  if (day < dates.forefeastStart || day > dates.leavetaking) return null;
  if (day === dates.feastDay) return 'feast';
  if (day === dates.leavetaking) return 'leavetaking';
  return day < dates.feastDay ? 'forefeast' : 'afterfeast';
}

/** When 2 February is the first day of Lent, the Meeting moves to the Sunday before. */
export function getMeetingDay(style: CalendarStyle, year: number): DayNumber {
  return Math.min(
    resolveMenaionDay(style, year, GREAT_FEAST_DAY.meeting),
    computePascha(year) + MOVABLE_DAY.cheesefareSunday,
  );
}

/** In days from Pascha. */
function getMeetingDates({ style, year }: LiturgicalDate): FestalDates<number> {
  const feastDay = getMeetingDay(style, year) - computePascha(year);
  const latestLeavetaking =
    MEETING_LEAVETAKINGS.find(({ lastFeastDay }) => feastDay <= lastFeastDay)?.leavetaking ??
    MOVABLE_DAY.cheesefareSunday;
  return {
    // Meatfare Saturday admits no other service, so its forefeast is sung on Friday.
    forefeastStart: feastDay - (feastDay === MOVABLE_DAY.meatfareSunday ? 2 : 1),
    feastDay,
    leavetaking: Math.min(feastDay + MEETING_AFTERFEAST_LENGTH, latestLeavetaking),
  };
}

export function getFestalPeriod(date: LiturgicalDate): FestalPeriod | null {
  if (date.menaionDay >= '01-31' && date.menaionDay <= '02-09') {
    const phase = getPhase(date.paschaOffset, getMeetingDates(date));
    return phase && { feast: 'meeting', phase };
  }
  if (ANTICIPATED_FOREFEASTS[date.paschaOffset] === date.menaionDay) {
    return { feast: 'annunciation', phase: 'forefeast' };
  }
  for (const dates of FIXED_PERIODS) {
    const phase = getPhase(date.menaionDay, dates);
    if (phase === null) continue;
    // From Lazarus Saturday on, the Annunciation is celebrated for one day only.
    const isSuppressed =
      dates.feast === 'annunciation' && phase !== 'feast' && date.paschaOffset >= MOVABLE_DAY.lazarusSaturday;
    return isSuppressed ? null : { feast: dates.feast, phase };
  }
  return null;
}
