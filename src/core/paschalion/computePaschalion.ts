import { OLD_STYLE, resolveMenaionDay } from '../calendar/calendarStyle';
import type { MenaionDay } from '../calendar/calendarStyle';
import type { FastFreePeriodId, FastSeasonId, LongFastId } from '../calendar/fastSeason';
import { FAST_SEASON_LIMITS, ONE_DAY_FASTS } from '../calendar/fastSeason';
import { getMeetingDay } from '../calendar/festalPeriod';
import type { GreatFeastId } from '../calendar/greatFeastDays';
import { GREAT_FEAST_DAY } from '../calendar/greatFeastDays';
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

const GREAT_FEAST_IDS = Object.keys(GREAT_FEAST_DAY) as GreatFeastId[];

type MovableFeastId = (typeof MOVABLE_FEAST_IDS)[number];
type OneDayFastId = (typeof ONE_DAY_FASTS)[number]['id'];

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
  const resolveDay = (day: MenaionDay | number) =>
    typeof day === 'number' ? pascha + day : resolveMenaionDay(OLD_STYLE, year, day);
  const [christmastideStart, christmastideEnd] = FAST_SEASON_LIMITS.christmastide;

  function resolveSeason<Id extends FastSeasonId>(id: Id): PaschalionPeriod<Id> {
    const [firstDay, lastDay] = FAST_SEASON_LIMITS[id];
    return createPeriod(id, resolveDay(firstDay), resolveDay(lastDay));
  }

  return {
    pascha,
    movableFeasts: MOVABLE_FEAST_IDS.map((id) => ({ id, day: resolveDay(MOVABLE_DAY[id]) })),
    fixedFeasts: GREAT_FEAST_IDS.map((id) => ({
      id,
      day: id === 'meeting' ? getMeetingDay(OLD_STYLE, year) : resolveDay(GREAT_FEAST_DAY[id]),
    })),
    memorialDays: listMemorialDays(year),
    fasts: (['greatLent', 'apostlesFast', 'dormitionFast', 'nativityFast'] as const).map(resolveSeason),
    oneDayFasts: ONE_DAY_FASTS.map(({ id, menaionDay }) => ({ id, day: resolveDay(menaionDay) })),
    fastFreePeriods: [
      createPeriod(
        'christmastide',
        resolveMenaionDay(OLD_STYLE, year - 1, christmastideStart),
        resolveDay(christmastideEnd),
      ),
      ...(['publicanWeek', 'cheesefareWeek', 'brightWeek', 'trinityWeek'] as const).map(resolveSeason),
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
