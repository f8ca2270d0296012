import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { createDayFixture } from '../fixtures/createDayFixture';
import { DayPage } from './support/DayPage';
import { test } from './support/test';

const days = ['2026-11-22', '2026-11-23', '2026-12-04'].map((date) => createDayFixture({ date }));

async function openLink(page: Page, url: string): Promise<void> {
  await page.evaluate((detail) => window.dispatchEvent(new CustomEvent('open-link', { detail })), url);
}

async function expectDay(page: Page, date: string): Promise<void> {
  await expect(page.getByRole('tab', { name: 'День', exact: true, selected: true })).toBeVisible();
  await expect(new DayPage(page).essentials).toContainText(`Память дня ${date}`);
}

test("a widget's link opens its day on a cold start", async ({ app, page }) => {
  await app.launch({ days, parameters: { link: 'canonarch://day/2026-12-04' } });
  await expectDay(page, '2026-12-04');
});

test('the Readings shortcut opens its tab on a cold start', async ({ app, page }) => {
  await app.launch({ days, parameters: { link: 'canonarch://readings' } });
  await expect(page.getByRole('tab', { name: 'Чтения', selected: true })).toBeVisible();
});

test('the Tomorrow shortcut closes the screen that covers the tabs', async ({ app, page }) => {
  await app.launch({ days });
  await app.openTool('Ночной экран');
  await page.getByRole('timer').waitFor();

  await openLink(page, 'canonarch://day/tomorrow');
  await expectDay(page, '2026-11-23');
});

test('an invalid link opens today', async ({ app, page }) => {
  await app.launch({ days, parameters: { link: 'canonarch://day/2026-12-04' } });
  await app.openTab('Инструменты');

  await openLink(page, 'canonarch://day/2026-02-30');
  await expectDay(page, '2026-11-22');
});

test('a link waits until Welcome is finished', async ({ app, page }) => {
  await app.launch({ days, settings: null, parameters: { link: 'canonarch://calendar' } });
  await page.getByRole('button', { name: 'Продолжить' }).click();
  await expect(page.getByRole('tab', { name: 'Календарь', selected: true })).toBeVisible();
});

test('the launch link is not opened again by later navigation', async ({ app, page }) => {
  await app.launch({ days, parameters: { link: 'canonarch://day/2026-12-04' } });
  await expectDay(page, '2026-12-04');

  await page.getByRole('radio', { name: 'Сегодня' }).click();
  await app.openTab('Инструменты');
  await app.openTab('День');
  await expectDay(page, '2026-11-22');
});
