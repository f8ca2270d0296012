import { useFocusEffect } from '@react-navigation/native';

import { useDependencies } from './useDependencies';

/** Keeps the display on while the calling screen is focused. Tabs stay mounted, so mounting is not enough. */
export function useWakeLock(): void {
  useFocusEffect(useDependencies().acquireWakeLock);
}
