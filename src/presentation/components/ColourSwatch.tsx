import Svg, { Circle } from 'react-native-svg';

import type { Colour } from '../../core/day/dayEntry';
import { needsSwatchOutline } from '../../core/theme/palette';
import { usePalette } from '../theme/AccentProvider';

export function ColourSwatch({ colour, size = 12 }: { colour: Colour; size?: number }) {
  const { swatch, secondaryText } = usePalette(colour);
  return (
    <Svg width={size} height={size} viewBox="0 0 12 12" aria-hidden>
      <Circle
        cx={6}
        cy={6}
        r={5.5}
        fill={swatch}
        stroke={needsSwatchOutline(colour) ? secondaryText : swatch}
      />
    </Svg>
  );
}
