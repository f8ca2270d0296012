import path from 'node:path';

import type { IsoDate } from '../../src/core/date/isoDate';
import type { Edition } from '../../src/core/day/dayEntry';

export function getManifestPath(rootDirectory: string, edition: Edition): string {
  return path.join(rootDirectory, 'v1', edition, 'manifest.json');
}

export function getDayDirectory(rootDirectory: string, edition: Edition): string {
  return path.join(rootDirectory, 'v1', edition, 'days');
}

/** The publisher's private files. They are outside `v1`, the only tree that is served. */
export function getStateDirectory(rootDirectory: string, edition: Edition): string {
  return path.join(rootDirectory, '.publisher', edition);
}

export function getDateFilePath(directory: string, date: IsoDate): string {
  return path.join(directory, `${date}.json`);
}
