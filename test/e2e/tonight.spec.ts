import { expect } from '@playwright/test';
import type { Locator } from '@playwright/test';

import { createDayFixture, createSectionFixtures } from '../fixtures/createDayFixture';
import { DayPage } from './support/DayPage';
import type { PreviewApp } from './support/PreviewApp';
import { test } from './support/test';

const TODAY = createDayFixture();
const TOMORROW = createDayFixture({ date: '2026-11-23', sections: createSectionFixtures('Понедельник', 8) });

let day: DayPage;
let link: Locator;

test.beforeEach(({ page }) => {
  day = new DayPage(page);
  link = page.getByRole('link', { name: 'Сегодня вечером: Вечерня' });
});

async function launchAt(app: PreviewApp, time: string): Promise<void> {
  await app.page.clock.install({ time: `2026-11-22T${time}+03:00` });
  await app.launch({ now: null, days: [TODAY, TOMORROW] });
  await app.waitUntilCached('2026-11-23');
}

/** Stores a position at tomorrow's `sectionTitle`, and starts the app again an hour later. */
async function readTomorrowAndRelaunch(app: PreviewApp, sectionTitle: string): Promise<void> {
  await app.page.getByRole('radio', { name: 'Завтра' }).click();
  await day.frame.getByText('Понедельник вечерни, абзац 1.').waitFor();
  await day.jumpToSection(sectionTitle);
  await expect.poll(() => app.readFile('readingPositions.json')).toContain('2026-11-23');
  await app.page.clock.fastForward('01:00:00');
  await app.relaunch();
}

test("from 15:00 today links to the eve of tomorrow's services", async ({ app, page }) => {
  await launchAt(app, '14:50');
  await expect(link).toBeHidden();

  await page.clock.fastForward('11:00');
  await link.click();

  await day.expectTopParagraph('Вечерня · в воскресенье вечером');
});

test('the link opens a tomorrow that is not downloaded', async ({ app, page }) => {
  await app.launch({ now: '2026-11-22T16:00', days: [TODAY] });

  await page.getByRole('link', { name: 'Сегодня вечером' }).click();

  await expect(day.dateButton).toHaveAccessibleName(/^23 ноября 2026/);
});

test('on the morning after the link, no control leads back to yesterday', async ({ app, page }) => {
  const returnLink = page.getByRole('link', { name: 'Вернуться к 22 ноября' });
  await launchAt(app, '17:00');
  await link.click();
  await expect(returnLink).toBeVisible();

  await app.suspend('14:00:00');

  await expect(returnLink).toBeHidden();
});

test('the link resumes a service that a relaunch interrupted', async ({ app }) => {
  await launchAt(app, '17:00');
  await readTomorrowAndRelaunch(app, 'Утреня');

  await link.click();

  await day.expectTopParagraph('Утреня');
});

test('the link ignores a position from before 15:00', async ({ app }) => {
  await launchAt(app, '14:30');
  await readTomorrowAndRelaunch(app, 'Утреня');

  await link.click();

  await day.expectTopParagraph('Вечерня · в воскресенье вечером');
});

test('the link ignores a position in the Liturgy', async ({ app }) => {
  await launchAt(app, '16:00');
  await readTomorrowAndRelaunch(app, 'Литургия');

  await link.click();

  await day.expectTopParagraph('Вечерня · в воскресенье вечером');
});
