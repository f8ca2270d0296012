import { GREAT_FEAST_DAY } from './greatFeastDays';
import { isInMenaionRange, isInMovableRange } from './liturgicalDate';
import type { LiturgicalDate } from './liturgicalDate';
import { MOVABLE_DAY } from './movableDays';

export type LongFastId = 'greatLent' | 'apostlesFast' | 'dormitionFast' | 'nativityFast';
/** Weeks without the Wednesday and Friday fast. Cheesefare Week is one of them, although it excludes meat. */
export type FastFreePeriodId =
  'christmastide' | 'publicanWeek' | 'cheesefareWeek' | 'brightWeek' | 'trinityWeek';

export type FastSeasonId = LongFastId | FastFreePeriodId;

/** The first and the last day of each season: a day of the Menaion, or a number of days from Pascha. */
export const FAST_SEASON_LIMITS = {
  christmastide: ['12-25', '01-04'],
  publicanWeek: [MOVABLE_DAY.publicanSunday + 1, MOVABLE_DAY.prodigalSunday],
  cheesefareWeek: [MOVABLE_DAY.meatfareSunday + 1, MOVABLE_DAY.cheesefareSunday],
  greatLent: [MOVABLE_DAY.cleanMonday, MOVABLE_DAY.greatSaturday],
  brightWeek: [MOVABLE_DAY.pascha, MOVABLE_DAY.brightSaturday],
  trinityWeek: [MOVABLE_DAY.holySpiritMonday, MOVABLE_DAY.allSaintsSunday],
  apostlesFast: [MOVABLE_DAY.apostlesFastStart, '06-28'],
  dormitionFast: ['08-01', '08-14'],
  nativityFast: ['11-15', '12-24'],
} as const;

export const ONE_DAY_FASTS = [
  { id: 'theophanyEve', menaionDay: '01-05' },
  { id: 'beheading', menaionDay: GREAT_FEAST_DAY.beheading },
  { id: 'exaltation', menaionDay: GREAT_FEAST_DAY.exaltation },
] as const;

const FIXED_SEASON_IDS = ['dormitionFast', 'nativityFast', 'christmastide'] as const;
const MOVABLE_SEASON_IDS = [
  'publicanWeek',
  'cheesefareWeek',
  'greatLent',
  'brightWeek',
  'trinityWeek',
] as const;

/** Null in ordinary time. */
export function getFastSeason(date: LiturgicalDate): FastSeasonId | null {
  for (const id of FIXED_SEASON_IDS) {
    const [firstDay, lastDay] = FAST_SEASON_LIMITS[id];
    if (isInMenaionRange(date, firstDay, lastDay)) return id;
  }
  for (const id of MOVABLE_SEASON_IDS) {
    const [firstOffset, lastOffset] = FAST_SEASON_LIMITS[id];
    if (isInMovableRange(date, firstOffset, lastOffset)) return id;
  }
  const [firstOffset, lastDay] = FAST_SEASON_LIMITS.apostlesFast;
  return date.paschaOffset >= firstOffset && isInMenaionRange(date, '05-01', lastDay) ? 'apostlesFast' : null;
}
