import { XStack } from 'tamagui';

import type { OrderedDay } from '../../../../core/day/orders';
import { formatFast } from '../../../../core/i18n/formatFast';
import { dayMessages } from '../../../../core/i18n/messages/dayMessages';
import { liturgyMessages } from '../../../../core/i18n/messages/liturgyMessages';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ColourSwatch } from '../../../components/ColourSwatch';
import { FastIcon } from '../../../components/FastIcon';
import { useSetting } from '../../../hooks/useSetting';
import { NameDayBadge } from '../NameDayBadge';
import { useFormatNameDays } from '../useFormatNameDays';

/** Colour, rank, tone, fast and whatever else distinguishes the day, with the notes that qualify them. */
export function DayBadges({ day }: { day: OrderedDay }) {
  const language = useSetting('language');
  const messages = dayMessages[language];
  const { colours, formatTone } = liturgyMessages[language];
  const formatNameDays = useFormatNameDays(day.date);
  const nameDays = formatNameDays();
  const notes = [day.colourNote, day.fastNote].filter(Boolean).join('\n');
  return (
    <>
      <XStack flexWrap="wrap" gap={6}>
        <Badge
          title={messages.formatCustomaryColour(colours[day.colour])}
          leading={<ColourSwatch colour={day.colour} />}
        />
        <Badge title={day.serviceRank} />
        {day.tone !== null && <Badge title={formatTone(day.tone)} />}
        {day.resurrectionGospel !== null && (
          <Badge title={messages.formatResurrectionGospel(day.resurrectionGospel)} />
        )}
        <Badge title={formatFast(day.fast, day.edition, language)} leading={<FastIcon fast={day.fast} />} />
        {day.liturgyType !== 'chrysostom' && <Badge title={messages.liturgyTypes[day.liturgyType]} />}
        {nameDays !== null && <NameDayBadge title={nameDays} />}
      </XStack>
      {notes !== '' && (
        <AppText variant="summary" baseSize={13} color="$secondaryText">
          {notes}
        </AppText>
      )}
    </>
  );
}
