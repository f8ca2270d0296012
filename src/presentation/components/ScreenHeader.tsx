import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { commonMessages } from '../../core/i18n/messages/commonMessages';
import { useMessages } from '../hooks/useMessages';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons after the title. */
  actions?: ReactNode;
  /** Shows a back button. */
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, actions, onBack }: ScreenHeaderProps) {
  const messages = useMessages(commonMessages);
  return (
    <XStack
      alignItems="center"
      gap="$md"
      minHeight={68}
      paddingHorizontal="$gutter"
      paddingTop="$sm"
      paddingBottom="$md"
    >
      {onBack && <IconButton icon="arrow-left" label={messages.back} onPress={onBack} />}
      <YStack flex={1}>
        <AppText variant="title" role="heading" baseSize={onBack ? 21 : undefined} maxScale={1.2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="summary" color="$secondaryText" maxScale={1.2}>
            {subtitle}
          </AppText>
        )}
      </YStack>
      {actions}
    </XStack>
  );
}
