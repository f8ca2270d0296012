import { copyFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './runExpo';

/** Prebuild rewrites package.json and replaces android/ and ios/, so it runs on a copy in the empty `directory`. */
export function prebuildCopy(directory: string): void {
  for (const name of ['app.config.ts', 'package.json']) {
    copyFileSync(path.join(PROJECT_ROOT, name), path.join(directory, name));
  }
  for (const name of ['assets', 'modules', 'node_modules', 'plugins', 'scripts', 'src']) {
    symlinkSync(path.join(PROJECT_ROOT, name), path.join(directory, name), 'junction');
  }
  runExpo(directory, ['prebuild', '--no-install']);
}
