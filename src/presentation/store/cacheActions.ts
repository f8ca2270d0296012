import { createAction } from '@reduxjs/toolkit';

import type { DayEntry } from '../../core/day/dayEntry';

export const dayDownloaded = createAction<DayEntry>('cache/dayDownloaded');

/** The day with `displayedKey` stays in memory, so the text on screen does not disappear. */
export const cacheCleared = createAction<{ displayedKey: string }>('cache/cacheCleared');
