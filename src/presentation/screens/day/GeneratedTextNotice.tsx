import { XStack } from 'tamagui';

import { hasInstructions } from '../../../core/day/hasInstructions';
import { lecternMessages } from '../../../core/i18n/messages/lecternMessages';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useDisplayedDay } from '../../hooks/useDisplayedDay';
import { useMessages } from '../../hooks/useMessages';

/** Says that the displayed day is not an official text. It stays in view while the text scrolls. */
export function GeneratedTextNotice() {
  const { day, status } = useDisplayedDay();
  const { generatedNotice, provisionalNotice } = useMessages(lecternMessages);
  if (day.sourceType === 'official' || !hasInstructions(day)) return null;
  return (
    <XStack
      role="status"
      alignItems="center"
      gap="$sm"
      paddingHorizontal="$gutter"
      paddingVertical={6}
      backgroundColor="$accentTint"
    >
      <Icon name="info-circle" size={12} color="accent" />
      <AppText variant="badge" baseSize={12} maxScale={1.2} flex={1}>
        {status === 'provisional' ? provisionalNotice : generatedNotice}
      </AppText>
    </XStack>
  );
}
