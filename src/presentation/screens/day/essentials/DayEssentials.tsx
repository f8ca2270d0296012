import { memo, useMemo } from 'react';
import { YStack } from 'tamagui';

import { listFurtherCommemorations } from '../../../../core/day/listFurtherCommemorations';
import type { OrderedDay } from '../../../../core/day/orders';
import type { DayPart } from '../../../../core/document/scrollTarget';
import { dayMessages } from '../../../../core/i18n/messages/dayMessages';
import { SPACE } from '../../../../core/theme/metrics';
import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useInterfaceScale } from '../../../hooks/useInterfaceScale';
import { useMessages } from '../../../hooks/useMessages';
import { DayBadges } from './DayBadges';
import { FeastTitle } from './FeastTitle';
import { OrderSwitch } from './OrderSwitch';
import { ReadingLinks } from './ReadingLinks';

/** At 100% text. */
const MIN_TWO_COLUMN_WIDTH = 300;

interface DayEssentialsProps {
  day: OrderedDay;
  /** Of the card, in dp. */
  width: number;
  onPartPress: (part: DayPart) => void;
}

/** The essentials card and the order switch. */
export const DayEssentials = memo(function DayEssentials({ day, width, onPartPress }: DayEssentialsProps) {
  const isNarrow = width < MIN_TWO_COLUMN_WIDTH * useInterfaceScale();
  const innerWidth = width - 2 * SPACE.gutter;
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
        <FeastTitle day={day} width={innerWidth} />
        {furtherCommemorations.length > 0 && (
          <Touchable
            role="link"
            label={messages.saints}
            flexDirection="row"
            alignItems="center"
            gap="$sm"
            marginVertical={-SPACE.sm}
            onPress={() => onPartPress('saints')}
          >
            <AppText variant="summary" color="$secondaryText" numberOfLines={1} flex={1}>
              {furtherCommemorations.join('. ')}
            </AppText>
            <Icon name="chevron-right" size={12} />
          </Touchable>
        )}
        <DayBadges day={day} />
        <ReadingLinks readings={day.readings} width={innerWidth} />
      </HeroCard>
      <OrderSwitch day={day} isNarrow={isNarrow} />
    </YStack>
  );
});
