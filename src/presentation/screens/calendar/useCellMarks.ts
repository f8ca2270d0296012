import { useMemo } from 'react';

import { isDateInRange } from '../../../core/date/dateRange';
import type { DaySummary } from '../../../core/day/daySummary';
import { useEditionRange } from '../../hooks/useEditionRange';
import { useNameDays } from '../../hooks/useNameDays';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';

/** Returns a function that gives the `DayCell` props that mark one of `days`. */
export function useCellMarks(days: DaySummary[]) {
  const today = useAppSelector(selectToday);
  const editionRange = useEditionRange();
  const nameDays = useNameDays(useMemo(() => days.map(({ date }) => date), [days]));
  return ({ date }: DaySummary) => ({
    isToday: date === today,
    isOutsideEdition: !isDateInRange(date, editionRange),
    hasNameDay: nameDays.has(date),
  });
}
