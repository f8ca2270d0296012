import { readFileSync } from 'node:fs';

import { assertEqual, assertIncludes, assertTrue } from './assertions';
import { BASELINE_MEGABYTES, exportBundles, MAX_BYTECODE_RATIO } from './exportBundles';
import type { Bundle } from './exportBundles';

const MAX_MEGABYTES = MAX_BYTECODE_RATIO * BASELINE_MEGABYTES.withSourceMaps;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|scripts|server)\/|\/__tests__\/|\/react-native-web\//;

function checkSources({ platform, platformName, filePath }: Bundle): void {
  const { sources } = JSON.parse(readFileSync(`${filePath}.map`, 'utf8')) as { sources: string[] };
  assertIncludes(`${platformName}: the bundle has the app and its widgets`, sources, [
    '/src/App.tsx',
    `/widgets/${platform}/${platform}WidgetHost.ts`,
  ]);
  // The library's default entry point, index.web.js, ignores every call.
  assertIncludes(`${platformName}: the bundle sets the shortcuts through the native module`, sources, [
    '/src/core/links/shortcuts.ts',
    '/src/platform/incomingLinks.ts',
    '/node_modules/expo-quick-actions/build/index.js',
  ]);
  assertEqual(
    `${platformName}: none of ${sources.length} modules is development or test code`,
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
}

function checkBytecodeSize({ platformName, megabytes }: Bundle): void {
  assertTrue(
    `${platformName}: Hermes bytecode is ${megabytes.toFixed(2)} MB, limit ${MAX_MEGABYTES.toFixed(2)} MB`,
    megabytes <= MAX_MEGABYTES,
  );
}

export function checkBundles(outputDirectory: string): void {
  for (const bundle of exportBundles(outputDirectory, ['--source-maps'])) {
    checkSources(bundle);
    checkBytecodeSize(bundle);
  }
}
