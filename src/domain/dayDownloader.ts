import type { DayEntry } from '../core/day/dayEntry';
import { getDayKey } from '../core/day/dayKey';
import type { DayId } from '../core/day/dayKey';
import type { DayCache } from '../data/local/dayCache';
import { createRequestDeduplicator } from './requestDeduplicator';
import type { ServerPool } from './serverPool';
import type { ServiceListeners } from './serviceListeners';

export interface DayResult {
  /** `failed`: a server answered, but the published version is not in the cache. */
  outcome: 'downloaded' | 'current' | 'unpublished' | 'unreachable' | 'failed';
  /** The newest copy that is known. */
  day: DayEntry | null;
}

export type DayDownloader = ReturnType<typeof createDayDownloader>;

/** Moves single days from the servers to the cache. */
export function createDayDownloader(servers: ServerPool, dayCache: DayCache, listeners: ServiceListeners) {
  const deduplicateRequest = createRequestDeduplicator<DayResult>();
  /** Incremented when the cache is cleared, so that an earlier request does not refill it. */
  let cacheGeneration = 0;

  /** A file that cannot be read counts as not downloaded. */
  function readCachedDay(dayId: DayId): Promise<DayEntry | null> {
    return dayCache.readDay(dayId).catch(() => null);
  }

  async function saveDay(day: DayEntry): Promise<DayResult> {
    try {
      await dayCache.saveDay(day);
      return { outcome: 'downloaded', day };
    } catch {
      listeners.onStorageProblem?.('daySaveFailed');
      return { outcome: 'failed', day };
    }
  }

  /** Tries the other server when the reply is older than `cachedDay` or the manifest's `publishedVersion`. */
  function downloadDay(dayId: DayId, cachedDay: DayEntry | null, publishedVersion = 0): Promise<DayResult> {
    const generation = cacheGeneration;
    return deduplicateRequest(`${generation}/${getDayKey(dayId)}`, async () => {
      const minVersion = Math.max(publishedVersion, cachedDay?.version ?? 0);
      const reply = await servers.sendRequest(
        (api) => api.day(dayId.edition, dayId.date),
        (day) => (day?.version ?? 0) >= minVersion,
      );
      if (!reply) return { outcome: 'unreachable', day: cachedDay };

      const day = reply.body;
      if (cachedDay && cachedDay.version >= (day?.version ?? 0)) {
        return { outcome: cachedDay.version >= publishedVersion ? 'current' : 'failed', day: cachedDay };
      }
      if (!day) return { outcome: 'unpublished', day };
      if (generation !== cacheGeneration) return { outcome: 'failed', day };

      const result = await saveDay(day);
      listeners.onDayDownloaded?.(day);
      return result;
    });
  }

  /** Rejects when a file cannot be deleted. */
  function clearCache(): Promise<void> {
    cacheGeneration += 1;
    return dayCache.deleteAll();
  }

  return { readCachedDay, downloadDay, clearCache, getCacheGeneration: () => cacheGeneration };
}
