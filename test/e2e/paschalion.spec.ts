import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { test } from './support/test';

async function submitYear(page: Page, yearText: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Год' }).fill(yearText);
  await page.keyboard.press('Enter');
}

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.openTool('Пасхалия');
});

test('acceptance check 8: Pascha of 2025 is on 20 April, new style', async ({ page }) => {
  await submitYear(page, '2025');

  await expect(page.getByRole('heading', { name: '20 апреля по новому стилю' })).toBeVisible();
});

test('a year past 9999 shows an inline error', async ({ page }) => {
  await submitYear(page, '10000');

  await expect(page.getByRole('alert')).toHaveText('Введите год целым числом от 1 до 9999');
});

test('year 9999 shows a fast that falls in the next civil year', async ({ page }) => {
  await submitYear(page, '9999');

  await expect(page.getByText('27 января 10000 — 6 марта 10000 · 40 дней')).toBeVisible();
});

test('the stepper shows the previous year', async ({ page }) => {
  await page.getByRole('button', { name: 'Предыдущий год' }).click();

  await expect(page.getByText('30 марта по старому стилю')).toBeVisible();
});

test('a feast opens its day', async ({ page }) => {
  await page.getByRole('button', { name: 'Вознесение Господне' }).click();

  await expect(page.getByText(/^28 мая .*по старому стилю/)).toBeVisible();
});

test('the Pascha card opens its day', async ({ page }) => {
  await page.getByRole('button', { name: 'Пасха 2027 года' }).click();

  await expect(page.getByRole('button', { name: '2 мая 2027. Выбрать дату' })).toBeVisible();
});

test('a feast before 2009 is not a button', async ({ page }) => {
  await submitYear(page, '2008');

  await expect(page.getByRole('button', { name: 'Вознесение Господне' })).toHaveCount(0);
});
