import { XStack } from 'tamagui';

import { isMovableRecord } from '../../../core/calendar/menaionRecords';
import { getOldStyleDate } from '../../../core/date/isoDate';
import { formatDayAndMonth, formatFullDate } from '../../../core/i18n/formatDate';
import { dateMessages } from '../../../core/i18n/messages/dateMessages';
import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import { describeOccasion } from '../../../core/saints/describePerson';
import type { Memorial } from '../../../core/saints/memorialDates';
import { DateTile } from '../../components/DateTile';
import { FeastSignIcon } from '../../components/FeastSignIcon';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useMessages } from '../../hooks/useMessages';
import { useOpenDay } from '../../hooks/useOpenDay';
import { useSetting } from '../../hooks/useSetting';

/** The next date of a memorial in both styles. It opens that day. */
export function MemorialRow({ memorial: { commemoration, date } }: { memorial: Memorial }) {
  const messages = useMessages(saintsMessages);
  const { formatOldStyle } = useMessages(dateMessages);
  const language = useSetting('language');
  const openDay = useOpenDay();
  const oldStyleDate = formatOldStyle(formatDayAndMonth(getOldStyleDate(date), language));
  return (
    <ListRow
      leading={<DateTile date={date} />}
      caption={describeOccasion(commemoration)}
      title={formatFullDate(date, language)}
      summary={isMovableRecord(commemoration) ? `${oldStyleDate}, ${messages.movable}` : oldStyleDate}
      trailing={
        <XStack alignItems="center" gap="$md">
          <FeastSignIcon feast={commemoration} />
          <Icon name="chevron-right" size={13} />
        </XStack>
      }
      onPress={() => openDay(date)}
    />
  );
}
