import { useEffect, useEffectEvent, useState } from 'react';

import type { Edition } from '../../core/day/dayEntry';
import type { CacheStatistics } from '../../data/local/dayCache';
import { selectCacheRevision } from '../store/downloadsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectEdition } from '../store/settingsSlice';
import { readCacheStatistics } from '../store/syncThunks';

/** Counting lists the cache directory, so it is not repeated for each day of a download. */
const THROTTLE_INTERVAL_MS = 250;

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

  const isStale = editionResult?.cacheRevision !== cacheRevision;

  const updateStatistics = useEffectEvent(async () => {
    setResult({ edition, cacheRevision, statistics: await dispatch(readCacheStatistics(edition)) });
  });

  // `cacheRevision` is not a dependency, so further downloads do not postpone a pending update.
  useEffect(() => {
    if (!isStale) return;
    const timer = setTimeout(
      () => void updateStatistics(),
      result?.edition === edition ? THROTTLE_INTERVAL_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [isStale, edition, result]);

  return editionResult?.statistics ?? null;
}
