import type { Edition } from '../../core/day/dayEntry';
import { getDayKey } from '../../core/day/dayKey';
import type { CacheStatistics } from '../../data/local/dayCache';
import { INITIAL_SYNC_PROGRESS } from '../../domain/daySync';
import { cacheCleared } from './cacheActions';
import { getDisplayedDayId } from './daySelectors';
import { loadDisplayedDay, refreshToday } from './dayThunks';
import { downloadChanged, lastSyncTimeChanged, selectDownload } from './downloadsSlice';
import { selectEdition, selectSettings } from './settingsSlice';
import type { AppThunk } from './storeTypes';

/** The automatic sync: the displayed day, then the next 60 days. Replaces a sync that is running. */
export function syncDays({ isRetry = false } = {}): AppThunk {
  return async (dispatch, getState, { services, abortControllers }) => {
    abortControllers.sync?.abort();
    abortControllers.sync = new AbortController();
    const { signal } = abortControllers.sync;
    dispatch(lastSyncTimeChanged(null));
    if (isRetry) services.expireManifests();

    await dispatch(loadDisplayedDay({ isRetry }));
    if (signal.aborted || !selectSettings(getState()).welcomeDone) return;

    const { edition, date: displayedDate } = getDisplayedDayId(getState());
    const result = await services.syncUpcomingDays({
      edition,
      today: dispatch(refreshToday()),
      displayedDate,
      signal,
    });
    if (result.outcome === 'completed' && result.failedCount === 0) {
      dispatch(lastSyncTimeChanged(services.getCurrentTime().getTime()));
    }
  };
}

/** "Download next 60 days": a sync from a new manifest, with its progress and result in the store. */
export function startDownload(): AppThunk {
  return async (dispatch, getState, { services, abortControllers }) => {
    if (selectDownload(getState()).status === 'running') return;
    abortControllers.sync?.abort();
    const controller = new AbortController();
    abortControllers.download = controller;
    services.expireManifests();
    dispatch(downloadChanged({ status: 'running', progress: INITIAL_SYNC_PROGRESS }));

    const result = await services.syncUpcomingDays({
      edition: selectEdition(getState()),
      today: dispatch(refreshToday()),
      signal: controller.signal,
      onProgress: (progress) => dispatch(downloadChanged({ status: 'running', progress })),
    });
    if (abortControllers.download === controller) dispatch(downloadChanged({ status: 'finished', result }));
  };
}

/** Also stops the automatic sync, which would otherwise download the same days. */
export function cancelDownload(): AppThunk<void> {
  return (_dispatch, _getState, { abortControllers }) => {
    abortControllers.download?.abort();
    abortControllers.sync?.abort();
  };
}

/** Cancels all downloading and discards its result. */
export function resetDownloads(): AppThunk<void> {
  return (dispatch, _getState, { abortControllers }) => {
    dispatch(cancelDownload());
    delete abortControllers.download;
    dispatch(downloadChanged({ status: 'idle' }));
  };
}

/** Deletes the downloaded days of both editions. Resolves to false when some could not be deleted. */
export function clearCache(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    dispatch(resetDownloads());
    try {
      await services.clearCache();
      return true;
    } catch {
      return false;
    } finally {
      dispatch(cacheCleared({ displayedKey: getDayKey(getDisplayedDayId(getState())) }));
    }
  };
}

/** Resolves to null when the cache directory cannot be listed. */
export function readCacheStatistics(edition: Edition): AppThunk<Promise<CacheStatistics | null>> {
  return (_dispatch, _getState, { services }) => services.readCacheStatistics(edition).catch(() => null);
}
