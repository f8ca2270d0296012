import { commonMessages } from '../../../src/core/i18n/messages/commonMessages';
import { mySaintsMessages } from '../../../src/core/i18n/messages/mySaintsMessages';
import { saintsMessages } from '../../../src/core/i18n/messages/saintsMessages';
import { toolsMessages } from '../../../src/core/i18n/messages/toolsMessages';
import { createMySaintFixture, createMySaintsFiles } from '../../../test/fixtures/createMySaintFixture';
import { subtractKeyboard } from '../devices';
import type { Scene } from '../scene';

export const MY_SAINTS_FILES = createMySaintsFiles([
  createMySaintFixture(1, { personLabel: 'Дядя Коля' }),
  createMySaintFixture(2, { personLabel: 'Серёжа', saintId: 'sergiy-radonezhskiy', relation: 'godchild' }),
]);

function createSearchSteps(query: string): Scene['open'] {
  return async (driver, language) => {
    await driver.openTool(toolsMessages[language].saints.title);
    await driver.fillField(saintsMessages[language].saintName, query);
  };
}

export const openMySaints: Scene['open'] = async (driver, language) => {
  await driver.openTool(toolsMessages[language].mySaints.title);
  await driver.findByRole('button', mySaintsMessages[language].addSaint).waitFor();
};

export const openMySaintForm: Scene['open'] = async (driver, language) => {
  await openMySaints(driver, language);
  await driver.pressControl('Николай Чудотворец');
  await driver.findByRole('textbox').waitFor();
};

export const SAINT_SCENES: Scene[] = [
  { name: 'saints-today', isVariant: true, open: createSearchSteps('') },
  { name: 'saints-results', open: createSearchSteps('Егор') },
  {
    name: 'saints-no-results',
    isVariant: true,
    transformDevice: subtractKeyboard,
    open: createSearchSteps('Эдуард'),
  },
  {
    name: 'saints-by-date',
    async open(driver, language) {
      await driver.openTool(toolsMessages[language].saints.title);
      await driver.pressControl(new RegExp(`^${saintsMessages[language].byDate}$`));
    },
  },
  {
    name: 'saints-detail',
    files: MY_SAINTS_FILES,
    async open(driver, language) {
      await createSearchSteps('Николай Чудотворец')(driver, language);
      await driver.pressControl('Николай Чудотворец');
      await driver.waitForText(saintsMessages[language].memorials);
    },
  },
  {
    name: 'saints-group',
    isVariant: true,
    async open(driver) {
      await driver.waitForDocument();
      await driver.pressControl(/Ониси.?фора/);
      await driver.findByRole('button', /^Порфирий/).waitFor();
    },
  },
  {
    name: 'name-days-empty',
    isVariant: true,
    open: (driver, language) => driver.openTool(toolsMessages[language].nameDays.title),
  },
  {
    name: 'name-days-results',
    async open(driver, language) {
      await driver.openTool(toolsMessages[language].nameDays.title);
      await driver.fillField(saintsMessages[language].name, 'Оксана');
      await driver.pressControl(new RegExp(`^${saintsMessages[language].birthday}`));
      await driver.app.pickDate('1990-04-01');
    },
  },
  {
    name: 'name-days-unknown',
    isVariant: true,
    transformDevice: subtractKeyboard,
    async open(driver, language) {
      await driver.openTool(toolsMessages[language].nameDays.title);
      await driver.fillField(saintsMessages[language].name, 'Эдуард');
      await driver.waitForText(saintsMessages[language].unknownName.title);
    },
  },
  {
    name: 'baptismal-name-empty',
    isVariant: true,
    open: (driver, language) => driver.openTool(toolsMessages[language].baptismalName.title),
  },
  {
    name: 'baptismal-name-results',
    async open(driver, language) {
      await driver.openTool(toolsMessages[language].baptismalName.title);
      await driver.pressControl(new RegExp(`^${saintsMessages[language].birthDate}`));
      await driver.app.pickDate('2026-11-19');
    },
  },
  { name: 'my-saints-empty', open: openMySaints },
  { name: 'my-saints-list', files: MY_SAINTS_FILES, open: openMySaints },
  {
    name: 'my-saints-choose',
    isVariant: true,
    async open(driver, language) {
      await openMySaints(driver, language);
      await driver.pressControl(mySaintsMessages[language].addSaint);
      await driver.fillField(saintsMessages[language].saintName, 'Маша');
    },
  },
  { name: 'my-saints-form', files: MY_SAINTS_FILES, isVariant: true, open: openMySaintForm },
  {
    name: 'my-saints-form-error',
    files: MY_SAINTS_FILES,
    transformDevice: subtractKeyboard,
    async open(driver, language) {
      await openMySaintForm(driver, language);
      await driver.fillField(mySaintsMessages[language].label, '');
      await driver.pressControl(mySaintsMessages[language].save);
      await driver.findByRole('alert').waitFor();
    },
  },
  {
    name: 'my-saints-delete-dialog',
    isVariant: true,
    files: MY_SAINTS_FILES,
    async open(driver, language) {
      await openMySaintForm(driver, language);
      await driver.pressControl(mySaintsMessages[language].deleteEntry);
      await driver.findByRole('dialog').waitFor();
    },
  },
  {
    name: 'my-saints-discard-dialog',
    isVariant: true,
    files: MY_SAINTS_FILES,
    async open(driver, language) {
      await openMySaintForm(driver, language);
      await driver.fillField(mySaintsMessages[language].label, 'Папа');
      await driver.pressControl(commonMessages[language].back);
      await driver.findByRole('dialog').waitFor();
    },
  },
];
