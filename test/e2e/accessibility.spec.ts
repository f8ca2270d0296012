import { expect } from '@playwright/test';

import { DEVICES } from '../../scripts/screenshots/devices';
import { createFixtureContent } from '../../scripts/screenshots/sceneContent';
import { SceneDriver } from '../../scripts/screenshots/SceneDriver';
import { APP_SCENES } from '../../scripts/screenshots/scenes/allScenes';
import { THEME_NAMES } from '../../src/core/settings/settings';
import { TEXT_SCALE } from '../../src/core/settings/textScale';
import { listAccessibilityFaults } from './support/accessibilityChecks';
import { DayPage } from './support/DayPage';
import { test } from './support/test';

const content = createFixtureContent();
const scenes = APP_SCENES.filter(({ isVariant }) => !isVariant);

test.use({
  viewport: { width: DEVICES.small.width, height: DEVICES.small.height },
  contextOptions: { reducedMotion: 'reduce' },
});

// Each scene runs once; consecutive scenes differ in theme and language.
for (const [index, scene] of scenes.entries()) {
  const theme = THEME_NAMES[index % THEME_NAMES.length] ?? 'light';
  const language = index % 2 === 0 ? 'ru' : 'ro';

  test(`${scene.name} is accessible at 320 dp and 200% text (${theme}, ${language})`, async ({
    app,
    page,
  }) => {
    await new SceneDriver(app, { theme, language, textScale: TEXT_SCALE.max }).openScene(scene, content);

    expect(await listAccessibilityFaults(page)).toEqual([]);
  });
}

// Targets are smallest at 100% text, and these windows add the calendar and the contents beside the text.
for (const { width, height } of [DEVICES.foldable, DEVICES.tablet]) {
  test(`Day is accessible at ${width} dp and 100% text`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.launch(content);
    await new DayPage(page).frame.getByRole('heading').first().waitFor();

    expect(await listAccessibilityFaults(page)).toEqual([]);
  });
}
