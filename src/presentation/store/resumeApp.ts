import { HOUR_MS, MINUTE_MS } from '../../core/date/durations';
import { isWithinInterval } from '../../core/date/isWithinInterval';
import { displayedDateExpired } from './dateSlice';
import { loadDisplayedDay, refreshToday } from './dayThunks';
import { appResumed } from './downloadsSlice';
import type { AppThunk } from './storeTypes';
import { syncDays } from './syncThunks';

/** A shorter absence, such as locking the phone during a midnight service, retains the displayed date. */
const DATE_EXPIRY_INTERVAL_MS = HOUR_MS;
const MIN_SYNC_INTERVAL_MS = 15 * MINUTE_MS;

/** Updates the date and the cache after the app has been in the background since `backgroundTimeMs`. */
export function resumeApp(backgroundTimeMs: number): AppThunk {
  return (dispatch, getState, { services }) => {
    const currentTime = services.getCurrentTime();
    dispatch(refreshToday());
    if (!isWithinInterval(currentTime, backgroundTimeMs, DATE_EXPIRY_INTERVAL_MS))
      dispatch(displayedDateExpired());
    dispatch(appResumed());

    const { lastSyncTimeMs } = getState().downloads;
    const isSyncRecent =
      lastSyncTimeMs !== null && isWithinInterval(currentTime, lastSyncTimeMs, MIN_SYNC_INTERVAL_MS);
    return dispatch(isSyncRecent ? loadDisplayedDay() : syncDays());
  };
}
