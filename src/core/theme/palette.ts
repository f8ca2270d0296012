import type { Colour } from '../day/dayEntry';
import type { ThemeName } from '../settings/settings';

const NEUTRALS = {
  light: {
    pageBackground: '#FAFAFA',
    cardBackground: '#FFFFFF',
    primaryText: '#212121',
    secondaryText: '#636363',
    border: '#E0E0E0',
    rubricText: '#B3261E',
    onAccent: '#FFFFFF',
  },
  dark: {
    pageBackground: '#121212',
    cardBackground: '#1E1E1E',
    primaryText: '#F2F2F2',
    secondaryText: '#B0B0B0',
    border: '#333333',
    rubricText: '#F2938A',
    onAccent: '#121212',
  },
  church: {
    pageBackground: '#0D0906',
    cardBackground: '#18110A',
    primaryText: '#D2B484',
    secondaryText: '#A08964',
    border: '#2E2214',
    rubricText: '#D9714E',
    onAccent: '#0D0906',
  },
} satisfies Record<ThemeName, object>;

const VESTMENT_COLOURS = {
  white: { swatch: '#F4F1E8', dimmedSwatch: '#A39A85', light: '#5B6673', dark: '#D5DAE1' },
  gold: { swatch: '#E0A526', dimmedSwatch: '#A07519', light: '#8A6100', dark: '#E8BC55' },
  red: { swatch: '#D23B32', dimmedSwatch: '#962C24', light: '#B3261E', dark: '#F2938A' },
  blue: { swatch: '#3F8FDB', dimmedSwatch: '#306497', light: '#1A62B0', dark: '#86BCF2' },
  green: { swatch: '#3E9B55', dimmedSwatch: '#2F6E3C', light: '#26733A', dark: '#7FCB90' },
  violet: { swatch: '#7E4FC0', dimmedSwatch: '#5D3A87', light: '#6A3DB0', dark: '#BFA2F0' },
  black: { swatch: '#2B2B30', dimmedSwatch: '#222023', light: '#37474F', dark: '#AEB8BF' },
} satisfies Record<Colour, object>;

/** Dims the screen behind a sheet or dialog. */
export const SCRIM_COLOUR = 'rgba(0, 0, 0, 0.5)';

/** The accent of the app's own mark, used where no day is in view. */
export const BRAND_COLOUR: Colour = 'gold';

const CHURCH_ACCENT = '#C8923E';
const TINT_OPACITY: Record<ThemeName, number> = { light: 0.12, dark: 0.14, church: 0.12 };

/** Every value is an opaque `#RRGGBB`. */
export type Palette = Record<
  keyof typeof NEUTRALS.light | 'accent' | 'accentTint' | 'swatch' | 'swatchTint',
  string
>;

export function parseHexColour(hexColour: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColour.slice(offset, offset + 2), 16));
}

/** The opaque colour of `foreground` drawn at `opacity` over `background`. */
function blendColours(foreground: string, background: string, opacity: number): string {
  const backgroundChannels = parseHexColour(background);
  const channels = parseHexColour(foreground).map((channel, index) =>
    Math.round(channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** The colours of a theme whose accent is the liturgical colour `colour`. */
export function getPalette(themeName: ThemeName, colour: Colour): Palette {
  const neutrals = NEUTRALS[themeName];
  const vestment = VESTMENT_COLOURS[colour];
  const accent = themeName === 'church' ? CHURCH_ACCENT : vestment[themeName];
  const swatch = themeName === 'church' ? vestment.dimmedSwatch : vestment.swatch;
  return {
    ...neutrals,
    accent,
    accentTint: blendColours(accent, neutrals.cardBackground, TINT_OPACITY[themeName]),
    swatch,
    swatchTint: blendColours(swatch, neutrals.cardBackground, TINT_OPACITY[themeName]),
  };
}

/** White and black swatches need an outline, because each matches the card of one theme. */
export function needsSwatchOutline(colour: Colour): boolean {
  return colour === 'white' || colour === 'black';
}

export function getColorScheme(themeName: ThemeName): 'light' | 'dark' {
  return themeName === 'light' ? 'light' : 'dark';
}
