import { regionMessages } from '../../../src/core/i18n/messages/regionMessages';
import { welcomeMessages } from '../../../src/core/i18n/messages/welcomeMessages';
import type { Scene } from '../scene';
import { CALENDAR_SCENES } from './calendarScenes';
import { DAY_SCENES } from './dayScenes';
import { ERROR_SCENES } from './errorScenes';
import { READING_SCENES } from './readingScenes';
import { SAINT_SCENES } from './saintScenes';
import { TOOL_SCENES } from './toolScenes';

/** Every screen and state of the app. */
export const APP_SCENES: Scene[] = [
  {
    name: 'welcome-start',
    settings: { welcomeDone: false },
    open: (driver, language) => driver.waitForText(welcomeMessages[language].tagline),
  },
  {
    name: 'welcome-edition',
    isVariant: true,
    settings: { welcomeDone: false },
    async open(driver, language) {
      await driver.pressControl(regionMessages[language].edition);
      await driver.findByRole('radio').waitFor();
    },
  },
  ...DAY_SCENES,
  ...CALENDAR_SCENES,
  ...READING_SCENES,
  ...TOOL_SCENES,
  ...SAINT_SCENES,
  ...ERROR_SCENES,
];

const WIDGET_GALLERY_SCENE: Scene = {
  name: 'widgets',
  date: '2026-12-03',
  time: '19:00',
  parameters: { gallery: 'widgets' },
  transformDevice: (device) => ({ ...device, width: 760, height: 800 }),
  open: (driver) => driver.findByRole('figure').waitFor(),
};

export const ALL_SCENES = [...APP_SCENES, WIDGET_GALLERY_SCENE];

/** `name` is a scene, such as `day-pascha`, or a group of them, such as `day`. */
export function findScenes(name: string): Scene[] {
  return ALL_SCENES.filter((scene) => `${scene.name}-`.startsWith(`${name}-`));
}
