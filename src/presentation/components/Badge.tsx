import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { AppText } from './AppText';

export function Badge({ title, leading }: { title: string; leading?: ReactNode }) {
  return (
    <XStack
      alignItems="center"
      gap={6}
      maxWidth="100%"
      paddingHorizontal={10}
      paddingVertical="$xs"
      borderRadius="$control"
      backgroundColor="$accentTint"
    >
      {leading}
      <AppText variant="badge" flexShrink={1}>
        {title}
      </AppText>
    </XStack>
  );
}
