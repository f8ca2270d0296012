import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { findScriptureAssetError } from '../../scripture/assetManifest';

export const PROJECT_ROOT = path.join(__dirname, '../../..');

/** A release cannot be configured without the Scripture assets, which an offline checkout lacks. */
export const APP_VARIANT = findScriptureAssetError() === null ? 'release' : 'development';

/** Returns the command's standard output, and throws with its error output when it fails. */
export function runExpo(
  projectRoot: string,
  commandArguments: string[],
  program: 'cli' | 'autolinking' = 'cli',
): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${program}`), ...commandArguments], {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      APP_VARIANT,
      CANONARCH_EUROPE_URL: 'https://europe.example',
      CANONARCH_RUSSIA_URL: 'https://russia.example',
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
}
