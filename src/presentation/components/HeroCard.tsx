import { View } from 'tamagui';
import type { YStackProps } from 'tamagui';

import { needsSwatchOutline } from '../../core/theme/palette';
import { useAccentColour } from '../theme/AccentProvider';
import { Card } from './surfaces';

const CIRCLE_SIZE = 116;
const CIRCLE_OFFSET = -42;

/** The main card of a screen, marked with the liturgical colour by a stripe and a corner circle. */
export function HeroCard({ children, ...cardProps }: YStackProps) {
  const outlineWidth = needsSwatchOutline(useAccentColour()) ? 1 : 0;
  return (
    <Card paddingTop="$lg" gap="$sm" zIndex={0} {...cardProps}>
      <View
        position="absolute"
        zIndex={-1}
        top={CIRCLE_OFFSET}
        right={CIRCLE_OFFSET}
        width={CIRCLE_SIZE}
        height={CIRCLE_SIZE}
        borderRadius="$pill"
        borderWidth={outlineWidth}
        borderColor="$border"
        backgroundColor="$swatchTint"
      />
      <View
        position="absolute"
        top={0}
        left={0}
        right={0}
        height={5 + outlineWidth}
        borderBottomWidth={outlineWidth}
        borderColor="$border"
        backgroundColor="$swatch"
      />
      {children}
    </Card>
  );
}
