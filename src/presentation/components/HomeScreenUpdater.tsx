import { useEffect } from 'react';
import { AppState } from 'react-native';

import { listShortcuts } from '../../core/links/shortcuts';
import { useDependencies } from '../hooks/useDependencies';
import { selectToday } from '../store/dateSlice';
import { selectCacheRevision } from '../store/downloadsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settingsSlice';
import { updateWidgets } from '../store/widgetThunks';

/** Moves the work out of start-up, and merges the many cache changes of one sync into one update. */
const WIDGET_DEBOUNCE_MS = 2000;

/**
 * Keeps the widgets and the icon's shortcuts current. It is a component, not a hook,
 * so that each downloaded day renders nothing else again.
 */
export function HomeScreenUpdater() {
  const dispatch = useAppDispatch();
  const { widgetHost, setShortcuts } = useDependencies();
  const { edition, language, theme, welcomeDone } = useAppSelector(selectSettings);
  const cacheRevision = useAppSelector(selectCacheRevision);
  const today = useAppSelector(selectToday);

  useEffect(() => {
    setShortcuts(listShortcuts(language));
  }, [setShortcuts, language]);

  useEffect(() => {
    const timer = setTimeout(runUpdate, WIDGET_DEBOUNCE_MS);
    // Timers stop in the background, which is when the widgets become visible.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') runUpdate();
    });

    function cancelUpdate(): void {
      clearTimeout(timer);
      subscription.remove();
    }

    function runUpdate(): void {
      cancelUpdate();
      void dispatch(updateWidgets(widgetHost));
    }

    return cancelUpdate;
  }, [dispatch, widgetHost, edition, language, theme, welcomeDone, cacheRevision, today]);

  return null;
}
