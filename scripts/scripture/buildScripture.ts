import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { REFERENCE_DATA_DIRECTORY } from '../referenceData';
import { writeAssetIndex } from './assetIndex';
import {
  findScriptureAssetError,
  MANIFEST_FILE_NAME,
  SCRIPTURE_ASSET_DIRECTORY,
  serializeManifest,
} from './assetManifest';
import { compileScripture } from './compileScripture';
import type { ScriptureSources } from './compileScripture';
import type { LoadOptions } from './loadSourceFile';
import pinnedSources from './sources.json';

const DOWNLOAD_IDLE_TIMEOUT_MS = 5000;

/** Replaces `outputDirectory` only after every source is verified and every file is written. */
export async function buildScripture(
  sources: ScriptureSources,
  outputDirectory: string,
  options: LoadOptions,
): Promise<void> {
  const fileTextsByName = await compileScripture(sources, options);

  const stagingDirectory = `${outputDirectory}.${process.pid}.tmp`;
  try {
    await mkdir(stagingDirectory, { recursive: true });
    for (const [fileName, text] of fileTextsByName)
      await writeFile(path.join(stagingDirectory, fileName), text);
    await writeFile(path.join(stagingDirectory, MANIFEST_FILE_NAME), serializeManifest(fileTextsByName));
    await rm(outputDirectory, { recursive: true, force: true });
    await rename(stagingDirectory, outputDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

/** Builds `assets/scripture` from the pinned sources. The index is written even on failure, so the app bundles. */
export async function buildScriptureAssets(): Promise<void> {
  try {
    await buildScripture(pinnedSources, SCRIPTURE_ASSET_DIRECTORY, {
      referenceDataDirectory: REFERENCE_DATA_DIRECTORY,
      isOffline: /^(1|true)$/i.test(String(process.env.EXPO_OFFLINE)),
      idleTimeoutMs: DOWNLOAD_IDLE_TIMEOUT_MS,
    });
  } finally {
    writeAssetIndex();
  }
}

/** Like `buildScriptureAssets`, but keeps assets that are complete and current. */
export async function ensureScriptureAssets(): Promise<void> {
  if (findScriptureAssetError()) await buildScriptureAssets();
  else writeAssetIndex();
}
