import { isInMenaionRange, isInMovableRange } from './liturgicalDate';
import type { LiturgicalDate } from './liturgicalDate';
import { MOVABLE_DAY } from './movableDays';

export type LongFastId = 'greatLent' | 'apostlesFast' | 'dormitionFast' | 'nativityFast';
/** Weeks without the Wednesday and Friday fast. Cheesefare Week is one of them, although it excludes meat. */
export type FastFreePeriodId =
  'christmastide' | 'publicanWeek' | 'cheesefareWeek' | 'brightWeek' | 'trinityWeek';

export type FastSeasonId = LongFastId | FastFreePeriodId;

/** Null in ordinary time. Great Lent includes Holy Week. */
export function getFastSeason(date: LiturgicalDate): FastSeasonId | null {
  if (isInMenaionRange(date, '08-01', '08-14')) return 'dormitionFast';
  if (isInMenaionRange(date, '11-15', '12-24')) return 'nativityFast';
  if (isInMenaionRange(date, '12-25', '01-04')) return 'christmastide';
  if (date.paschaOffset >= MOVABLE_DAY.apostlesFastStart) {
    return isInMenaionRange(date, '05-01', '06-28') ? 'apostlesFast' : null;
  }
  if (isInMovableRange(date, MOVABLE_DAY.publicanSunday + 1, MOVABLE_DAY.prodigalSunday))
    return 'publicanWeek';
  if (isInMovableRange(date, MOVABLE_DAY.meatfareSunday + 1, MOVABLE_DAY.cheesefareSunday))
    return 'cheesefareWeek';
  if (isInMovableRange(date, MOVABLE_DAY.cleanMonday, MOVABLE_DAY.greatSaturday)) return 'greatLent';
  if (isInMovableRange(date, MOVABLE_DAY.pascha, MOVABLE_DAY.brightSaturday)) return 'brightWeek';
  if (isInMovableRange(date, MOVABLE_DAY.holySpiritMonday, MOVABLE_DAY.allSaintsSunday)) return 'trinityWeek';
  return null;
}
