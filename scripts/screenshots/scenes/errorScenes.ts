import { expect } from '@playwright/test';

import { DEV_PORTS } from '../../../dev/ports';
import { commonMessages } from '../../../src/core/i18n/messages/commonMessages';
import { documentMessages } from '../../../src/core/i18n/messages/documentMessages';
import { mySaintsMessages } from '../../../src/core/i18n/messages/mySaintsMessages';
import { readingsMessages } from '../../../src/core/i18n/messages/readingsMessages';
import { toolsMessages } from '../../../src/core/i18n/messages/toolsMessages';
import type { Scene } from '../scene';
import { openLectern } from './readingScenes';
import { MY_SAINTS_FILES, openMySaintForm, openMySaints } from './saintScenes';

const SCRIPTURE_URL_PATTERN = `http://*:${DEV_PORTS.scripture}/**`;

/** Kills the document's renderer until the app stops restarting it. */
const terminateDocument: Scene['open'] = async (driver, language) => {
  const errorTitle = driver.findByRole('heading', documentMessages[language].renderErrorTitle);
  await expect(async () => {
    await driver.page.evaluate(() => dispatchEvent(new Event('terminate-webview')));
    await errorTitle.waitFor({ timeout: 100 });
  }).toPass({ timeout: 20_000 });
};

/** States that only an injected fault reaches. */
export const ERROR_SCENES: Scene[] = [
  {
    name: 'error-corrupt-file',
    files: { 'mySaints.json': '{' },
    open: (driver) => driver.findByRole('alert').waitFor(),
  },
  {
    name: 'error-newer-file',
    isVariant: true,
    files: { 'mySaints.json': JSON.stringify({ schemaVersion: 2, data: [] }) },
    async open(driver, language) {
      await driver.pressControl(commonMessages[language].close);
      await driver.openTool(toolsMessages[language].mySaints.title);
      await driver.waitForText(mySaintsMessages[language].unreadable);
    },
  },
  {
    name: 'error-full-disk',
    isVariant: true,
    files: MY_SAINTS_FILES,
    async open(driver, language) {
      await openMySaintForm(driver, language);
      await driver.fillField(mySaintsMessages[language].label, 'Папа');
      await driver.app.failWrites();
      await driver.pressControl(mySaintsMessages[language].save);
      await driver.findByRole('alert').waitFor();
    },
  },
  {
    name: 'error-screen',
    async open(driver, language) {
      await openMySaints(driver, language);
      // The form creates the id of a new entry in its first render.
      await driver.page.evaluate('delete Crypto.prototype.randomUUID');
      await driver.pressControl(mySaintsMessages[language].addSaint);
      await driver.waitForText(commonMessages[language].screenErrorTitle);
    },
  },
  {
    name: 'error-day-document',
    isVariant: true,
    getScrollTarget: (language) => commonMessages[language].retry,
    async open(driver, language) {
      await driver.waitForDocument();
      await terminateDocument(driver, language);
    },
  },
  {
    name: 'error-lectern-document',
    async open(driver, language) {
      await openLectern(driver, language);
      await terminateDocument(driver, language);
    },
  },
  {
    name: 'error-unreadable-scripture',
    isVariant: true,
    getScrollTarget: (language) => commonMessages[language].retry,
    async open(driver, language) {
      await driver.page.route(SCRIPTURE_URL_PATTERN, (route) => route.abort());
      await driver.openTab('Readings');
      await driver.waitForText(readingsMessages[language].loadFailed);
    },
  },
];
