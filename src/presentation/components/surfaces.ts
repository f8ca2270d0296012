import { styled, YStack } from 'tamagui';

/** A flat surface with a 1 dp border. */
export const BORDERED_SURFACE = {
  backgroundColor: '$cardBackground',
  borderColor: '$border',
  borderWidth: 1,
} as const;

/** The surface of a chip or radio card. Its border and padding add up to the same size in both states. */
export function getSelectableSurface(
  isSelected: boolean,
  horizontalPadding: number,
  verticalPadding: number,
) {
  const borderWidth = isSelected ? 2 : 1;
  return {
    backgroundColor: isSelected ? '$accentTint' : '$cardBackground',
    borderColor: isSelected ? '$accent' : '$border',
    borderWidth,
    paddingHorizontal: horizontalPadding - borderWidth,
    paddingVertical: verticalPadding - borderWidth,
  } as const;
}

export const Card = styled(YStack, {
  ...BORDERED_SURFACE,
  borderRadius: '$card',
  padding: '$gutter',
  overflow: 'hidden',
});

export const Divider = styled(YStack, { height: 1, backgroundColor: '$border' });
