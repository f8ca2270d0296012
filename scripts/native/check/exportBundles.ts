import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './runExpo';

/** The bytecode of the same libraries with no app. Without source maps, it contains its debug information. */
export const BASELINE_MEGABYTES = { withSourceMaps: 5.1, withoutSourceMaps: 6.2 };
export const MAX_BYTECODE_RATIO = 1.5;

const PLATFORM_NAMES = { ios: 'iOS', android: 'Android' };

type Platform = keyof typeof PLATFORM_NAMES;

export interface Bundle {
  platform: Platform;
  platformName: string;
  filePath: string;
  megabytes: number;
}

/** Compiles the app to Hermes bytecode for both platforms. */
export function exportBundles(outputDirectory: string, exportFlags: string[] = []): Bundle[] {
  runExpo(PROJECT_ROOT, ['export', '--output-dir', outputDirectory, ...exportFlags]);
  const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8')) as {
    fileMetadata: Record<Platform, { bundle: string }>;
  };
  return (['ios', 'android'] as const).map((platform) => {
    const filePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const megabytes = statSync(filePath).size / 1e6;
    return { platform, platformName: PLATFORM_NAMES[platform], filePath, megabytes };
  });
}
