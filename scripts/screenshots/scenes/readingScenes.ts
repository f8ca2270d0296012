import { commonMessages } from '../../../src/core/i18n/messages/commonMessages';
import { dayMessages } from '../../../src/core/i18n/messages/dayMessages';
import { lecternMessages } from '../../../src/core/i18n/messages/lecternMessages';
import { liturgyMessages } from '../../../src/core/i18n/messages/liturgyMessages';
import { readingsMessages } from '../../../src/core/i18n/messages/readingsMessages';
import type { Scene } from '../scene';
import { ROMANIAN_DATE, SCENE_DATES, UNPUBLISHED_DATE } from '../sceneContent';

const openApostle: Scene['open'] = async (driver, language) => {
  await driver.openTab('Readings');
  await driver.pressControl(liturgyMessages[language].readingKinds.apostle, 'tab');
};

const waitForFirstPage: Scene['open'] = async (driver, language) => {
  await driver.findByRole('button', lecternMessages[language].close).waitFor();
  await driver.waitForDocument();
};

export const openLectern: Scene['open'] = async (driver, language) => {
  await driver.waitForDocument();
  await driver.pressControl(lecternMessages[language].lectern);
  await waitForFirstPage(driver, language);
};

export const READING_SCENES: Scene[] = [
  { name: 'readings-slavonic', open: openApostle },
  {
    name: 'readings-russian',
    settings: { scriptureText: 'russian' },
    isVariant: true,
    open: openApostle,
  },
  {
    name: 'readings-great-friday',
    date: SCENE_DATES.greatFriday,
    open: (driver) => driver.openTab('Readings'),
  },
  {
    name: 'readings-romanian',
    date: ROMANIAN_DATE,
    settings: { edition: 'ro' },
    async open(driver, language) {
      await driver.openTab('Readings');
      await driver.waitForText(readingsMessages[language].romanianNotice);
    },
  },
  {
    name: 'readings-options',
    async open(driver, language) {
      await driver.openTab('Readings');
      await driver.pressControl(readingsMessages[language].textOptions);
      await driver.findByRole('dialog').waitFor();
    },
  },
  { name: 'lectern-instructions', open: openLectern },
  {
    name: 'lectern-sections',
    async open(driver, language) {
      await openLectern(driver, language);
      await driver.pressControl(lecternMessages[language].jumpToSection);
      await driver.findByRole('dialog').waitFor();
    },
  },
  {
    name: 'lectern-text-size',
    isVariant: true,
    async open(driver, language) {
      await openLectern(driver, language);
      await driver.pressControl(commonMessages[language].textSize);
      await driver.findByRole('button', commonMessages[language].decreaseTextSize).waitFor();
    },
  },
  {
    name: 'lectern-provisional',
    isVariant: true,
    date: UNPUBLISHED_DATE,
    async open(driver, language) {
      await driver.pressControl(dayMessages[language].showProvisionalOrder);
      await openLectern(driver, language);
    },
  },
  {
    name: 'lectern-half-folded',
    async open(driver, language) {
      await openLectern(driver, language);
      await driver.page.keyboard.press('F8');
    },
  },
  {
    name: 'lectern-read-aloud',
    async open(driver, language) {
      await openApostle(driver, language);
      await driver.pressControl(readingsMessages[language].readAloud);
      // A day with several Apostle readings first asks which one to read.
      const sheet = driver.findByRole('dialog');
      await sheet.or(driver.findByRole('button', lecternMessages[language].close)).waitFor();
      if (await sheet.isVisible()) await sheet.getByRole('button', { name: 'К Ефесянам' }).click();
      await waitForFirstPage(driver, language);
    },
  },
];
