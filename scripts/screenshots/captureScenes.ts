import { availableParallelism } from 'node:os';

import { chromium } from '@playwright/test';
import type { Browser } from '@playwright/test';
import { Semaphore } from 'async-mutex';

import { getErrorMessage } from '../../server/getErrorMessage';
import { CHROMIUM_LAUNCH_OPTIONS } from '../../test/e2e/support/chromium';
import { PreviewApp } from '../../test/e2e/support/PreviewApp';
import startPreview from '../../test/e2e/support/startPreview';
import { DEVICES, emulateDevice } from './devices';
import type { DeviceName } from './devices';
import type { Appearance, Scene } from './scene';
import type { SceneContent } from './sceneContent';
import { SceneDriver } from './SceneDriver';

/** One launch of the app, which is then resized for each device. */
export interface CaptureJob {
  scene: Scene;
  appearance: Appearance;
  images: { deviceName: DeviceName; filePath: string }[];
}

interface CaptureOptions {
  content: SceneContent;
  deviceScaleFactor: number;
  saveImage: (filePath: string, png: Buffer) => Promise<unknown>;
}

export function formatAppearance({ theme, language, textScale }: Appearance): string {
  return `${theme}-${language}-${textScale}`;
}

async function runJob(browser: Browser, job: CaptureJob, options: CaptureOptions): Promise<void> {
  const { width, height } = DEVICES.phone;
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: options.deviceScaleFactor,
    timezoneId: 'Europe/Moscow',
    reducedMotion: 'reduce',
    hasTouch: true,
  });
  try {
    const session = await page.context().newCDPSession(page);
    const driver = new SceneDriver(new PreviewApp(page), job.appearance);
    await emulateDevice(page, session, DEVICES.phone);
    await driver.openScene(job.scene, options.content);
    const scrollTarget = job.scene.getScrollTarget?.(job.appearance.language);
    for (const { deviceName, filePath } of job.images) {
      const device = DEVICES[deviceName];
      await emulateDevice(page, session, job.scene.transformDevice?.(device) ?? device);
      await driver.waitUntilSettled();
      if (scrollTarget !== undefined) await driver.scrollToText(scrollTarget);
      await options.saveImage(filePath, await page.screenshot());
    }
    const [pageError] = await page.pageErrors();
    if (pageError) throw pageError;
  } finally {
    await page.close();
  }
}

/** Runs `jobs` in parallel pages. Returns the number of failed jobs, each of which it reports. */
export async function captureScenes(jobs: CaptureJob[], options: CaptureOptions): Promise<number> {
  const stopPreview = await startPreview();
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const semaphore = new Semaphore(availableParallelism());
  let finishedCount = 0;
  let failedCount = 0;

  async function runAndReport(job: CaptureJob): Promise<void> {
    const jobName = `${job.scene.name} ${formatAppearance(job.appearance)}`;
    try {
      await runJob(browser, job, options);
      console.log(`${++finishedCount}/${jobs.length} ${jobName}`);
    } catch (error) {
      failedCount += 1;
      console.error(`${++finishedCount}/${jobs.length} ${jobName} failed: ${getErrorMessage(error)}`);
    }
  }

  await Promise.all(jobs.map((job) => semaphore.runExclusive(() => runAndReport(job))));
  await browser.close();
  await stopPreview();
  return failedCount;
}
