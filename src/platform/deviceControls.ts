import { uuid } from 'expo';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, BackHandler, Platform } from 'react-native';

import type { AppDependencies } from '../core/dependencies/appDependencies';

/** Each lock has its own tag, so that Day releasing its lock does not release the lectern's. */
export function acquireWakeLock(): () => void {
  const tag = uuid.v4();
  activateKeepAwakeAsync(tag).catch(console.warn);
  return () => void deactivateKeepAwake(tag).catch(console.warn);
}

export function interceptHardwareBack(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

/** Android's view feedback follows the system's touch setting and needs no vibration permission. */
export function playSelectionHaptic(): void {
  const feedback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync();
  feedback.catch(console.warn);
}

export const applySystemAppearance: AppDependencies['applySystemAppearance'] = ({
  colorScheme,
  backgroundColor,
}) => {
  Appearance.setColorScheme(colorScheme);
  setBackgroundColorAsync(backgroundColor).catch(console.warn);
};
