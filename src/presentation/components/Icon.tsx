import FontAwesome5 from '@expo/vector-icons/FontAwesome5';

import type { Palette } from '../../core/theme/palette';
import { usePalette } from '../theme/AccentProvider';

interface IconProps {
  /** A FontAwesome 5 solid glyph. */
  name: string;
  size?: number;
  color?: keyof Palette;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 16, color = 'secondaryText' }: IconProps) {
  return <FontAwesome5 name={name} size={size} color={usePalette()[color]} solid aria-hidden />;
}
