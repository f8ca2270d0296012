import { useEffect } from 'react';
import { AppState } from 'react-native';

import { addDays, getLocalInstant } from '../../core/date/isoDate';
import { refreshToday } from '../store/dayThunks';
import { useAppDispatch } from '../store/hooks';
import { resumeApp } from '../store/resumeApp';
import { syncDays } from '../store/syncThunks';
import { useDependencies } from './useDependencies';

/** A timer can fire slightly early, when the clock still shows the previous date. */
const MIDNIGHT_MARGIN_MS = 500;

/** Syncs at launch and on returning to the foreground, and updates today's date. Mount it once. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { getCurrentTime } = useDependencies();

  useEffect(() => {
    let backgroundTimeMs: number | null =
      AppState.currentState === 'background' ? getCurrentTime().getTime() : null;
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function restartMidnightTimer(): void {
      clearTimeout(midnightTimer);
      const midnight = getLocalInstant(addDays(dispatch(refreshToday()), 1), 0);
      const delayMs = midnight.getTime() - getCurrentTime().getTime() + MIDNIGHT_MARGIN_MS;
      midnightTimer = setTimeout(restartMidnightTimer, delayMs);
    }

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') backgroundTimeMs ??= getCurrentTime().getTime();
      if (appState !== 'active' || backgroundTimeMs === null) return;
      void dispatch(resumeApp(backgroundTimeMs));
      backgroundTimeMs = null;
      restartMidnightTimer();
    });
    restartMidnightTimer();
    void dispatch(syncDays());

    return () => {
      subscription.remove();
      clearTimeout(midnightTimer);
    };
  }, [dispatch, getCurrentTime]);
}
