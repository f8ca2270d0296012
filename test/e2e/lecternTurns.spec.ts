import { expect } from '@playwright/test';

import { createLongDayFixture } from '../fixtures/createLongDayFixture';
import { LecternPage } from './support/LecternPage';
import { test } from './support/test';

let lectern: LecternPage;

test.beforeEach(async ({ app, page }) => {
  await app.launch({ days: [createLongDayFixture()] });
  lectern = new LecternPage(page);
  await lectern.open();
});

test('acceptance check 10: the right arrow turns page 3 to page 4, which a relaunch restores', async ({
  app,
  page,
}) => {
  await lectern.turnPage();
  await lectern.turnPage();
  await lectern.expectPageNumber(3);

  await page.keyboard.press('ArrowRight');
  await lectern.expectPageNumber(4);

  await app.relaunch();
  await lectern.open();
  await lectern.expectPageNumber(4);
});

test('each key that a pedal can send turns one page', async ({ page }) => {
  const expectedPageNumbers = { PageDown: 2, Space: 3, ArrowDown: 4, PageUp: 3, ArrowUp: 2, ArrowLeft: 1 };
  for (const [key, pageNumber] of Object.entries(expectedPageNumbers)) {
    await page.keyboard.press(key);
    await lectern.expectPageNumber(pageNumber);
  }
});

test('a tap on either edge turns the page', async () => {
  await lectern.frameElement.tap({ position: { x: 385, y: 300 } });
  await lectern.expectPageNumber(2);
  await lectern.frameElement.tap({ position: { x: 5, y: 300 } });
  await lectern.expectPageNumber(1);
});

test('a swipe turns one page', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 250, y: 400 }] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 60, y: 410 }] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await lectern.expectPageNumber(2);
});

test('a held key turns one page', async ({ page }) => {
  for (let repeatIndex = 0; repeatIndex < 10; repeatIndex += 1) await page.keyboard.down('PageDown');
  await page.keyboard.up('PageDown');
  await lectern.expectPageNumber(2);
});

test('a key turns one page while the document has the focus', async ({ page }) => {
  await lectern.frameElement.focus();
  await page.keyboard.press('Space');
  await lectern.expectPageNumber(2);
});

test('keys work after a tap on the text', async ({ page }) => {
  await lectern.frameElement.tap({ position: { x: 195, y: 50 } });
  await page.keyboard.press('PageDown');
  await lectern.expectPageNumber(2);
});

test('a footnote opens without turning the page, and keys work after it closes', async ({ page }) => {
  await lectern.turnPage();
  await lectern.frame.getByRole('button', { name: 'Сноска 1', exact: true }).tap();
  await expect(page.getByRole('dialog')).toContainText('Конец сноски 1.');
  await page.getByRole('button', { name: 'Закрыть', exact: true }).click();

  await page.keyboard.press('Space');
  await lectern.expectPageNumber(3);
});

test('a jump to a section starts the page with its heading', async () => {
  await lectern.jumpToSection('Литургия');
  await expect.poll(() => lectern.readVisibleText()).toMatch(/^Литургия·ввоскресенье103\.1/);
});

test('the screen stays awake', async ({ page }) => {
  await expect(page.locator('body')).toHaveAttribute('data-wake-locks', '1');
});
