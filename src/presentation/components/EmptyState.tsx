import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

const ACTION_WIDTH = 290;

interface EmptyStateProps {
  icon: string;
  /** The true reason why there is nothing to show. */
  title: string;
  detail?: string;
  /** Buttons, the main action first. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: EmptyStateProps) {
  return (
    <YStack
      alignItems="center"
      alignSelf="center"
      width="100%"
      maxWidth="$dialog"
      paddingVertical="$xl"
      paddingHorizontal="$gutter"
    >
      <IconTile icon={icon} size="large" />
      <AppText variant="row" role="heading" textAlign="center" marginTop="$md">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="summary" color="$secondaryText" textAlign="center" marginTop="$xs">
          {detail}
        </AppText>
      )}
      <YStack gap="$sm" marginTop="$gutter" width="100%" maxWidth={ACTION_WIDTH}>
        {children}
      </YStack>
    </YStack>
  );
}
