import type { Colour } from '../day/dayEntry';
import { getPalette } from './palette';
import type { Palette } from './palette';

const BLACK = '#000000';
const NIGHT_RED = '#E5372F';
const NIGHT_BORDER = '#4A100D';

/** Black in every theme, so that 06:00 does not light up a bedroom. At night all that is drawn is red. */
export function getBedsidePalette(colour: Colour, isNight: boolean): Palette {
  const palette = { ...getPalette('church', colour), pageBackground: BLACK, cardBackground: BLACK };
  if (!isNight) return palette;
  return {
    ...palette,
    primaryText: NIGHT_RED,
    secondaryText: NIGHT_RED,
    rubricText: NIGHT_RED,
    accent: NIGHT_RED,
    swatch: NIGHT_RED,
    border: NIGHT_BORDER,
  };
}
