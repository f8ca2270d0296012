import type { DayNumber } from '../../../core/date/dayNumber';
import { formatIsoDate, parseIsoDate } from '../../../core/date/isoDate';
import { NAVIGABLE_RANGE } from '../../../core/day/editionRange';
import { useOpenDay } from '../../hooks/useOpenDay';

function isNavigableDay(day: DayNumber): boolean {
  return day >= parseIsoDate(NAVIGABLE_RANGE.firstDate) && day <= parseIsoDate(NAVIGABLE_RANGE.lastDate);
}

/** Returns a function that gives the handler that opens `day`, or undefined for a date that Day does not show. */
export function useDayPressHandler(): (day: DayNumber) => (() => void) | undefined {
  const openDay = useOpenDay();
  return (day) => (isNavigableDay(day) ? () => openDay(formatIsoDate(day)) : undefined);
}
