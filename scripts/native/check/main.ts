import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { checkAndroidProject } from './checkAndroidProject';
import { checkAutolinking } from './checkAutolinking';
import { checkBundles } from './checkBundles';
import { checkIosProject } from './checkIosProject';
import { prebuildCopy } from './prebuildCopy';
import { APP_VARIANT, PROJECT_ROOT } from './runExpo';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/native');

async function checkNative(): Promise<void> {
  console.log(`Checking the ${APP_VARIANT} variant; output is in ${OUTPUT_DIRECTORY}`);
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  prebuildCopy(OUTPUT_DIRECTORY);
  checkIosProject(OUTPUT_DIRECTORY);
  await checkAndroidProject(OUTPUT_DIRECTORY);
  checkAutolinking();
  checkBundles(path.join(OUTPUT_DIRECTORY, 'bundles'));
}

void checkNative();
