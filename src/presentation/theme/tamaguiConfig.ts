import { createInterFont } from '@tamagui/font-inter';
import { createFont, createTamagui, createTokens } from 'tamagui';

import { COLOURS } from '../../core/day/dayEntry';
import type { Colour } from '../../core/day/dayEntry';
import { THEME_NAMES } from '../../core/settings/settings';
import type { ThemeName } from '../../core/settings/settings';
import { RADIUS, SIZE, SPACE } from '../../core/theme/metrics';
import { BRAND_COLOUR, getPalette } from '../../core/theme/palette';
import type { Palette } from '../../core/theme/palette';
import { TEXT_STYLES } from '../../core/theme/typography';
import { FONTS } from './fonts';

/** Tamagui has one theme for each pair of app theme and liturgical colour. */
export function getTamaguiThemeName(themeName: ThemeName, colour: Colour): string {
  return `${colour}-${themeName}`;
}

function createReadingFont(family: string) {
  return createFont({ family, size: { true: TEXT_STYLES.reading.fontSize } });
}

const accentThemes = Object.fromEntries(
  THEME_NAMES.flatMap((themeName) =>
    COLOURS.map((colour) => [getTamaguiThemeName(themeName, colour), getPalette(themeName, colour)]),
  ),
);

// Tamagui requires base themes named `light` and `dark`.
const themes: Record<string, Palette> = {
  light: getPalette('light', BRAND_COLOUR),
  dark: getPalette('dark', BRAND_COLOUR),
  ...accentThemes,
};

export const tamaguiConfig = createTamagui({
  // Tamagui requires a default named `true` in each token group.
  tokens: createTokens({
    space: { ...SPACE, true: SPACE.gutter },
    radius: { ...RADIUS, true: RADIUS.control },
    size: { ...SIZE, true: SIZE.touchTarget },
    zIndex: { true: 0 },
  }),
  themes,
  fonts: {
    thin: createInterFont({ family: FONTS.thin.family }),
    regular: createInterFont({ family: FONTS.regular.family }),
    semiBold: createInterFont({ family: FONTS.semiBold.family }),
    bold: createInterFont({ family: FONTS.bold.family }),
    serif: createReadingFont(FONTS.serif.family),
    serifBold: createReadingFont(FONTS.serifBold.family),
    serifItalic: createReadingFont(FONTS.serifItalic.family),
    slavonic: createReadingFont(FONTS.slavonic.family),
  },
  settings: {
    defaultFont: 'regular',
    defaultPosition: 'relative',
    styleCompat: 'react-native',
    disableSSR: true,
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module 'tamagui' {
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
