import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { assertEqual, assertIncludes, assertTrue } from './assertions';
import { PROJECT_ROOT, runExpo } from './runExpo';

/** The bytecode of the same libraries with no app, exported without source maps. */
const BASELINE_MEGABYTES = 6.2;
const MAX_MEGABYTES = 1.5 * BASELINE_MEGABYTES;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|scripts|server)\/|\/__tests__\/|\/react-native-web\//;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function exportBundles(outputDirectory: string, flags: string[]) {
  runExpo(PROJECT_ROOT, ['export', '--output-dir', outputDirectory, ...flags]);
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  ) as ExportMetadata;
  return [
    { name: 'iOS', platform: 'ios', bundlePath: path.join(outputDirectory, fileMetadata.ios.bundle) },
    {
      name: 'Android',
      platform: 'android',
      bundlePath: path.join(outputDirectory, fileMetadata.android.bundle),
    },
  ];
}

export function checkBundleSources(outputDirectory: string): void {
  for (const { name, platform, bundlePath } of exportBundles(outputDirectory, ['--source-maps'])) {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
    assertIncludes(`${name}: the bundle has the app and its widgets`, sources, [
      '/src/App.tsx',
      `/widgets/${platform}/${platform}WidgetHost.ts`,
    ]);
    assertEqual(
      `${name}: none of ${sources.length} modules is development or test code`,
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    );
  }
}

/** Needs its own export: with source maps Hermes omits debug information, which the baseline includes. */
export function checkBytecodeSize(outputDirectory: string): void {
  for (const { name, bundlePath } of exportBundles(outputDirectory, [])) {
    const megabytes = statSync(bundlePath).size / 1e6;
    assertTrue(
      `${name}: Hermes bytecode is ${megabytes.toFixed(2)} MB, limit ${MAX_MEGABYTES.toFixed(2)} MB`,
      megabytes <= MAX_MEGABYTES,
    );
  }
}
