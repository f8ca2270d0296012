import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getShortcutIconName, SHORTCUT_IDS } from '../../src/core/links/shortcuts';
import type { ShortcutId } from '../../src/core/links/shortcuts';
import { APP_MARK } from '../../src/core/theme/appMark';
import { BRAND_COLOUR, getPalette } from '../../src/core/theme/palette';
import { CHROMIUM_LAUNCH_OPTIONS } from '../../test/e2e/support/chromium';
import { WIDGET_FONTS } from '../../widgets/android/widgetFonts';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/icons');
const IMAGE_SIZE = 1024;
/** Android shows the central 72 dp of an adaptive icon's 108. */
const ADAPTIVE_SCALE = 72 / 108;

/** FontAwesome's sun, arrow-right, calendar-alt and book-open. */
const SHORTCUT_GLYPHS: Record<ShortcutId, string> = {
  today: '\uf185',
  tomorrow: '\uf061',
  calendar: '\uf073',
  readings: '\uf518',
};

const { crossPath, strokeWidth, crossColour, topColour, bottomColour } = APP_MARK;
const BACKGROUND = `<linearGradient id="ground" x2="0" y2="1"><stop stop-color="${topColour}"/>
  <stop offset="1" stop-color="${bottomColour}"/></linearGradient><rect width="100" height="100" fill="url(#ground)"/>`;

function drawCross(colour: string, scale = 1): string {
  return `<path d="${crossPath}" stroke="${colour}" stroke-width="${strokeWidth}" stroke-linecap="round"
    transform="translate(50 50) scale(${scale}) translate(-50 -50)"/>`;
}

function drawGlyph(glyph: string): string {
  return `<text x="50" y="50" font-family="icons" font-size="30" text-anchor="middle" dominant-baseline="central"
    fill="${crossColour}">${glyph}</text>`;
}

/** SVG shapes in a 100 x 100 square, by file name. */
const IMAGES = {
  icon: BACKGROUND + drawCross(crossColour),
  adaptive_background: BACKGROUND,
  adaptive_foreground: drawCross(crossColour, ADAPTIVE_SCALE),
  adaptive_monochrome: drawCross('black', ADAPTIVE_SCALE),
  splash: drawCross(getPalette('church', BRAND_COLOUR).accent),
  ...Object.fromEntries(SHORTCUT_IDS.map((id) => [getShortcutIconName(id), drawGlyph(SHORTCUT_GLYPHS[id])])),
};

async function buildIcons(): Promise<void> {
  const fontBase64 = readFileSync(require.resolve(WIDGET_FONTS.icons.file), 'base64');
  const style = `<style>@font-face { font-family: icons; src: url(data:font/ttf;base64,${fontBase64}) }
    body { margin: 0 } svg { display: block }</style>`;
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, shapes] of Object.entries(IMAGES)) {
    await page.setContent(`${style}<svg viewBox="0 0 100 100">${shapes}</svg>`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
