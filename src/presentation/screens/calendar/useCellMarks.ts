import { useMemo } from 'react';

import type { DaySummary } from '../../../core/day/daySummary';
import { isInRange } from '../../../core/day/editionRange';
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
    isOutsideEdition: !isInRange(date, editionRange),
    hasNameDay: nameDays.has(date),
  });
}
