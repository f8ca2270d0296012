import { COLOURS } from '../../day/dayEntry';
import { THEME_NAMES } from '../../settings/settings';
import { getPalette, parseHexColour } from '../palette';

function getLuminance(hexColour: string): number {
  const [red = 0, green = 0, blue = 0] = parseHexColour(hexColour)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColour: string, secondColour: string): number {
  const luminances = [getLuminance(firstColour), getLuminance(secondColour)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEME_NAMES)('%s theme', (themeName) => {
  it.each(COLOURS)(
    'has a contrast of at least 4.5 for every text colour on every surface with %s',
    (colour) => {
      const palette = getPalette(themeName, colour);
      const surfaces = [
        palette.pageBackground,
        palette.cardBackground,
        palette.accentTint,
        palette.swatchTint,
      ];
      const textColours = [palette.primaryText, palette.secondaryText, palette.rubricText, palette.accent];

      const ratios = surfaces.flatMap((surface) =>
        textColours.map((text) => getContrastRatio(text, surface)),
      );

      expect(Math.min(...ratios, getContrastRatio(palette.onAccent, palette.accent))).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});

it.each(COLOURS)('has nothing near white in the church theme with %s', (colour) => {
  expect(Math.max(...Object.values(getPalette('church', colour)).map(getLuminance))).toBeLessThan(0.5);
});
