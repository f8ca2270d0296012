import { expect } from '@playwright/test';

import type { DayEntry } from '../../src/core/day/dayEntry';
import { createDayFixture } from '../fixtures/createDayFixture';
import { createLongDayFixture } from '../fixtures/createLongDayFixture';
import { DayPage } from './support/DayPage';
import { LecternPage } from './support/LecternPage';
import { test } from './support/test';

const PARAGRAPH_PREFIX = '18.1 ';
const CORRECTION = { version: 2, preambleHtml: '<p>Добавленный абзац.</p>'.repeat(5) };

/** The long day, with a link to 2026-06-08 in paragraph 18. */
function createLinkingDay(): DayEntry {
  const longDay = createLongDayFixture();
  const sections = longDay.sections.map((section) => ({
    ...section,
    html: section.html.replace(`<p>${PARAGRAPH_PREFIX}`, '$&<a data-date="2026-06-08">26 мая</a> '),
  }));
  return { ...longDay, sections };
}

let day: DayPage;

test.beforeEach(async ({ app, page }) => {
  day = new DayPage(page);
  await app.launch({ days: [createLinkingDay(), createDayFixture({ date: '2026-06-08' })] });
  await day.scrollToParagraph(PARAGRAPH_PREFIX);
});

test('a relaunch restores the paragraph', async ({ app }) => {
  await expect.poll(() => app.readFile('readingPositions.json')).toContain('"paragraphIndex":18');

  await app.relaunch();

  await day.expectTopParagraph(PARAGRAPH_PREFIX);
});

test('a relaunch finds the paragraph in a day that was corrected meanwhile', async ({ app }) => {
  await expect.poll(() => app.readFile('readingPositions.json')).toContain('"paragraphIndex":18');
  const data = { ...createLinkingDay(), ...CORRECTION, fetchedAt: '2026-11-22T08:00:00Z' };
  await app.writeFile('cache/days/ru/2026-11-22.json', JSON.stringify({ schemaVersion: 1, data }));

  await app.relaunch();

  await day.expectTopParagraph(PARAGRAPH_PREFIX);
});

test('three rotations and returns leave the same offset', async () => {
  const expectedOffset = await day.readScrollOffset();

  for (let rotationIndex = 0; rotationIndex < 3; rotationIndex += 1) {
    await day.resizeWindow(844, 390);
    await day.expectTopParagraph(PARAGRAPH_PREFIX);
    await day.resizeWindow(390, 844);
    await day.expectTopParagraph(PARAGRAPH_PREFIX);
  }

  await expect.poll(() => day.readScrollOffset()).toBe(expectedOffset);
});

test('every layout shows the same paragraph of the same document', async () => {
  const expectSameDocument = await day.markDocument();

  for (const [width, height] of [
    [673, 841],
    [841, 673],
    [1366, 1024],
    [320, 1024],
    [820, 1180],
  ] as const) {
    await day.resizeWindow(width, height);
    await day.expectTopParagraph(PARAGRAPH_PREFIX);
  }

  await expectSameDocument();
});

test('a larger text size retains the paragraph', async ({ app, page }) => {
  await app.openTool('Оформление');
  await page.getByRole('button', { name: 'Увеличить текст' }).click();
  await app.openTab('День');

  await expect(day.frame.locator('html')).toHaveCSS('font-size', '19.8px');
  await day.expectTopParagraph(PARAGRAPH_PREFIX);
});

test('Day continues where the lectern was closed', async ({ page }) => {
  const lectern = new LecternPage(page);
  await lectern.open();

  await lectern.jumpToSection('Часы');
  await lectern.turnPage();
  await lectern.close();

  await expect(day.getSectionTab('Часы')).toHaveAttribute('aria-selected', 'true');
  await expect(day.frame.getByText(/^71\.1 /)).toBeInViewport();
});

test.describe('after a link to another day', () => {
  test.beforeEach(async () => {
    await day.frame.getByText('26 мая').click();
    await expect(day.essentials.getByText('Память дня 2026-06-08')).toBeInViewport();
  });

  test('the Back control returns to the same paragraph', async ({ page }) => {
    await page.getByRole('link', { name: 'Вернуться к 22 ноября' }).click();

    await day.expectTopParagraph(PARAGRAPH_PREFIX);
  });

  test('the Back control does not reappear when the linked day is opened in another way', async ({
    page,
  }) => {
    await page.getByRole('button', { name: 'Следующий день' }).click();
    await page.getByRole('button', { name: 'Предыдущий день' }).click();

    await expect(day.essentials).toContainText('Память дня 2026-06-08');
    await expect(page.getByRole('link', { name: 'Вернуться' })).toBeHidden();
  });

  test("Android's Back returns to the same paragraph", async ({ page }) => {
    await day.dateButton.press('Escape');

    await day.expectTopParagraph(PARAGRAPH_PREFIX);
  });
});

test.describe('half-folded', () => {
  let lectern: LecternPage;

  test.use({ viewport: { width: 673, height: 841 } });

  test.beforeEach(async ({ page }) => {
    lectern = new LecternPage(page);
    await page.keyboard.press('F8');
    await lectern.waitUntilReady();
  });

  test('the lectern opens at the paragraph, and unfolding returns to it', async ({ page }) => {
    expect(await lectern.readVisibleText()).toContain(PARAGRAPH_PREFIX.trim());

    await page.keyboard.press('F8');

    await expect(lectern.frameElement).toBeHidden();
    await day.expectTopParagraph(PARAGRAPH_PREFIX);
  });

  test('after a link at the lectern and unfolding, Back returns to the paragraph', async ({ page }) => {
    await lectern.frame.getByRole('link', { name: '26 мая' }).click();

    await page.getByRole('button', { name: 'Назад' }).press('F8');
    await page.getByRole('link', { name: 'Вернуться к 22 ноября' }).click();

    await day.expectTopParagraph(PARAGRAPH_PREFIX);
  });

  test('a lectern that was closed by hand stays closed', async () => {
    await lectern.close();

    await day.jumpToSection('Утреня');
    await expect(lectern.frameElement).toBeHidden();
  });
});
