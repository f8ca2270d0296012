import { calendarMessages } from '../../../src/core/i18n/messages/calendarMessages';
import { yearMessages } from '../../../src/core/i18n/messages/yearMessages';
import type { Scene } from '../scene';
import { SCENE_DATES } from '../sceneContent';

const openCalendar: Scene['open'] = async (driver, language) => {
  await driver.openTab('Calendar');
  await driver.waitForText(calendarMessages[language].feasts);
};

const openMonthPicker: Scene['open'] = async (driver, language) => {
  await driver.openTab('Calendar');
  await driver.pressControl(calendarMessages[language].chooseMonth);
  await driver.findByRole('dialog').waitFor();
};

export const CALENDAR_SCENES: Scene[] = [
  { name: 'calendar-grid', date: SCENE_DATES.greatFeast, open: openCalendar },
  {
    name: 'calendar-feasts',
    isVariant: true,
    date: SCENE_DATES.greatFriday,
    getScrollTarget: () => 'Антипасха',
    open: openCalendar,
  },
  { name: 'calendar-outside-edition', date: '2027-01-07', settings: { edition: 'ro' }, open: openCalendar },
  { name: 'calendar-month-picker', open: openMonthPicker },
  {
    name: 'calendar-year-picker',
    isVariant: true,
    async open(driver, language) {
      await openMonthPicker(driver, language);
      await driver.pressControl(new RegExp(`^${yearMessages[language].year} 2026`));
    },
  },
];
