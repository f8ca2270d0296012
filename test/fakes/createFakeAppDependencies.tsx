import { View } from 'react-native';

import type { AppDependencies } from '../../src/core/dependencies/appDependencies';
import type { DatePickerProps } from '../../src/core/dependencies/datePicker';
import type { DocumentViewProps } from '../../src/core/dependencies/documentView';
import { createFakeServiceDependencies } from './createFakeServiceDependencies';
import type { FakeServiceDependencies, FakeServiceOptions } from './createFakeServiceDependencies';

function FakeDatePicker({ title }: DatePickerProps) {
  return <View aria-label={title} />;
}

function FakeDocumentView({ accessibilityLabel }: DocumentViewProps) {
  return <View aria-label={accessibilityLabel} />;
}

/** A mock of a function that returns its own cleanup function. */
function createSubscribeMock() {
  return jest.fn(() => jest.fn());
}

/** An in-memory device for component tests. Its document view runs no script; Chromium tests cover the document. */
export function createFakeAppDependencies(
  options?: FakeServiceOptions,
): AppDependencies & FakeServiceDependencies {
  return {
    ...createFakeServiceDependencies(options),
    appVersion: '1.2.3',
    assetReader: { readScriptureFile: () => Promise.resolve(null), readBase64: () => Promise.resolve('') },
    DatePicker: FakeDatePicker,
    DocumentView: FakeDocumentView,
    foldPosture: { subscribe: createSubscribeMock() },
    keyEvents: { subscribe: createSubscribeMock(), restoreFocus: jest.fn() },
    widgetHost: { timelineDayCount: 1, showTimeline: jest.fn() },
    setShortcuts: jest.fn(),
    subscribeToLinks: createSubscribeMock(),
    createUuid: () => crypto.randomUUID(),
    acquireWakeLock: createSubscribeMock(),
    interceptHardwareBack: createSubscribeMock(),
    playSelectionHaptic: jest.fn(),
    applySystemAppearance: jest.fn(),
    hideSplashScreen: jest.fn(),
  };
}
