import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, BackHandler, Platform } from 'react-native';

import type { AppDependencies } from '../core/dependencies/appDependencies';

let wakeLockCount = 0;

/** The locks are counted, so that Day releasing its lock does not release the lectern's. */
export function acquireWakeLock(): () => void {
  if (wakeLockCount === 0) {
    // Android rejects a release after the activity is destroyed, and ignores activations until one succeeds.
    deactivateKeepAwake().catch(console.warn);
    activateKeepAwakeAsync().catch(console.warn);
  }
  wakeLockCount += 1;
  return () => {
    wakeLockCount -= 1;
    if (wakeLockCount === 0) deactivateKeepAwake().catch(console.warn);
  };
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
  // React Native styles this bar only at launch, from the system's theme, so it could stay white.
  if (Platform.OS === 'android') NavigationBar.setStyle(colorScheme === 'dark' ? 'light' : 'dark');
  setBackgroundColorAsync(backgroundColor).catch(console.warn);
};
