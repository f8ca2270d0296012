import { useMemo } from 'react';

import type { IsoDate } from '../../core/date/isoDate';
import type { MySaint } from '../../core/saints/mySaint';
import { useAppSelector } from '../store/hooks';
import { selectMySaints } from '../store/mySaintsSlice';
import { useSetting } from './useSetting';

const NO_NAME_DAYS: ReadonlyMap<IsoDate, MySaint[]> = new Map();

/**
 * The entries of My saints that have a name day on each of `dates`; other dates are absent.
 * Empty in the Romanian edition. It loads no person record.
 */
export function useNameDays(dates: readonly IsoDate[]): ReadonlyMap<IsoDate, MySaint[]> {
  const edition = useSetting('edition');
  const entries = useAppSelector(selectMySaints);
  return useMemo(() => {
    if (edition !== 'ru' || entries.length === 0) return NO_NAME_DAYS;
    const { groupEntriesByNameDay } =
      require('../../core/saints/myNameDays') as typeof import('../../core/saints/myNameDays');
    return groupEntriesByNameDay(entries, dates);
  }, [edition, entries, dates]);
}
