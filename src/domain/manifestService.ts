import { MINUTE_MS } from '../core/date/durations';
import type { IsoDate } from '../core/date/isoDate';
import { isWithinInterval } from '../core/date/isWithinInterval';
import type { Edition } from '../core/day/dayEntry';
import type { Manifest } from '../core/day/manifest';
import type { FileStore } from '../core/dependencies/fileStore';
import { createManifestFile } from '../data/local/manifestCache';
import type { CachedManifest } from '../data/local/manifestCache';
import { createRequestDeduplicator } from './requestDeduplicator';
import type { ServerPool } from './serverPool';
import type { ServiceListeners } from './serviceListeners';

const MANIFEST_REUSE_INTERVAL_MS = 5 * MINUTE_MS;

/** False for a date that precedes `dayVersions`, since the manifest does not list such dates. */
export function isDateUnpublished({ firstDate, lastDate, dayVersions }: Manifest, date: IsoDate): boolean {
  if (date < firstDate || date > lastDate) return true;
  return !(date in dayVersions) && Object.keys(dayVersions).some((listedDate) => listedDate < date);
}

export type ManifestService = ReturnType<typeof createManifestService>;

/** The manifest file only saves requests, so a failure to read or write it is not reported. */
export function createManifestService(
  servers: ServerPool,
  fileStore: FileStore,
  getCurrentTime: () => Date,
  listeners: ServiceListeners,
) {
  const downloadedManifests = new Map<Edition, CachedManifest>();
  const deduplicateRequest = createRequestDeduplicator<CachedManifest | null>();

  /** The latest manifest on the device, of any age. Makes no request. */
  async function readKnownManifest(edition: Edition): Promise<CachedManifest | null> {
    const manifest =
      downloadedManifests.get(edition) ??
      (await createManifestFile(fileStore, edition)
        .read()
        .catch(() => null));
    if (manifest) listeners.onManifestLoaded?.(manifest);
    return manifest;
  }

  async function downloadManifest(edition: Edition): Promise<CachedManifest | null> {
    const knownVersion = (await readKnownManifest(edition))?.version ?? 0;
    const reply = await servers.sendRequest(
      (api) => api.manifest(edition),
      ({ version }) => version >= knownVersion,
    );
    if (!reply) return null;

    const manifest = { ...reply.body, fetchedAt: getCurrentTime().toISOString() };
    downloadedManifests.set(edition, manifest);
    listeners.onManifestLoaded?.(manifest);
    await createManifestFile(fileStore, edition)
      .update(() => manifest)
      .catch(() => null);
    return manifest;
  }

  /** Reuses a manifest downloaded in the last five minutes. Resolves to null when no server answers. */
  async function fetchManifest(edition: Edition): Promise<CachedManifest | null> {
    const manifest = downloadedManifests.get(edition);
    if (
      manifest &&
      isWithinInterval(getCurrentTime(), Date.parse(manifest.fetchedAt), MANIFEST_REUSE_INTERVAL_MS)
    ) {
      return manifest;
    }
    return deduplicateRequest(edition, () => downloadManifest(edition));
  }

  /** Makes the next `fetchManifest` send a request. */
  function expireManifests(): void {
    downloadedManifests.clear();
  }

  return { readKnownManifest, fetchManifest, expireManifests };
}
