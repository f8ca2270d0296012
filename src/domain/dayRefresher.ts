import { isDateInRange } from '../core/date/dateRange';
import { DAY_MS, HOUR_MS } from '../core/date/durations';
import { isWithinInterval } from '../core/date/isWithinInterval';
import type { DayEntry } from '../core/day/dayEntry';
import { getDayKey } from '../core/day/dayKey';
import type { DayId } from '../core/day/dayKey';
import { getEditionRange } from '../core/day/editionRange';
import { listLinkedDates } from '../core/day/listLinkedDates';
import type { CachedManifest } from '../data/local/manifestCache';
import type { DayDownloader, DayResult } from './dayDownloader';
import type { DaySync } from './daySync';
import { isDateUnpublished } from './manifestService';
import type { ManifestService } from './manifestService';

const REVALIDATION_INTERVAL_MS = HOUR_MS;
/** Offline, an older manifest is no evidence that a later date is still unpublished. */
const MAX_OFFLINE_MANIFEST_AGE_MS = DAY_MS;

interface DayRefresherOptions {
  manifests: ManifestService;
  downloader: DayDownloader;
  daySync: DaySync;
  getCurrentTime: () => Date;
}

/** Decides which requests opening a day needs. */
export function createDayRefresher({ manifests, downloader, daySync, getCurrentTime }: DayRefresherOptions) {
  const validationTimesMs = new Map<string, number>();

  async function requestDay(
    dayId: DayId,
    cachedDay: DayEntry | null,
    manifest: CachedManifest | null,
  ): Promise<DayResult> {
    const result = await downloader.downloadDay(dayId, cachedDay, manifest?.dayVersions[dayId.date]);
    if (result.outcome !== 'unreachable') validationTimesMs.set(getDayKey(dayId), getCurrentTime().getTime());
    return result;
  }

  /** A day that the manifest does not list is compared with the server's copy at most once an hour. */
  function isDayCurrent(day: DayEntry, manifest: CachedManifest | null): boolean {
    const publishedVersion = manifest?.dayVersions[day.date];
    if (publishedVersion !== undefined) return day.version >= publishedVersion;
    const validationTimeMs = validationTimesMs.get(getDayKey(day)) ?? -Infinity;
    return isWithinInterval(getCurrentTime(), validationTimeMs, REVALIDATION_INTERVAL_MS);
  }

  async function recheckUnpublishedDay(dayId: DayId, knownManifest: CachedManifest): Promise<DayResult> {
    const manifest = await manifests.fetchManifest(dayId.edition);
    if (manifest && !isDateUnpublished(manifest, dayId.date)) return requestDay(dayId, null, manifest);

    const fetchTimeMs = Date.parse((manifest ?? knownManifest).fetchedAt);
    const isConfirmed = isWithinInterval(getCurrentTime(), fetchTimeMs, MAX_OFFLINE_MANIFEST_AGE_MS);
    return { outcome: isConfirmed ? 'unpublished' : 'unreachable', day: null };
  }

  async function resolveDay(
    dayId: DayId,
    cachedDay: DayEntry | null,
    manifest: CachedManifest | null,
  ): Promise<DayResult> {
    if (cachedDay && isDayCurrent(cachedDay, manifest)) return { outcome: 'current', day: cachedDay };
    if (!cachedDay && manifest && isDateUnpublished(manifest, dayId.date))
      return recheckUnpublishedDay(dayId, manifest);
    return requestDay(dayId, cachedDay, manifest);
  }

  /** Downloads an opened day if it is missing or outdated, and starts to cache the days that it links to. */
  async function refreshDay(dayId: DayId, cachedDay: DayEntry | null): Promise<DayResult> {
    const manifest = await manifests.readKnownManifest(dayId.edition);
    const result = await resolveDay(dayId, cachedDay, manifest);
    if (!result.day && !isDateInRange(dayId.date, getEditionRange(dayId.edition, manifest))) {
      return { outcome: 'unpublished', day: null };
    }
    if (result.day && (result.outcome === 'downloaded' || result.outcome === 'current')) {
      void daySync.cacheDates(dayId.edition, listLinkedDates(result.day));
    }
    return result;
  }

  return { refreshDay };
}
