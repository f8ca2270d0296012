import { useEffect, useMemo } from 'react';

import { computeDay } from '../../core/calendar/computeDay';
import { listMonthDates } from '../../core/date/isoMonth';
import type { IsoMonth } from '../../core/date/isoMonth';
import { summarizeDay } from '../../core/day/daySummary';
import type { DaySummary } from '../../core/day/daySummary';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectEdition } from '../store/settingsSlice';
import { loadMonthSummaries } from '../store/summariesSlice';

/** One summary for each date of `month`, in date order: the downloaded day's, else the computed one. */
export function useMonthSummaries(month: IsoMonth): DaySummary[] {
  const dispatch = useAppDispatch();
  const edition = useAppSelector(selectEdition);
  const resumeCount = useAppSelector((state) => state.downloads.resumeCount);
  const cachedSummaries = useAppSelector((state) => state.summaries[edition][month]);

  useEffect(() => {
    void dispatch(loadMonthSummaries(edition, month));
  }, [dispatch, edition, month, resumeCount]);

  const computedSummaries = useMemo(
    () => listMonthDates(month).map((date) => summarizeDay(computeDay(edition, date))),
    [edition, month],
  );
  return useMemo(
    () => computedSummaries.map((summary) => cachedSummaries?.[summary.date] ?? summary),
    [computedSummaries, cachedSummaries],
  );
}
