import { useEffect, useState } from 'react';

import type { Edition } from '../../core/day/dayEntry';
import type { CacheStatistics } from '../../data/local/dayCache';
import { selectCacheRevision } from '../store/downloadsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectEdition } from '../store/settingsSlice';
import { readCacheStatistics } from '../store/syncThunks';

/** The cached days of the selected edition. Null until they are counted, or when they cannot be. */
export function useCacheStatistics(): CacheStatistics | null {
  const dispatch = useAppDispatch();
  const edition = useAppSelector(selectEdition);
  const cacheRevision = useAppSelector(selectCacheRevision);
  const [result, setResult] = useState<{ edition: Edition; statistics: CacheStatistics | null }>();

  useEffect(() => {
    void dispatch(readCacheStatistics(edition)).then((statistics) => setResult({ edition, statistics }));
  }, [dispatch, edition, cacheRevision]);

  return result?.edition === edition ? result.statistics : null;
}
