import { FEAST_SIGN } from '../day/dayEntry';

/** The paths are stroked with round caps in a square of this size. */
export const FEAST_SIGN_VIEW_SIZE = 24;
export const FEAST_SIGN_STROKE_WIDTH = 2.4;

const THREE_DOTS_IN_BRACKET = 'M17 3.5H13a8.5 8.5 0 0 0 0 17H17M11 12h.3M17 8.8h.3M17 15.2h.3';
const CROSS = 'M12 3V21M3 12H21';
const CROSS_IN_SEMICIRCLE = 'M12 4V16M6.5 10H17.5M2 11a10 10 0 0 0 20 0';
const CROSS_IN_CIRCLE = 'M12 7V17M7 12H17M2 12a10 10 0 0 0 20 0a10 10 0 0 0-20 0';

/** SVG path data of the Typikon's sign for each `feastSign` that has one. */
export const FEAST_SIGN_PATHS: Partial<Record<number, string>> = {
  [FEAST_SIGN.sixStichera]: THREE_DOTS_IN_BRACKET,
  [FEAST_SIGN.doxology]: THREE_DOTS_IN_BRACKET,
  [FEAST_SIGN.polyeleos]: CROSS,
  [FEAST_SIGN.vigil]: CROSS_IN_SEMICIRCLE,
  [FEAST_SIGN.great]: CROSS_IN_CIRCLE,
  [FEAST_SIGN.twelveGreat]: CROSS_IN_CIRCLE,
};
