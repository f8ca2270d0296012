import { View } from 'tamagui';

import { Icon } from './Icon';

const TILE_SIZES = {
  small: { boxSize: 36, glyphSize: 14, radius: 12 },
  medium: { boxSize: 44, glyphSize: 17, radius: 16 },
  large: { boxSize: 56, glyphSize: 22, radius: 20 },
};

interface IconTileProps {
  icon: string;
  size?: keyof typeof TILE_SIZES;
  /** True on a selected surface, which has the tile's usual colour. */
  isOnTint?: boolean;
}

export function IconTile({ icon, size = 'medium', isOnTint = false }: IconTileProps) {
  const { boxSize, glyphSize, radius } = TILE_SIZES[size];
  return (
    <View
      width={boxSize}
      height={boxSize}
      borderRadius={radius}
      backgroundColor={isOnTint ? '$cardBackground' : '$accentTint'}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={icon} size={glyphSize} color="accent" />
    </View>
  );
}
