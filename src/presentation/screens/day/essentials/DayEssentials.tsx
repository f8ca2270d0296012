import { memo, useMemo } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { FEAST_SIGN } from '../../../../core/day/dayEntry';
import { listFurtherCommemorations } from '../../../../core/day/listFurtherCommemorations';
import type { OrderedDay } from '../../../../core/day/orders';
import type { DayPart } from '../../../../core/document/scrollTarget';
import { dayMessages } from '../../../../core/i18n/messages/dayMessages';
import { TEXT_STYLES } from '../../../../core/theme/typography';
import { AppText } from '../../../components/AppText';
import { FeastSignIcon } from '../../../components/FeastSignIcon';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useInterfaceScale } from '../../../hooks/useInterfaceScale';
import { useMessages } from '../../../hooks/useMessages';
import { DayBadges } from './DayBadges';
import { OrderSwitch } from './OrderSwitch';
import { ReadingLinks } from './ReadingLinks';

/** A longer title is set in a smaller size, so that the rest of the card stays in view. */
const LONG_TITLE = { characterCount: 70, fontSize: 18 };
/** At 100% text. */
const MIN_TWO_COLUMN_WIDTH = 340;

function FeastTitle({ day }: { day: OrderedDay }) {
  const scale = useInterfaceScale();
  const { fontSize } =
    day.feastTitle.length > LONG_TITLE.characterCount ? LONG_TITLE : TEXT_STYLES.feastTitle;
  const hasSign = day.edition === 'ro' ? day.printedSign !== null : day.feastSign !== FEAST_SIGN.none;
  return (
    <XStack alignItems="flex-start" gap="$sm">
      {hasSign && (
        <View height={fontSize * TEXT_STYLES.feastTitle.lineHeight * scale} justifyContent="center">
          <FeastSignIcon feast={day} size={20} />
        </View>
      )}
      <AppText variant="feastTitle" role="heading" baseSize={fontSize} flex={1}>
        {day.feastTitle}
      </AppText>
    </XStack>
  );
}

interface DayEssentialsProps {
  day: OrderedDay;
  /** The width of the column in dp, with its gutters. */
  width: number;
  onPartPress: (part: DayPart) => void;
}

/** The essentials card and the order switch. */
export const DayEssentials = memo(function DayEssentials({ day, width, onPartPress }: DayEssentialsProps) {
  const isNarrow = width < MIN_TWO_COLUMN_WIDTH * useInterfaceScale();
  const messages = useMessages(dayMessages);
  const furtherCommemorations = useMemo(() => listFurtherCommemorations(day), [day]);
  return (
    <YStack gap="$md">
      <HeroCard role="region" aria-label={messages.essentials}>
        {day.weekTitle !== null && day.weekTitle !== day.feastTitle && (
          <AppText variant="label" color="$accent">
            {day.weekTitle}
          </AppText>
        )}
        <FeastTitle day={day} />
        {furtherCommemorations.length > 0 && (
          <Touchable
            role="link"
            label={messages.saints}
            flexDirection="row"
            alignItems="center"
            gap="$sm"
            marginVertical={-2}
            onPress={() => onPartPress('saints')}
          >
            <AppText variant="summary" color="$secondaryText" numberOfLines={2} flex={1}>
              {furtherCommemorations.join('. ')}
            </AppText>
            <Icon name="chevron-right" size={12} />
          </Touchable>
        )}
        <DayBadges day={day} />
        <ReadingLinks readings={day.readings} />
      </HeroCard>
      <OrderSwitch day={day} isNarrow={isNarrow} />
    </YStack>
  );
});
