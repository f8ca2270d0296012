import path from 'node:path';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../../test/e2e/support/chromium';
import startPreview from '../../test/e2e/support/startPreview';
import { ANDROID_WIDGET_NAMES } from '../../widgets/widgetNames';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/widgets');

/** Captures the images that Android's widget picker shows, from the gallery on the eve of a great feast. */
async function buildWidgetPreviews(): Promise<void> {
  const stopPreview = await startPreview();
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: 800, height: 900 }, deviceScaleFactor: 2 });
  await page.goto(`${process.env.PREVIEW_URL}/?gallery=widgets&locale=ru-RU&now=2026-12-03T23:00`);
  for (const name of ANDROID_WIDGET_NAMES) {
    await page.getByRole('figure', { name }).screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
      style: 'main { background: none !important }',
    });
  }
  await browser.close();
  await stopPreview();
}

void buildWidgetPreviews();
