import { dayMessages } from '../../../src/core/i18n/messages/dayMessages';
import { lecternMessages } from '../../../src/core/i18n/messages/lecternMessages';
import { liturgyMessages } from '../../../src/core/i18n/messages/liturgyMessages';
import { createMySaintFixture, createMySaintsFiles } from '../../../test/fixtures/createMySaintFixture';
import { rotateDevice } from '../devices';
import type { Scene } from '../scene';
import { ROMANIAN_DATE, SCENE_DATES, UNPUBLISHED_DATE } from '../sceneContent';

const waitForDocument: Scene['open'] = (driver) => driver.waitForDocument();

const waitForUnpublishedState: Scene['open'] = (driver, language) =>
  driver.waitForText(lecternMessages[language].unpublishedTitle);

export const DAY_SCENES: Scene[] = [
  { name: 'day-two-orders', open: waitForDocument },
  { name: 'day-four-orders', date: SCENE_DATES.fourOrders, open: waitForDocument },
  { name: 'day-great-feast', date: SCENE_DATES.greatFeast, isVariant: true, open: waitForDocument },
  { name: 'day-longest-title', date: SCENE_DATES.longestTitle, open: waitForDocument },
  { name: 'day-great-friday', date: SCENE_DATES.greatFriday, open: waitForDocument },
  { name: 'day-great-saturday', date: SCENE_DATES.greatSaturday, isVariant: true, open: waitForDocument },
  { name: 'day-pascha', date: SCENE_DATES.pascha, isVariant: true, open: waitForDocument },
  { name: 'day-romanian', date: ROMANIAN_DATE, settings: { edition: 'ro' }, open: waitForDocument },
  { name: 'day-rotated', isVariant: true, transformDevice: rotateDevice, open: waitForDocument },
  {
    name: 'day-scrolled',
    settings: { dedication: 'theotokos' },
    async open(driver, language) {
      await driver.waitForDocument();
      await driver.pressControl(liturgyMessages[language].services.liturgy, 'tab');
    },
  },
  {
    name: 'day-footnote',
    async open(driver) {
      await driver.findInDocument('section .marker').click();
      await driver.findByRole('dialog').waitFor();
    },
  },
  {
    name: 'day-saints',
    isVariant: true,
    async open(driver, language) {
      await driver.waitForDocument();
      await driver.pressControl(dayMessages[language].saints, 'link');
    },
  },
  {
    name: 'day-tonight',
    date: '2026-11-21',
    time: '16:00',
    open: (driver, language) => driver.waitForText(dayMessages[language].tonight),
  },
  {
    name: 'day-loading',
    isVariant: true,
    network: 'stalled',
    open: (driver) => driver.findByRole('progressbar').waitFor(),
  },
  {
    name: 'day-offline',
    date: UNPUBLISHED_DATE,
    network: 'offline',
    getScrollTarget: (language) => lecternMessages[language].offlineDetail,
    files: createMySaintsFiles([createMySaintFixture(1, { personLabel: 'Дядя Коля' })]),
    open: (driver, language) => driver.waitForText(lecternMessages[language].offlineTitle),
  },
  { name: 'day-unpublished', date: UNPUBLISHED_DATE, isVariant: true, open: waitForUnpublishedState },
  {
    name: 'day-outside-edition',
    isVariant: true,
    date: '2027-01-07',
    getScrollTarget: (language) => dayMessages[language].showProvisionalOrder,
    settings: { edition: 'ro' },
    open: waitForUnpublishedState,
  },
  {
    name: 'day-provisional',
    isVariant: true,
    date: UNPUBLISHED_DATE,
    async open(driver, language) {
      await driver.pressControl(dayMessages[language].showProvisionalOrder);
      await driver.waitForDocument();
    },
  },
];
