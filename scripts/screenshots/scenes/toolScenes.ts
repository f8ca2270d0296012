import { aboutMessages } from '../../../src/core/i18n/messages/aboutMessages';
import { appearanceMessages } from '../../../src/core/i18n/messages/appearanceMessages';
import { downloadsMessages } from '../../../src/core/i18n/messages/downloadsMessages';
import { myChurchMessages } from '../../../src/core/i18n/messages/myChurchMessages';
import { paschalionMessages } from '../../../src/core/i18n/messages/paschalionMessages';
import { regionMessages } from '../../../src/core/i18n/messages/regionMessages';
import { toolsMessages } from '../../../src/core/i18n/messages/toolsMessages';
import { yearMessages } from '../../../src/core/i18n/messages/yearMessages';
import { rotateDevice, subtractKeyboard } from '../devices';
import type { Scene } from '../scene';
import { ROMANIAN_DATE } from '../sceneContent';

const openTools: Scene['open'] = async (driver, language) => {
  await driver.openTab('Tools');
  await driver.waitForText(toolsMessages[language].settings);
};

const openPaschalion: Scene['open'] = (driver, language) =>
  driver.openTool(toolsMessages[language].paschalion);

const openRegion: Scene['open'] = (driver, language) => driver.openTool(regionMessages[language].title);

const startDownload: Scene['open'] = async (driver, language) => {
  await driver.openTool(downloadsMessages[language].title);
  await driver.pressControl(downloadsMessages[language].download);
};

const openBedside: Scene['open'] = async (driver, language) => {
  await driver.openTool(toolsMessages[language].bedside.title);
  await driver.findByRole('timer').waitFor();
};

export const TOOL_SCENES: Scene[] = [
  { name: 'tools-russian', open: openTools },
  {
    name: 'tools-romanian',
    date: ROMANIAN_DATE,
    settings: { edition: 'ro' },
    isVariant: true,
    open: openTools,
  },
  { name: 'paschalion-year', open: openPaschalion },
  {
    name: 'paschalion-lists',
    isVariant: true,
    getScrollTarget: (language) => paschalionMessages[language].dayNames.pentecost,
    open: openPaschalion,
  },
  {
    name: 'paschalion-error',
    transformDevice: subtractKeyboard,
    async open(driver, language) {
      await openPaschalion(driver, language);
      await driver.fillField(yearMessages[language].year, '10000');
      await driver.page.keyboard.press('Enter');
      await driver.findByRole('alert').waitFor();
    },
  },
  { name: 'region-online', isVariant: true, open: openRegion },
  {
    name: 'region-offline',
    network: 'offline',
    getScrollTarget: (language) => regionMessages[language].unreachableDetail,
    open: openRegion,
  },
  { name: 'appearance', open: (driver, language) => driver.openTool(appearanceMessages[language].title) },
  {
    name: 'my-church',
    isVariant: true,
    open: (driver, language) => driver.openTool(myChurchMessages[language].title),
  },
  {
    name: 'downloads-running',
    network: 'stalled',
    async open(driver, language) {
      await startDownload(driver, language);
      await driver.waitForText(downloadsMessages[language].downloading);
    },
  },
  {
    name: 'downloads-finished',
    async open(driver, language) {
      await startDownload(driver, language);
      await driver.waitForText(downloadsMessages[language].outcomes.partlyPublished);
    },
  },
  {
    name: 'downloads-offline',
    network: 'offline',
    isVariant: true,
    async open(driver, language) {
      await startDownload(driver, language);
      await driver.findByRole('alert').waitFor();
    },
  },
  {
    name: 'downloads-clear-dialog',
    async open(driver, language) {
      await driver.openTool(downloadsMessages[language].title);
      await driver.pressControl(downloadsMessages[language].clearCache);
      await driver.findByRole('dialog').waitFor();
    },
  },
  { name: 'about', open: (driver, language) => driver.openTool(aboutMessages[language].title) },
  { name: 'bedside-evening', date: '2026-12-03', time: '19:00', open: openBedside },
  {
    name: 'bedside-night',
    date: '2026-12-03',
    time: '23:40',
    transformDevice: rotateDevice,
    open: openBedside,
  },
];
