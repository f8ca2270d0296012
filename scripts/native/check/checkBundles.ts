import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { assertEqual, assertIncludes, assertTrue } from './assertions';
import { PROJECT_ROOT, runExpo } from './runExpo';

/** The same libraries with no app, exported like the app with source maps. Without them, both gain debug information. */
const BASELINE_MEGABYTES = 5.1;
const MAX_MEGABYTES = 1.5 * BASELINE_MEGABYTES;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|scripts|server)\/|\/__tests__\/|\/react-native-web\//;
const PLATFORM_NAMES = { ios: 'iOS', android: 'Android' };

type Platform = keyof typeof PLATFORM_NAMES;

function checkSources(platform: Platform, bundlePath: string): void {
  const name = PLATFORM_NAMES[platform];
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  assertIncludes(`${name}: the bundle has the app and its widgets`, sources, [
    '/src/App.tsx',
    `/widgets/${platform}/${platform}WidgetHost.ts`,
  ]);
  // The library's default entry point, index.web.js, ignores every call.
  assertIncludes(`${name}: the bundle sets the shortcuts through the native module`, sources, [
    '/src/core/links/shortcuts.ts',
    '/src/platform/incomingLinks.ts',
    '/node_modules/expo-quick-actions/build/index.js',
  ]);
  assertEqual(
    `${name}: none of ${sources.length} modules is development or test code`,
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
}

function checkBytecodeSize(platform: Platform, bundlePath: string): void {
  const megabytes = statSync(bundlePath).size / 1e6;
  assertTrue(
    `${PLATFORM_NAMES[platform]}: Hermes bytecode is ${megabytes.toFixed(2)} MB, limit ${MAX_MEGABYTES.toFixed(2)} MB`,
    megabytes <= MAX_MEGABYTES,
  );
}

export function checkBundles(outputDirectory: string): void {
  runExpo(PROJECT_ROOT, ['export', '--output-dir', outputDirectory, '--source-maps']);
  const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8')) as {
    fileMetadata: Record<Platform, { bundle: string }>;
  };
  for (const platform of ['ios', 'android'] as const) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    checkSources(platform, bundlePath);
    checkBytecodeSize(platform, bundlePath);
  }
}
