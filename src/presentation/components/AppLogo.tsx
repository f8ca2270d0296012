import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { APP_MARK } from '../../core/theme/appMark';

export function AppLogo({ size }: { size: number }) {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={APP_MARK.topColour} />
          <Stop offset="1" stopColor={APP_MARK.bottomColour} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} rx={25} fill={`url(#${gradientId})`} />
      <Path
        d={APP_MARK.crossPath}
        stroke={APP_MARK.crossColour}
        strokeWidth={APP_MARK.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
