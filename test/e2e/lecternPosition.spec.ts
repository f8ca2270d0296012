import { expect } from '@playwright/test';

import { createDayFixture, createOrderFixture, createSectionFixtures } from '../fixtures/createDayFixture';
import { DayPage } from './support/DayPage';
import { LecternPage } from './support/LecternPage';
import { test } from './support/test';

let lectern: LecternPage;

test.beforeEach(async ({ page }) => {
  lectern = new LecternPage(page);
  await page.clock.install({ time: '2026-11-22T10:00+03:00' });
});

test('a correction that arrives in the lectern retains the words in view', async ({ app }) => {
  await app.launch({ now: null, days: [createDayFixture()] });
  await lectern.open();
  const expectedText = await lectern.turnPage();

  app.backend.publishDays([createDayFixture({ version: 2, preambleHtml: '<p>Добавленный абзац.</p>' })]);
  await app.suspend('00:20:00');

  await lectern.expectPageNumber(3);
  await expect.poll(() => lectern.readVisibleText()).toBe(expectedText);
});

test('the published day replaces a provisional order at the same service', async ({ app, page }) => {
  await app.launch({ now: null, days: [createDayFixture({ date: '2026-11-21' })] });
  await page.getByRole('button', { name: 'Предварительный порядок' }).click();
  await lectern.open();
  await lectern.jumpToSection('Часы');

  app.backend.publishDays([createDayFixture()]);
  await app.suspend('00:20:00');

  await expect(lectern.counter).toHaveText('3 из 4');
  await expect.poll(() => lectern.readVisibleText()).toContain('Образецчасов');
});

test('after a change of order the lectern opens at the service that Day shows', async ({ app, page }) => {
  const order = createOrderFixture({ sections: createSectionFixtures('Образец', 6) });
  const orders = { A: order, B: { ...order, label: 'Иконе' } };
  await page.setViewportSize({ width: 841, height: 673 });
  await app.launch({
    now: null,
    days: [createDayFixture({ sections: [], hasOrders: true, defaultOrder: 'A', orders })],
  });
  await new DayPage(page).jumpToSection('Утреня');

  await page.getByRole('radio', { name: 'Иконе' }).click();
  await lectern.open();

  expect(await lectern.readVisibleText()).toMatch(/^Утреня/);
});

test('a text that arrives under the lectern appears on Day at the same service', async ({ app, page }) => {
  app.backend.setOffline(true);
  await app.launch({
    now: null,
    days: [createDayFixture({ sections: createSectionFixtures('Образец', 6) })],
  });
  await page.getByText('Указания не загружены').waitFor();
  await page.getByRole('button', { name: 'Аналой' }).click();
  app.backend.setOffline(false);
  await page.getByRole('button', { name: 'Повторить' }).click();
  await lectern.waitUntilReady();
  await lectern.jumpToSection('Утреня');

  await lectern.close();

  await new DayPage(page).expectTopParagraph('Утреня');
});
