import { useState } from 'react';

import { isDateInRange } from '../../../core/date/dateRange';
import { addMonths, getIsoMonth } from '../../../core/date/isoMonth';
import type { IsoMonth } from '../../../core/date/isoMonth';
import { NAVIGABLE_RANGE } from '../../../core/day/editionRange';
import { selectDisplayedDate } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';

export type VisibleMonth = ReturnType<typeof useVisibleMonth>;

/** The month in the grid: the one that the user browsed to, until the displayed date moves to another month. */
export function useVisibleMonth() {
  const displayedMonth = useAppSelector((state) => getIsoMonth(selectDisplayedDate(state)));
  const [month, setMonth] = useState<IsoMonth>(displayedMonth);
  const [previousDisplayedMonth, setPreviousDisplayedMonth] = useState(displayedMonth);
  if (displayedMonth !== previousDisplayedMonth) {
    setPreviousDisplayedMonth(displayedMonth);
    setMonth(displayedMonth);
  }

  const canStepMonth = (monthCount: number) =>
    isDateInRange(`${addMonths(month, monthCount)}-01`, NAVIGABLE_RANGE);
  const stepMonth = (monthCount: number) => {
    if (canStepMonth(monthCount)) setMonth(addMonths(month, monthCount));
  };
  return { month, setMonth, canStepMonth, stepMonth };
}
