import { expect } from '@playwright/test';
import type { Locator } from '@playwright/test';

import { createDayFixture } from '../fixtures/createDayFixture';
import { createReadingFixture } from '../fixtures/createReadingFixture';
import { test } from './support/test';

const EPISTLE = createReadingFixture('EPH 4:1-3');
const LONG_READING = {
  ...EPISTLE,
  verseRanges: Array.from({ length: 40 }, () => EPISTLE.verseRanges).flat(),
};

/** The 61st of 120, in each displayed text. */
let verseRow: Locator;

/** Runs `action` and waits until the height of the verse list has changed. */
async function reflowVerses(action: () => Promise<void>): Promise<void> {
  const readHeight = async () => (await verseRow.locator('../..').boundingBox())?.height;
  const previousHeight = await readHeight();
  await action();
  await expect.poll(readHeight).not.toBe(previousHeight);
}

test.beforeEach(async ({ app, page }) => {
  await app.launch({ days: [createDayFixture({ readings: [LONG_READING] })] });
  await app.waitUntilCached('2026-11-22');
  await app.openTab('Чтения');
  verseRow = page.getByTestId('verse').locator('..').nth(60);
  await verseRow.scrollIntoViewIfNeeded();
  await expect(verseRow).toBeInViewport();
});

test('the verse stays in view when the window widens', async ({ page }) => {
  await reflowVerses(() => page.setViewportSize({ width: 1180, height: 820 }));

  await expect(verseRow).toBeInViewport();
});

test('the verse stays in view after a change of text size on another tab', async ({ app, page }) => {
  await reflowVerses(async () => {
    await app.openTool('Оформление');
    await page.getByRole('button', { name: 'Увеличить текст' }).click();
    await app.openTab('Чтения');
  });

  await expect(verseRow).toBeInViewport();
});
