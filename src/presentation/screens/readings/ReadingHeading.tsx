import { XStack, YStack } from 'tamagui';

import type { Reading } from '../../../core/day/dayEntry';
import { liturgyMessages } from '../../../core/i18n/messages/liturgyMessages';
import { readingsMessages } from '../../../core/i18n/messages/readingsMessages';
import { formatReadingLabel, formatReadingTitle } from '../../../core/scripture/readingHeading';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { useInterfaceScale } from '../../hooks/useInterfaceScale';
import { useMessages } from '../../hooks/useMessages';

/** With less room for the title, the pericope badge wraps beneath it. */
const MIN_TITLE_WIDTH = 150;

/** A reading's reference, label, pericope number and condition. */
export function ReadingHeading({ reading, showsKind = false }: { reading: Reading; showsKind?: boolean }) {
  const { formatPericope } = useMessages(readingsMessages);
  const { readingKinds } = useMessages(liturgyMessages);
  const titleWidth = MIN_TITLE_WIDTH * useInterfaceScale();
  const { kind, label, note, pericopeNumber } = reading;
  const kindName = showsKind && readingKinds[kind];
  const summary = [kindName, label && formatReadingLabel(label)].filter(Boolean).join(' · ');
  return (
    <YStack flex={1} gap="$sm">
      <XStack alignItems="center" flexWrap="wrap" columnGap="$sm" rowGap="$xs">
        <YStack flexGrow={1} flexShrink={1} flexBasis={titleWidth}>
          <AppText variant="button">{formatReadingTitle(reading)}</AppText>
          {summary !== '' && (
            <AppText variant="summary" color="$secondaryText">
              {summary}
            </AppText>
          )}
        </YStack>
        {pericopeNumber !== null && <Badge title={formatPericope(pericopeNumber)} />}
      </XStack>
      {note !== null && (
        <AppText variant="summary" color="$rubricText">
          {note}
        </AppText>
      )}
    </YStack>
  );
}
