import type { DayEntry } from '../core/day/dayEntry';
import type { Manifest } from '../core/day/manifest';
import type { ServerId } from '../core/settings/settings';
import type { StorageProblem } from '../data/local/storageProblem';

/** How the services inform a user interface. A background task passes none. */
export interface ServiceListeners {
  /** Called after each request; `serverId` is null when no server answered. */
  onActiveServer?: (serverId: ServerId | null) => void;
  onDayDownloaded?: (day: DayEntry) => void;
  onManifestLoaded?: (manifest: Manifest) => void;
  onStorageProblem?: (problem: StorageProblem) => void;
}
