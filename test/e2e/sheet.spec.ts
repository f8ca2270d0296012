import { expect } from '@playwright/test';
import type { Locator } from '@playwright/test';

import { test } from './support/test';

let openButton: Locator;

test.beforeEach(async ({ app, page }) => {
  await app.launch();
  await app.openTab('Календарь');
  openButton = page.getByRole('button', { name: 'Месяц и год' });
  await openButton.click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
});

test('a sheet that is reopened while it closes stays open', async ({ page }) => {
  await page.keyboard.press('Escape');
  await openButton.dispatchEvent('click');

  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.getByRole('dialog').getByText('Март').last().click();

  await expect(openButton).toContainText('Март 2026');
});

test('a sheet closes when a link opens another screen', async ({ page }) => {
  await page.evaluate(() =>
    dispatchEvent(new CustomEvent('open-link', { detail: 'canonarch://day/2026-11-18' })),
  );

  await expect(page.getByRole('dialog')).toBeHidden();
});
