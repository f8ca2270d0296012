import { useEffect, useMemo, useState } from 'react';

import { computeDay } from '../../../core/calendar/computeDay';
import type { IsoDate } from '../../../core/date/isoDate';
import type { DayEntry } from '../../../core/day/dayEntry';
import { applyOrder } from '../../../core/day/orders';
import { useSetting } from '../../hooks/useSetting';
import { loadCachedDay } from '../../store/dayThunks';
import { selectCacheRevision } from '../../store/downloadsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** The downloaded day in its default order, else the computed one. The displayed date does not change. */
export function useDefaultOrderDay(date: IsoDate): DayEntry {
  const dispatch = useAppDispatch();
  const edition = useSetting('edition');
  const cacheRevision = useAppSelector(selectCacheRevision);
  const [cachedDay, setCachedDay] = useState<DayEntry | null>(null);

  useEffect(() => {
    void dispatch(loadCachedDay({ edition, date })).then(setCachedDay);
  }, [dispatch, edition, date, cacheRevision]);

  return useMemo(
    () => (cachedDay?.date === date ? applyOrder(cachedDay, null) : computeDay(edition, date)),
    [cachedDay, edition, date],
  );
}
