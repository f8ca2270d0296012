import { useEffect, useState } from 'react';

import type { Edition } from '../../core/day/dayEntry';
import type { CacheStatistics } from '../../data/local/dayCache';
import { selectCacheRevision } from '../store/downloadsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectEdition } from '../store/settingsSlice';
import { readCacheStatistics } from '../store/syncThunks';

/** Counting lists the cache directory, so it is not repeated for each day of a download. */
const DEBOUNCE_MS = 250;

interface StatisticsResult {
  edition: Edition;
  cacheRevision: number;
  statistics: CacheStatistics | null;
}

/** The cached days of the selected edition. Null until they are counted, or when they cannot be. */
export function useCacheStatistics(): CacheStatistics | null {
  const dispatch = useAppDispatch();
  const edition = useAppSelector(selectEdition);
  const cacheRevision = useAppSelector(selectCacheRevision);
  const [result, setResult] = useState<StatisticsResult>();
  const editionResult = result?.edition === edition ? result : null;

  useEffect(() => {
    if (editionResult?.cacheRevision === cacheRevision) return;
    async function updateStatistics(): Promise<void> {
      setResult({ edition, cacheRevision, statistics: await dispatch(readCacheStatistics(edition)) });
    }
    const timer = setTimeout(() => void updateStatistics(), editionResult ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [dispatch, edition, cacheRevision, editionResult]);

  return editionResult?.statistics ?? null;
}
