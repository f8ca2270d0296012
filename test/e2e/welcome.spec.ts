import { expect } from '@playwright/test';

import { createDayFixture } from '../fixtures/createDayFixture';
import { test } from './support/test';

test('acceptance check 1: a new installation on a Romanian phone proposes Romanian settings', async ({
  app,
  page,
}) => {
  await app.launch({ settings: null, locale: 'ro-RO' });

  await expect(page.getByRole('button')).toContainText(['Română', 'Biserica Ortodoxă Română', 'Automat']);
});

test('a new installation in any other locale proposes Russian settings', async ({ app, page }) => {
  await app.launch({ settings: null, locale: 'de-DE' });

  await expect(page.getByRole('button')).toContainText([
    'Русский',
    'Русская Православная Церковь',
    'Автоматически',
  ]);
});

test('Continue opens today in the edition chosen on Welcome', async ({ app, page }) => {
  await app.launch({ settings: null, locale: 'ro-RO', days: [createDayFixture()] });

  await page.getByRole('button', { name: 'Biserica și calendarul' }).click();
  await page.getByRole('radio', { name: 'Biserica Ortodoxă Rusă' }).click();
  await page.getByRole('button', { name: 'Continuă' }).click();

  await expect(page.getByText('Память дня 2026-11-22')).toBeVisible();
});

test('Welcome does not return after Continue', async ({ app, page }) => {
  await app.launch({ settings: null, days: [createDayFixture()] });
  await page.getByRole('button', { name: 'Продолжить' }).click();
  await app.waitUntilCached('2026-11-22');

  await app.relaunch();

  await expect(page.getByText('Память дня 2026-11-22')).toBeVisible();
});
