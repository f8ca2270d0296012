import { Semaphore } from 'async-mutex';

import { addDays, listDates } from '../core/date/isoDate';
import type { IsoDate } from '../core/date/isoDate';
import type { Edition } from '../core/day/dayEntry';
import { listLinkedDates } from '../core/day/listLinkedDates';
import type { Manifest } from '../core/day/manifest';
import type { DayDownloader, DayResult } from './dayDownloader';
import { isDateUnpublished } from './manifestService';
import type { ManifestService } from './manifestService';

/** The window is today and this many following days. */
const SYNC_DAY_COUNT = 60;
const MAX_CONCURRENT_DOWNLOADS = 4;
/** After this many unanswered requests in a row, the remaining dates fail without a timeout each. */
const MAX_CONSECUTIVE_FAILURES = 5;

/** Counts the dates of the window only; linked days outside it are not included. */
export interface SyncProgress {
  totalCount: number;
  /** The sum of the four counts below. */
  completedCount: number;
  downloadedCount: number;
  currentCount: number;
  unpublishedCount: number;
  failedCount: number;
}

export interface SyncResult extends SyncProgress {
  /** `offline`: no server sent the manifest, so no date was checked. `completed` can include failed dates. */
  outcome: 'completed' | 'cancelled' | 'offline';
}

interface SyncRequest {
  edition: Edition;
  today: IsoDate;
  /** Synced before the others, even when it lies outside the window. */
  displayedDate?: IsoDate;
  signal?: AbortSignal;
  onProgress?: (progress: SyncProgress) => void;
}

export const INITIAL_SYNC_PROGRESS: SyncProgress = {
  totalCount: SYNC_DAY_COUNT + 1,
  completedCount: 0,
  downloadedCount: 0,
  currentCount: 0,
  unpublishedCount: 0,
  failedCount: 0,
};

const COUNTER_BY_OUTCOME = {
  downloaded: 'downloadedCount',
  current: 'currentCount',
  unpublished: 'unpublishedCount',
  unreachable: 'failedCount',
  failed: 'failedCount',
} as const;

function countOutcome(progress: SyncProgress, outcome: DayResult['outcome']): SyncProgress {
  const counter = COUNTER_BY_OUTCOME[outcome];
  return { ...progress, completedCount: progress.completedCount + 1, [counter]: progress[counter] + 1 };
}

export type DaySync = ReturnType<typeof createDaySync>;

export function createDaySync(manifests: ManifestService, downloader: DayDownloader) {
  /** Reads the day file rather than its summary, so that a corrupt day is replaced before it is needed. */
  async function syncDate(manifest: Manifest, date: IsoDate, canRequest: () => boolean): Promise<DayResult> {
    const dayId = { edition: manifest.edition, date };
    const day = await downloader.readCachedDay(dayId);
    const publishedVersion = manifest.dayVersions[date] ?? 0;
    if (day && day.version >= publishedVersion) return { outcome: 'current', day };
    if (isDateUnpublished(manifest, date)) return { outcome: 'unpublished', day };
    return canRequest()
      ? downloader.downloadDay(dayId, day, publishedVersion)
      : { outcome: 'unreachable', day };
  }

  /** Syncs `dates` in order, a few at a time. Resolves to the dates that their days link to. */
  async function syncDates(
    manifest: Manifest,
    dates: IsoDate[],
    isCancelled: () => boolean,
    onOutcome?: (date: IsoDate, outcome: DayResult['outcome']) => void,
  ): Promise<IsoDate[]> {
    const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
    let consecutiveFailureCount = 0;
    const canRequest = () => !isCancelled() && consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES;

    async function syncQueuedDate(date: IsoDate): Promise<IsoDate[]> {
      if (isCancelled()) return [];
      const { outcome, day } = await syncDate(manifest, date, canRequest);
      if (outcome === 'unreachable') consecutiveFailureCount += 1;
      if (outcome === 'downloaded') consecutiveFailureCount = 0;
      onOutcome?.(date, outcome);
      return day ? listLinkedDates(day) : [];
    }

    const linkedDates = await Promise.all(
      dates.map((date) => semaphore.runExclusive(() => syncQueuedDate(date))),
    );
    return [...new Set(linkedDates.flat())].filter((date) => !dates.includes(date));
  }

  /** Clearing the cache cancels every sync that started before it. */
  function createCancellationCheck(signal?: AbortSignal): () => boolean {
    const generation = downloader.getCacheGeneration();
    return () => signal?.aborted === true || generation !== downloader.getCacheGeneration();
  }

  /** Downloads the missing and outdated days of the window, then the days that they link to. Never rejects. */
  function syncUpcomingDays({
    edition,
    today,
    displayedDate = today,
    signal,
    onProgress,
  }: SyncRequest): Promise<SyncResult> {
    const isCancelled = createCancellationCheck(signal);
    const windowDates = listDates(today, addDays(today, SYNC_DAY_COUNT));
    let progress = INITIAL_SYNC_PROGRESS;

    function recordOutcome(date: IsoDate, outcome: DayResult['outcome']): void {
      if (isCancelled() || !windowDates.includes(date)) return;
      progress = countOutcome(progress, outcome);
      onProgress?.(progress);
    }

    async function runSync(): Promise<SyncResult> {
      const manifest = await manifests.fetchManifest(edition);
      if (!manifest) return { ...progress, outcome: 'offline' };
      const dates = [...new Set([displayedDate, ...windowDates])];
      const linkedDates = await syncDates(manifest, dates, isCancelled, recordOutcome);
      await syncDates(manifest, linkedDates, isCancelled);
      return { ...progress, outcome: isCancelled() ? 'cancelled' : 'completed' };
    }

    // Cancelling does not wait for pending requests; the Day screen may share them.
    const cancellation = new Promise<SyncResult>((resolve) => {
      signal?.addEventListener('abort', () => resolve({ ...progress, outcome: 'cancelled' }));
    });
    return Promise.race([runSync(), cancellation]);
  }

  /** Downloads those of `dates` that are missing or outdated. */
  async function cacheDates(edition: Edition, dates: IsoDate[]): Promise<void> {
    const isCancelled = createCancellationCheck();
    const manifest = (await manifests.readKnownManifest(edition)) ?? (await manifests.fetchManifest(edition));
    if (manifest) await syncDates(manifest, dates, isCancelled);
  }

  return { syncUpcomingDays, cacheDates };
}
