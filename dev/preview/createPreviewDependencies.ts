import { version } from '../../package.json';
import type { AppDependencies } from '../../src/core/dependencies/appDependencies';
import { DEV_PORTS } from '../ports';
import { createHttpAssetReader } from './httpAssetReader';
import { IframeDocumentView } from './IframeDocumentView';
import { InputDatePicker } from './InputDatePicker';
import { interceptEscapeKey, windowKeyEvents } from './keyboard';
import { localStorageFileStore } from './localStorageFileStore';
import { createSimulatedFoldPosture } from './simulatedFoldPosture';
import { createSimulatedLinks } from './simulatedLinks';

/** A running clock that starts at the local time `startTime`, or at noon when it has only a date. */
function createClock(startTime: string | null): () => Date {
  if (startTime === null) return () => new Date();
  const offsetMs = Date.parse(startTime.includes(':') ? startTime : `${startTime}T12:00`) - Date.now();
  if (Number.isNaN(offsetMs))
    throw new Error(`URL parameter now must be YYYY-MM-DD or YYYY-MM-DDTHH:MM, received "${startTime}"`);
  return () => new Date(Date.now() + offsetMs);
}

function getOrigin(port: number): string {
  return `http://${location.hostname}:${port}`;
}

function rejectRequest(): Promise<never> {
  return Promise.reject(new TypeError('Network request failed'));
}

/** Shows the number of held locks as `<body data-wake-locks>`. */
function acquireWakeLock(): () => void {
  const { dataset } = document.body;
  dataset.wakeLocks = String(Number(dataset.wakeLocks ?? 0) + 1);
  return () => {
    dataset.wakeLocks = String(Number(dataset.wakeLocks) - 1);
  };
}

/** Browser stand-ins for the phone. `parameters` are those of the preview's URL. */
export function createPreviewDependencies(parameters: URLSearchParams): AppDependencies {
  return {
    fileStore: localStorageFileStore,
    fetch: parameters.get('offline') === '1' ? rejectRequest : fetch.bind(window),
    getCurrentTime: createClock(parameters.get('now')),
    serverUrls: { europe: getOrigin(DEV_PORTS.europe), russia: getOrigin(DEV_PORTS.russia) },
    deviceLocale: parameters.get('locale') ?? navigator.language,
    appVersion: version,
    assetReader: createHttpAssetReader(getOrigin(DEV_PORTS.scripture)),
    DatePicker: InputDatePicker,
    DocumentView: IframeDocumentView,
    foldPosture: createSimulatedFoldPosture(parameters.get('posture') === 'half'),
    keyEvents: windowKeyEvents,
    widgetHost: { timelineDayCount: 1, showTimeline: () => undefined },
    setShortcuts: () => undefined,
    subscribeToLinks: createSimulatedLinks(parameters.get('link')),
    createUuid: () => crypto.randomUUID(),
    acquireWakeLock,
    interceptHardwareBack: interceptEscapeKey,
    playSelectionHaptic: () => undefined,
    applySystemAppearance: (appearance) => Object.assign(document.documentElement.style, appearance),
    hideSplashScreen: () => undefined,
  };
}
