import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../../domain/createServices';
import type { rootReducer } from './rootReducer';

export interface ThunkContext {
  services: Services;
  /** The controller of the latest automatic sync, and of the latest download that the user started. */
  abortControllers: { sync?: AbortController; download?: AbortController };
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

/** No thunk rejects: a failure becomes state. */
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
