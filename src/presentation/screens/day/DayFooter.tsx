import { memo } from 'react';
import { Linking } from 'react-native';
import { YStack } from 'tamagui';

import { hasInstructions } from '../../../core/day/hasInstructions';
import type { OrderedDay } from '../../../core/day/orders';
import { dayMessages } from '../../../core/i18n/messages/dayMessages';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useMessages } from '../../hooks/useMessages';
import { DaySaints } from './DaySaints';

/** What follows the text: the saints and the source of the day. */
export const DayFooter = memo(function DayFooter({ day }: { day: OrderedDay }) {
  const messages = useMessages(dayMessages);
  const { sourceUrl } = day;
  return (
    <YStack gap="$md" paddingHorizontal="$gutter" paddingTop="$xs">
      {day.saints.length > 0 && <DaySaints day={day} />}
      {!hasInstructions(day) && (
        <AppText variant="caption" color="$secondaryText" textAlign="center">
          {messages.computedNotice}
        </AppText>
      )}
      {sourceUrl !== null && (
        <Button
          role="link"
          variant="text"
          icon="external-link-alt"
          title={messages.source}
          onPress={() => void Linking.openURL(sourceUrl)}
        />
      )}
    </YStack>
  );
});
