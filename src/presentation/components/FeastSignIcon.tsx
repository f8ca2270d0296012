import Svg, { Path } from 'react-native-svg';

import { FEAST_SIGN } from '../../core/day/dayEntry';
import type { PrintedSign } from '../../core/day/dayEntry';
import {
  FEAST_SIGN_PATHS,
  FEAST_SIGN_STROKE_WIDTH,
  FEAST_SIGN_VIEW_SIZE,
} from '../../core/theme/feastSignPaths';
import { getColorScheme, getPalette } from '../../core/theme/palette';
import { useSetting } from '../hooks/useSetting';
import { usePalette } from '../theme/AccentProvider';
import { AppText } from './AppText';

interface FeastSignIconProps {
  /** A day, a day summary or a commemoration. */
  feast: { feastSign: number; printedSign?: PrintedSign | null };
  size?: number;
  /** Replaces the sign's own colour. */
  color?: string;
}

/** The Typikon's sign in the Russian edition and the printed calendar's sign in the Romanian; nothing without one. */
export function FeastSignIcon({ feast: { feastSign, printedSign }, size = 18, color }: FeastSignIconProps) {
  const edition = useSetting('edition');
  const themeName = useSetting('theme');
  const { rubricText, primaryText } = usePalette();

  if (edition === 'ro') {
    if (!printedSign) return null;
    const inks = {
      red: rubricText,
      black: primaryText,
      blue: getPalette(getColorScheme(themeName), 'blue').accent,
    };
    return (
      <AppText
        variant="feastTitle"
        baseSize={size * 0.9}
        lineHeight={size}
        maxScale={1}
        style={{ color: color ?? inks[printedSign.colour] }}
        aria-hidden
      >
        {printedSign.symbol}
      </AppText>
    );
  }

  const pathData = FEAST_SIGN_PATHS[feastSign];
  if (pathData === undefined) return null;
  const ink = feastSign === FEAST_SIGN.sixStichera ? primaryText : rubricText;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${FEAST_SIGN_VIEW_SIZE} ${FEAST_SIGN_VIEW_SIZE}`}
      aria-hidden
    >
      <Path
        d={pathData}
        fill="none"
        stroke={color ?? ink}
        strokeWidth={FEAST_SIGN_STROKE_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
