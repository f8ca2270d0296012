import type { ReactNode } from 'react';
import { styled, XStack } from 'tamagui';

import { AppText } from './AppText';

export const LegendRow = styled(XStack, {
  flexWrap: 'wrap',
  justifyContent: 'center',
  columnGap: '$md',
  rowGap: '$xs',
});

/** `children` is the mark that `title` explains. */
export function LegendItem({ title, children }: { title: string; children: ReactNode }) {
  return (
    <XStack alignItems="center" gap={5} maxWidth="100%">
      {children}
      <AppText variant="caption" color="$secondaryText" flexShrink={1}>
        {title}
      </AppText>
    </XStack>
  );
}
