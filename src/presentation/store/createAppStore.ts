import { configureStore } from '@reduxjs/toolkit';
import type { Store } from '@reduxjs/toolkit';

import { getLocalDate } from '../../core/date/isoDate';
import { getDayKey } from '../../core/day/dayKey';
import type { ServiceDependencies } from '../../core/dependencies/appDependencies';
import { createServices } from '../../domain/createServices';
import { dayDownloaded } from './cacheActions';
import { createDateState } from './dateSlice';
import { getDisplayedDayId } from './daySelectors';
import { daysRetained } from './daysSlice';
import { loadCachedDay } from './dayThunks';
import { manifestLoaded } from './manifestRangesSlice';
import { loadMySaints } from './mySaintsSlice';
import { loadOrderChoices } from './orderChoicesSlice';
import { loadReadingPositions } from './readingPositionsSlice';
import { rootReducer } from './rootReducer';
import { loadSettings, recordActiveServer } from './settingsThunks';
import { storageProblemReported } from './storageProblemsSlice';
import type { AppDispatch, RootState, ThunkContext } from './storeTypes';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/**
 * Resolves once the user's files and today's cached day are in the store. Makes no request and
 * never rejects: a file that cannot be read is reported as a storage problem.
 */
export async function createAppStore(dependencies: ServiceDependencies): Promise<AppStore> {
  const services = createServices(dependencies, {
    onActiveServer: (serverId) => store.dispatch(recordActiveServer(serverId)),
    onDayDownloaded: (day) => store.dispatch(dayDownloaded(day)),
    onManifestLoaded: (manifest) => store.dispatch(manifestLoaded(manifest)),
    onStorageProblem: (problem) => store.dispatch(storageProblemReported(problem)),
  });
  const extraArgument: ThunkContext = { services, abortControllers: {} };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState: { date: createDateState(getLocalDate(dependencies.getCurrentTime())) },
    // Both development checks would traverse every retained day on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });

  await Promise.all([
    store.dispatch(loadSettings()),
    store.dispatch(loadMySaints()),
    store.dispatch(loadOrderChoices()),
    store.dispatch(loadReadingPositions()),
  ]);
  const dayId = getDisplayedDayId(store.getState());
  store.dispatch(daysRetained([getDayKey(dayId)]));
  await store.dispatch(loadCachedDay(dayId));
  return store;
}
