import type { ComponentType } from 'react';

import type { Shortcut } from '../links/shortcuts';
import type { ServerId } from '../settings/settings';
import type { AssetReader } from './assetReader';
import type { DatePickerProps } from './datePicker';
import type { DocumentViewProps } from './documentView';
import type { FileStore } from './fileStore';
import type { FoldPostureSource } from './foldPosture';
import type { KeyEventSource } from './keyEvents';
import type { WidgetHost } from './widgetHost';

/** What the services need. Background tasks have these and no user interface. */
export interface ServiceDependencies {
  fileStore: FileStore;
  fetch: typeof fetch;
  getCurrentTime: () => Date;
  /** Origins without a trailing slash. */
  serverUrls: Record<ServerId, string>;
  /** A language tag such as `ro-RO`. */
  deviceLocale: string;
}

/** Everything that the app takes from the device that it runs on. */
export interface AppDependencies extends ServiceDependencies {
  appVersion: string;
  assetReader: AssetReader;
  DatePicker: ComponentType<DatePickerProps>;
  DocumentView: ComponentType<DocumentViewProps>;
  foldPosture: FoldPostureSource;
  keyEvents: KeyEventSource;
  widgetHost: WidgetHost;
  setShortcuts: (shortcuts: Shortcut[]) => void;
  /** Reports once each link, widget or shortcut that opens the app, also at launch. Returns the function that unsubscribes. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
  createUuid: () => string;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
  /** Android's Back calls `listener` instead of navigating, until the returned function is called. */
  interceptHardwareBack: (listener: () => void) => () => void;
  playSelectionHaptic: () => void;
  /** Matches the root view, the keyboard and system pickers to the theme. */
  applySystemAppearance: (appearance: { colorScheme: 'light' | 'dark'; backgroundColor: string }) => void;
  hideSplashScreen: () => void;
}
