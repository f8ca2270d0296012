import { View, XStack, YStack } from 'tamagui';

import type { DaySaint } from '../../../core/day/dayEntry';
import type { OrderedDay } from '../../../core/day/orders';
import { dayMessages } from '../../../core/i18n/messages/dayMessages';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { FeastSignIcon } from '../../components/FeastSignIcon';
import { Icon } from '../../components/Icon';
import { ROW_LAYOUT } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Touchable } from '../../components/Touchable';
import { useMessages } from '../../hooks/useMessages';
import { useOpenSaint } from '../../hooks/useOpenSaint';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { NameDayBadge } from './NameDayBadge';
import { useFormatNameDays } from './useFormatNameDays';

/** The gutters, padding, sign and chevron of a row. */
const NON_TEXT_WIDTH = 120;

/** A commemoration can list dozens of names, so it is set as running text and not as a row title. */
function SaintRow({ saint, nameDays }: { saint: DaySaint; nameDays: string | null }) {
  const messages = useMessages(dayMessages);
  const openSaint = useOpenSaint();
  const minLineWidth = useWindowLayout().minPaneWidth - NON_TEXT_WIDTH;
  const content = (
    <>
      <YStack flex={1} gap={6}>
        <AppText
          baseSize={15}
          minLineWidth={minLineWidth}
          fontFamily={saint.served ? '$semiBold' : '$regular'}
        >
          {saint.name}
        </AppText>
        {(saint.served || nameDays !== null) && (
          <XStack flexWrap="wrap" gap={6}>
            {saint.served && (
              <Badge title={messages.served} leading={<Icon name="check" size={11} color="accent" />} />
            )}
            {nameDays !== null && <NameDayBadge title={nameDays} />}
          </XStack>
        )}
      </YStack>
      <FeastSignIcon feast={saint} />
    </>
  );
  if (saint.personIds.length === 0) return <View {...ROW_LAYOUT}>{content}</View>;
  return (
    <Touchable {...ROW_LAYOUT} onPress={() => openSaint(saint)}>
      {content}
      <Icon name="chevron-right" size={13} />
    </Touchable>
  );
}

export function DaySaints({ day }: { day: OrderedDay }) {
  const messages = useMessages(dayMessages);
  const formatNameDays = useFormatNameDays(day.date);
  return (
    <RowGroup label={messages.saints}>
      {day.saints.map((saint, index) => (
        <SaintRow key={index} saint={saint} nameDays={formatNameDays(saint.personIds)} />
      ))}
    </RowGroup>
  );
}
