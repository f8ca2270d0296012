import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { assertEqual, assertIncludes, assertTrue } from './assertions';
import { PROJECT_ROOT, runExpo } from './runExpo';

/** The bytecode of an app that has the same libraries and next to no code of its own. */
const BASELINE_MEGABYTES = 6.2;
const MAX_MEGABYTES = 1.5 * BASELINE_MEGABYTES;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|scripts|server)\/|\/__tests__\/|\/react-native-web\//;
const PLATFORM_NAMES = { ios: 'iOS', android: 'Android' };

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

export function checkBundles(outputDirectory: string): void {
  runExpo(PROJECT_ROOT, [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  ) as ExportMetadata;

  for (const [platform, name] of Object.entries(PLATFORM_NAMES)) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform]?.bundle ?? '');
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
    const megabytes = statSync(bundlePath).size / 1e6;
    assertIncludes(`${name}: the bundle has the app and its widgets`, sources, [
      '/src/App.tsx',
      `/widgets/${platform}/${platform}WidgetHost.ts`,
    ]);
    assertEqual(
      `${name}: none of ${sources.length} modules is development or test code`,
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    );
    assertTrue(
      `${name}: Hermes bytecode is ${megabytes.toFixed(2)} MB, limit ${MAX_MEGABYTES.toFixed(2)} MB`,
      megabytes <= MAX_MEGABYTES,
    );
  }
}
