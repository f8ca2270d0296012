import { expect } from '@playwright/test';

import { createDayFixture } from '../fixtures/createDayFixture';
import type { LaunchOptions, PreviewApp } from './support/PreviewApp';
import { test } from './support/test';

const NIGHT_RED = 'rgb(229, 55, 47)';

/** Opens the screen at `clockTime` on 3 December 2026, with a clock that the test can advance. */
async function openBedside(app: PreviewApp, clockTime: string, options: LaunchOptions = {}): Promise<void> {
  const time = new Date(`2026-12-03T${clockTime}+03:00`);
  await app.page.clock.install({ time });
  await app.launch({ ...options, now: null });
  await app.page.clock.setSystemTime(time);
  await app.openTool('Ночной экран');
  await expect(app.page.getByRole('timer')).toHaveText(clockTime);
}

test("changes to tomorrow's downloaded day at 18:00", async ({ app, page }) => {
  await openBedside(app, '17:59', { days: [createDayFixture({ date: '2026-12-04' })] });
  await app.waitUntilCached('2026-12-04');
  await expect(page.getByText('Сегодня · 20 ноября')).toBeVisible();

  await page.clock.fastForward('01:00');
  await expect(page.getByText('Завтра · 21 ноября')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Память дня 2026-12-04' })).toBeVisible();
});

test('turns red at 22:00', async ({ app, page }) => {
  await openBedside(app, '21:59');
  await expect(page.getByRole('timer')).not.toHaveCSS('color', NIGHT_RED);

  await page.clock.fastForward('01:00');
  await expect(page.getByRole('timer')).toHaveCSS('color', NIGHT_RED);
});

test('shifts after a minute against burn-in', async ({ app, page }) => {
  await openBedside(app, '23:40');
  const getClockTop = async () => (await page.getByRole('timer').boundingBox())?.y;
  const initialTop = await getClockTop();

  await page.clock.fastForward('01:00');
  await expect.poll(getClockTop).not.toBe(initialTop);
});

test('keeps the display on until it is closed', async ({ app, page }) => {
  await openBedside(app, '23:40');
  await expect(page.locator('body')).toHaveAttribute('data-wake-locks', '1');

  await page.getByRole('button', { name: 'Закрыть' }).click();
  await expect(page.locator('body')).toHaveAttribute('data-wake-locks', '0');
});

test('closing it in the morning leaves Day on the new date', async ({ app, page }) => {
  await openBedside(app, '23:40');
  await page.clock.fastForward('07:00:00');

  await page.getByRole('button', { name: 'Закрыть' }).click();
  await app.openTab('День');

  await expect(page.getByRole('button', { name: '4 декабря 2026. Выбрать дату' })).toBeVisible();
});

test('fits a small phone at 200% text in portrait and landscape', async ({ app, page }) => {
  await openBedside(app, '23:40', { settings: { textScale: 200 } });
  for (const size of [
    { width: 320, height: 568 },
    { width: 568, height: 320 },
  ]) {
    await page.setViewportSize(size);
    await expect(page.getByRole('timer')).toBeInViewport({ ratio: 0.99 });
    await expect(page.getByText('Голубой · пост, рыба')).toBeInViewport({ ratio: 0.99 });
  }
});
