import { Children } from 'react';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { SectionLabel } from './SectionLabel';
import { Card, Divider } from './surfaces';

/** Rows in one card with dividers between them, under an optional label. */
export function RowGroup({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <YStack gap="$sm">
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <Card padding={0} borderRadius="$group">
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </YStack>
  );
}
