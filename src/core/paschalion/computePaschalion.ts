import { OLD_STYLE, resolveMenaionDay } from '../calendar/calendarStyle';
import type { MenaionDay } from '../calendar/calendarStyle';
import type { FastFreePeriodId, LongFastId } from '../calendar/fastSeason';
import { getMeetingDay } from '../calendar/festalPeriod';
import { MOVABLE_DAY } from '../calendar/movableDays';
import { listMemorialDays } from '../calendar/russian/memorialDays';
import type { MemorialDayId } from '../calendar/russian/memorialDays';
import { convertCivilToDayNumber } from '../date/dayNumber';
import type { DayNumber } from '../date/dayNumber';
import { computePascha } from './computePascha';
import { isSupportedYear, MAX_YEAR, MIN_YEAR } from './yearInput';

const MOVABLE_FEAST_IDS = [
  'publicanSunday',
  'prodigalSunday',
  'meatfareSunday',
  'cheesefareSunday',
  'orthodoxySunday',
  'crossSunday',
  'lazarusSaturday',
  'palmSunday',
  'pascha',
  'thomasSunday',
  'midPentecost',
  'ascension',
  'pentecost',
  'holySpiritMonday',
  'allSaintsSunday',
] as const;

/** The fixed feasts among the Twelve, and the five other great feasts. */
const FIXED_FEAST_DAYS = [
  ['circumcision', '01-01'],
  ['theophany', '01-06'],
  ['meeting', '02-02'],
  ['annunciation', '03-25'],
  ['nativityOfForerunner', '06-24'],
  ['peterAndPaul', '06-29'],
  ['transfiguration', '08-06'],
  ['dormition', '08-15'],
  ['beheading', '08-29'],
  ['nativityOfTheotokos', '09-08'],
  ['exaltation', '09-14'],
  ['protection', '10-01'],
  ['entryOfTheotokos', '11-21'],
  ['nativity', '12-25'],
] as const;

const ONE_DAY_FASTS = [
  ['theophanyEve', '01-05'],
  ['beheading', '08-29'],
  ['exaltation', '09-14'],
] as const;

type MovableFeastId = (typeof MOVABLE_FEAST_IDS)[number];
type GreatFeastId = (typeof FIXED_FEAST_DAYS)[number][0];
type OneDayFastId = (typeof ONE_DAY_FASTS)[number][0];

export interface PaschalionDay<Id extends string = string> {
  id: Id;
  day: DayNumber;
}

/** Both ends are included. */
export interface PaschalionPeriod<Id extends string = string> {
  id: Id;
  firstDay: DayNumber;
  lastDay: DayNumber;
  dayCount: number;
}

/**
 * One old-style year, each list in date order. Days are day numbers, because the last ones fall in the next
 * civil year, which for 9999 has no ISO date.
 */
interface ChurchYear {
  pascha: DayNumber;
  movableFeasts: PaschalionDay<MovableFeastId>[];
  fixedFeasts: PaschalionDay<GreatFeastId>[];
  memorialDays: PaschalionDay<MemorialDayId>[];
  fasts: PaschalionPeriod<LongFastId>[];
  oneDayFasts: PaschalionDay<OneDayFastId>[];
  fastFreePeriods: PaschalionPeriod<FastFreePeriodId>[];
}

/** What falls between 1 January and 31 December of the civil year. A period cut by the new year occurs twice. */
interface YearBand {
  firstDay: DayNumber;
  dayCount: number;
  feasts: PaschalionDay<GreatFeastId | MovableFeastId>[];
  fasts: PaschalionPeriod<LongFastId>[];
  fastFreePeriods: PaschalionPeriod<FastFreePeriodId>[];
}

export interface Paschalion extends ChurchYear {
  year: number;
  band: YearBand;
}

const MOVABLE_GREAT_FEAST_IDS: MovableFeastId[] = ['palmSunday', 'pascha', 'ascension', 'pentecost'];

function createPeriod<Id extends string>(
  id: Id,
  firstDay: DayNumber,
  lastDay: DayNumber,
): PaschalionPeriod<Id> {
  return { id, firstDay, lastDay, dayCount: Math.max(0, lastDay - firstDay + 1) };
}

function computeChurchYear(year: number): ChurchYear {
  const pascha = computePascha(year);
  const getMovableDay = (id: keyof typeof MOVABLE_DAY) => pascha + MOVABLE_DAY[id];
  const getFixedDay = (menaionDay: MenaionDay) => resolveMenaionDay(OLD_STYLE, year, menaionDay);
  return {
    pascha,
    movableFeasts: MOVABLE_FEAST_IDS.map((id) => ({ id, day: getMovableDay(id) })),
    fixedFeasts: FIXED_FEAST_DAYS.map(([id, menaionDay]) => ({
      id,
      day: id === 'meeting' ? getMeetingDay(OLD_STYLE, year) : getFixedDay(menaionDay),
    })),
    memorialDays: listMemorialDays(year),
    fasts: [
      createPeriod('greatLent', getMovableDay('cleanMonday'), getMovableDay('greatSaturday')),
      createPeriod('apostlesFast', getMovableDay('apostlesFastStart'), getFixedDay('06-28')),
      createPeriod('dormitionFast', getFixedDay('08-01'), getFixedDay('08-14')),
      createPeriod('nativityFast', getFixedDay('11-15'), getFixedDay('12-24')),
    ],
    oneDayFasts: ONE_DAY_FASTS.map(([id, menaionDay]) => ({ id, day: getFixedDay(menaionDay) })),
    fastFreePeriods: [
      createPeriod('christmastide', resolveMenaionDay(OLD_STYLE, year - 1, '12-25'), getFixedDay('01-04')),
      createPeriod('publicanWeek', getMovableDay('publicanSunday') + 1, getMovableDay('prodigalSunday')),
      createPeriod('cheesefareWeek', getMovableDay('meatfareSunday') + 1, getMovableDay('cheesefareSunday')),
      createPeriod('brightWeek', pascha, getMovableDay('brightSaturday')),
      createPeriod('trinityWeek', getMovableDay('holySpiritMonday'), getMovableDay('allSaintsSunday')),
    ],
  };
}

function computeYearBand(year: number): YearBand {
  const firstDay = convertCivilToDayNumber(year, 1, 1);
  const lastDay = convertCivilToDayNumber(year, 12, 31);
  const churchYears = [year - 1, year, year + 1].map(computeChurchYear);

  function clipPeriods<Id extends string>(periods: PaschalionPeriod<Id>[]): PaschalionPeriod<Id>[] {
    return periods
      .map((period) =>
        createPeriod(period.id, Math.max(period.firstDay, firstDay), Math.min(period.lastDay, lastDay)),
      )
      .filter(({ dayCount }) => dayCount > 0);
  }

  return {
    firstDay,
    dayCount: lastDay - firstDay + 1,
    feasts: churchYears
      .flatMap(({ fixedFeasts, movableFeasts }) => [
        ...fixedFeasts,
        ...movableFeasts.filter(({ id }) => MOVABLE_GREAT_FEAST_IDS.includes(id)),
      ])
      .filter(({ day }) => day >= firstDay && day <= lastDay)
      .sort((first, second) => first.day - second.day),
    fasts: clipPeriods(churchYears.flatMap(({ fasts }) => fasts)),
    fastFreePeriods: clipPeriods(churchYears.flatMap(({ fastFreePeriods }) => fastFreePeriods)),
  };
}

/** The feasts, memorial days and fasts of `year` as the Russian Church observes them. */
export function computePaschalion(year: number): Paschalion {
  if (!isSupportedYear(year)) {
    throw new RangeError(`year must be an integer from ${MIN_YEAR} to ${MAX_YEAR}, received ${year}`);
  }
  return { year, ...computeChurchYear(year), band: computeYearBand(year) };
}
