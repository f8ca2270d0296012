import fs from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import type { IsoDate } from '../../src/core/date/isoDate';
import type { DayEntry, Edition } from '../../src/core/day/dayEntry';
import type { Manifest } from '../../src/core/day/manifest';
import { MANIFEST_DAY_COUNT } from '../../src/core/day/manifest';
import { ignoreMissingFile, listFileDates, readJsonFile, writeJsonFile } from './files';
import { getDateFilePath, getDayDirectory, getManifestPath, getStateDirectory } from './outputPaths';

/** Requires only `version`, so that a file in an earlier wire format still yields its version. */
const versionedFileSchema = z.looseObject({ version: z.int() });
type VersionedFile = z.infer<typeof versionedFileSchema>;

function hasSameContent(previous: VersionedFile, next: object): boolean {
  return (
    JSON.stringify({ ...previous, version: undefined }) === JSON.stringify({ ...next, version: undefined })
  );
}

/** The published files of one edition. The caller holds the publisher lock. */
export class EditionStore {
  readonly stateDirectory: string;
  private readonly dayDirectory: string;
  private readonly manifestPath: string;
  /** Exists from the first change of a day until the manifest is written, so it survives an interrupted run. */
  private readonly dirtyMarkerPath: string;

  constructor(
    outputDirectory: string,
    readonly edition: Edition,
  ) {
    this.stateDirectory = getStateDirectory(outputDirectory, edition);
    this.dayDirectory = getDayDirectory(outputDirectory, edition);
    this.manifestPath = getManifestPath(outputDirectory, edition);
    this.dirtyMarkerPath = path.join(this.stateDirectory, 'manifest.dirty');
  }

  listDates(): Promise<IsoDate[]> {
    return listFileDates(this.dayDirectory);
  }

  /** Writes `day` with a new version, unless the published file has the same content. */
  async writeDay(day: DayEntry): Promise<'published' | 'unchanged'> {
    const previousDay = await this.readDay(day.date);
    if (previousDay && hasSameContent(previousDay, day)) return 'unchanged';

    await fs.writeFile(this.dirtyMarkerPath, '');
    await this.writeNextVersion(getDateFilePath(this.dayDirectory, day.date), day, previousDay);
    return 'published';
  }

  /** Derives the manifest from the day files, which also repairs a missing, corrupt or outdated one. */
  async writeManifest(): Promise<void> {
    const manifest = await this.buildManifest();
    if (!manifest) return;

    const previousManifest = await readJsonFile(this.manifestPath, versionedFileSchema);
    const isDirty = (await fs.stat(this.dirtyMarkerPath).catch(ignoreMissingFile)) !== null;
    if (previousManifest && !isDirty && hasSameContent(previousManifest, manifest)) return;

    await this.writeNextVersion(this.manifestPath, manifest, previousManifest);
    await fs.rm(this.dirtyMarkerPath, { force: true });
  }

  private async buildManifest(): Promise<Omit<Manifest, 'version'> | null> {
    const dates = await this.listDates();
    const firstDate = dates.at(0);
    const lastDate = dates.at(-1);
    if (!firstDate || !lastDate) return null;

    const dayVersions: Manifest['dayVersions'] = {};
    for (const date of dates.slice(-MANIFEST_DAY_COUNT)) {
      const day = await this.readDay(date);
      if (day) dayVersions[date] = day.version;
    }
    return { edition: this.edition, firstDate, lastDate, dayVersions };
  }

  private readDay(date: IsoDate): Promise<VersionedFile | null> {
    return readJsonFile(getDateFilePath(this.dayDirectory, date), versionedFileSchema);
  }

  /** Unix time keeps versions increasing when the output is rebuilt or a standby publisher takes over. */
  private writeNextVersion(filePath: string, content: object, previous: VersionedFile | null): Promise<void> {
    const version = Math.max((previous?.version ?? 0) + 1, Math.floor(Date.now() / 1000));
    return writeJsonFile(filePath, { ...content, version }, this.stateDirectory);
  }
}
