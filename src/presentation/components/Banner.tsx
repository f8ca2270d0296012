import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { useHasShortLines } from '../hooks/useHasShortLines';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { BORDERED_SURFACE } from './surfaces';

interface BannerProps {
  icon: string;
  title: string;
  detail?: string;
  isError?: boolean;
  trailing?: ReactNode;
}

/** A status message with a coloured edge. */
export function Banner({ icon, title, detail, isError = false, trailing }: BannerProps) {
  const color = isError ? 'rubricText' : 'accent';
  const hasShortLines = useHasShortLines();
  return (
    <XStack
      {...BORDERED_SURFACE}
      borderColor={isError ? '$rubricText' : '$border'}
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      alignItems="center"
      gap="$md"
      minHeight="$row"
      paddingLeft="$lg"
      paddingRight="$md"
      paddingVertical="$sm"
      borderRadius="$control"
      overflow="hidden"
    >
      <View position="absolute" left={0} top={0} bottom={0} width={4} backgroundColor={`$${color}`} />
      {!hasShortLines && <Icon name={icon} color={color} />}
      <YStack flex={1}>
        <AppText variant="control">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="summary" color="$secondaryText">
            {detail}
          </AppText>
        )}
      </YStack>
      {trailing}
    </XStack>
  );
}
