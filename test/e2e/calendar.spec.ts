import { expect } from '@playwright/test';

import { createDayFixture, createOrderFixture } from '../fixtures/createDayFixture';
import { createMySaintFixture, createMySaintsFiles } from '../fixtures/createMySaintFixture';
import { test } from './support/test';

test('a pressed cell opens its day', async ({ app, page }) => {
  await app.launch({ days: [createDayFixture({ date: '2026-11-25' })] });
  await app.openTab('Календарь');

  await page.getByRole('button', { name: 'Среда, 25 ноября' }).click();

  await expect(page.getByText('Память дня 2026-11-25')).toBeVisible();
});

test('a downloaded day with two orders shows its default order and a mark', async ({ app, page }) => {
  const orders = { A: createOrderFixture({ colour: 'blue' }), B: createOrderFixture({ colour: 'green' }) };
  await app.launch({
    days: [createDayFixture({ hasOrders: true, defaultOrder: 'B', sections: [], orders })],
  });

  await app.openTab('Календарь');

  await expect(page.getByRole('button', { name: /^Воскресенье, 22 ноября\./ })).toHaveAccessibleName(
    /Зелёный.*несколько порядков службы/,
  );
});

test('the feast list of a later month is computed offline', async ({ app, page }) => {
  app.backend.setOffline(true);
  await app.launch();
  await app.openTab('Календарь');

  await page.getByRole('button', { name: 'Следующий месяц' }).click();

  await expect(page.getByRole('button', { name: /^4 декабря Введение/ })).toContainText('Двунадесятый');
});

test('a swipe to the left shows the next month', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Календарь');

  await page
    .getByRole('button', { name: 'Суббота, 14 ноября' })
    .dragTo(page.getByRole('button', { name: 'Вторник, 10 ноября' }), { steps: 10 });

  await expect(page.getByText('Декабрь 2026')).toBeVisible();
});

test('the picker goes back to January 2009 and no further', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Календарь');

  for (const name of ['Месяц и год: Ноябрь 2026', 'Год 2026', 'Более ранние годы', '2009', 'Январь']) {
    await page.getByRole('button', { name, exact: true }).click();
  }

  await expect(page.getByRole('button', { name: 'Предыдущий месяц' })).toBeDisabled();
});

test('another month offers the way back to today', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Календарь');
  await page.getByRole('button', { name: 'Предыдущий месяц' }).click();

  await page.getByRole('button', { name: 'К сегодняшнему дню' }).click();

  await expect(page.getByRole('button', { name: '22 ноября. Сегодня' })).toBeVisible();
});

test("a cell marks the user's name day", async ({ app, page }) => {
  await app.launch({ now: '2026-12-01', files: createMySaintsFiles([createMySaintFixture(1)]) });

  await app.openTab('Календарь');

  await expect(page.getByRole('button', { name: /именины$/ })).toHaveAccessibleName(/^Суббота, 19 декабря/);
});

test("a month outside the Romanian manifest's range states that range", async ({ app, page }) => {
  const days = ['2026-10-01', '2026-12-15'].map((date) => createDayFixture({ edition: 'ro', date }));
  await app.launch({ now: '2027-01-05', locale: 'ro-RO', days });

  await app.openTab('Calendar');

  await expect(page.getByText('de la 1 octombrie 2026 până la 15 decembrie 2026').last()).toBeVisible();
});
