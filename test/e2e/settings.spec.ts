import { expect } from '@playwright/test';

import { test } from './support/test';

test('a change of language applies at once', async ({ app, page }) => {
  await app.launch();
  await app.openTool('Регион и язык');

  await page.getByRole('radio', { name: 'Română' }).click();

  await expect(page.getByRole('heading', { name: 'Regiune și limbă' })).toBeVisible();
});

test('the server line names the chosen server once it answers', async ({ app, page }) => {
  await app.launch({ settings: { server: 'europe' } });
  await app.openTool('Регион и язык');

  await page.getByRole('radio', { name: /^Россия/ }).click();

  await expect(page.getByText('Сейчас отвечает: Россия')).toBeVisible();
});

test('the automatic choice uses the server that answers', async ({ app, page }) => {
  app.backend.servers.europe.isFailing = true;
  await app.launch();

  await app.openTool('Регион и язык');

  await expect(page.getByText('Сейчас отвечает: Россия')).toBeVisible();
});

test('the server line says when no server answers', async ({ app, page }) => {
  app.backend.setOffline(true);
  await app.launch();

  await app.openTool('Регион и язык');

  await expect(page.getByRole('alert')).toContainText('Ни один сервер не отвечает');
});

test('the Romanian edition replaces Saints and Paschalion with a note', async ({ app, page }) => {
  await app.launch({ locale: 'ro-RO' });

  await app.openTab('Instrumente');

  await expect(page.getByRole('button', { name: /Sfinți|Pascalia/ })).toContainText('sunt în ediția rusă');
});

test('the text size preview follows the setting', async ({ app, page }) => {
  await app.launch({ settings: { textScale: 190 } });
  await app.openTool('Оформление');

  await page.getByRole('button', { name: 'Увеличить текст' }).click();

  await expect(page.getByText('будут набраны этим размером')).toHaveCSS('font-size', '36px');
});

test('the theme survives a relaunch', async ({ app, page }) => {
  await app.launch();
  await app.openTool('Оформление');
  await page.getByRole('radio', { name: 'Храмовая' }).click();

  await app.relaunch();
  await app.openTab('Инструменты');

  await expect(page.getByText('Храмовая тема · текст 100%')).toHaveCSS('color', 'rgb(160, 137, 100)');
});

test('the My church row states the chosen dedication', async ({ app, page }) => {
  await app.launch();
  await app.openTool('Мой храм');

  await page.getByRole('radio', { name: 'Храм Богородицы' }).click();
  await page.getByRole('button', { name: 'Назад' }).click();

  await expect(page.getByRole('button', { name: 'Мой храм' })).toContainText('Храм Богородицы');
});

test('About says that the app is unofficial', async ({ app, page }) => {
  await app.launch();

  await app.openTool('О приложении');

  await expect(page.getByText('Это не официальный ресурс Церкви')).toBeVisible();
});

test('an open tool stays open beside the list when the window widens', async ({ app, page }) => {
  await app.launch();
  await app.openTool('Оформление');

  await page.setViewportSize({ width: 1366, height: 1024 });

  await expect(page.getByRole('heading', { name: /Инструменты|Оформление/ })).toHaveText([
    'Инструменты',
    'Оформление',
  ]);
});

test('the default tool of a wide window retains its input through a rotation', async ({ app, page }) => {
  await page.setViewportSize({ width: 841, height: 673 });
  await app.launch();
  await app.openTab('Инструменты');
  await page.getByRole('textbox').fill('2031');

  await page.setViewportSize({ width: 673, height: 841 });
  await expect(page.getByRole('textbox')).toBeHidden();
  await page.setViewportSize({ width: 841, height: 673 });

  await expect(page.getByRole('textbox')).toHaveValue('2031');
});
