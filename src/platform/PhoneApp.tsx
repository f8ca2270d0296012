import { uuid } from 'expo';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import type { AppDependencies } from '../core/dependencies/appDependencies';
import type { KeyEventSource } from '../core/dependencies/keyEvents';
import { bundledAssetReader } from './bundledAssetReader';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import {
  acquireWakeLock,
  applySystemAppearance,
  interceptHardwareBack,
  playSelectionHaptic,
} from './deviceControls';
import { deviceFoldPosture } from './deviceFoldPosture';
import { scheduleBackgroundRefresh } from './headlessTasks';
import { setShortcuts, subscribeToLinks } from './incomingLinks';
import { loadWidgetHost } from './loadWidgetHost';
import { appVersion, serviceDependencies } from './serviceDependencies';
import { useKeyEventSource } from './useKeyEventSource';
import { WebDocumentView } from './WebDocumentView';

function createPhoneDependencies(keyEvents: KeyEventSource): AppDependencies {
  return {
    ...serviceDependencies,
    appVersion,
    assetReader: bundledAssetReader,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    DocumentView: WebDocumentView,
    foldPosture: deviceFoldPosture,
    keyEvents,
    widgetHost: loadWidgetHost(),
    setShortcuts,
    subscribeToLinks,
    createUuid: () => uuid.v4(),
    acquireWakeLock,
    interceptHardwareBack,
    playSelectionHaptic,
    applySystemAppearance,
    hideSplashScreen,
  };
}

export function PhoneApp() {
  const keyEvents = useKeyEventSource();
  const [dependencies] = useState(() => createPhoneDependencies(keyEvents));
  useEffect(scheduleBackgroundRefresh, []);
  return <App dependencies={dependencies} />;
}
