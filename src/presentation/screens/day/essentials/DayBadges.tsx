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

/** The rank and whatever else is unusual in the services, then the notes on the colour and the fast. */
function ServiceNotes({ day }: { day: OrderedDay }) {
  const messages = dayMessages[useSetting('language')];
  const serviceFacts = [
    day.serviceRank,
    day.resurrectionGospel !== null && messages.formatResurrectionGospel(day.resurrectionGospel),
    day.liturgyType !== 'chrysostom' && messages.liturgyTypes[day.liturgyType],
  ];
  return (
    <AppText variant="summary" baseSize={13} color="$secondaryText">
      <AppText variant="badge">{serviceFacts.filter(Boolean).join('. ')}.</AppText>{' '}
      {[messages.customaryColour, day.colourNote, day.fastNote].filter(Boolean).join(' ')}
    </AppText>
  );
}

export function DayBadges({ day }: { day: OrderedDay }) {
  const language = useSetting('language');
  const { colours, formatTone } = liturgyMessages[language];
  const formatNameDays = useFormatNameDays(day.date);
  const nameDays = formatNameDays();
  return (
    <>
      <XStack flexWrap="wrap" gap={6} marginTop="$xxs">
        <Badge title={colours[day.colour]} leading={<ColourSwatch colour={day.colour} />} />
        {day.tone !== null && <Badge title={formatTone(day.tone)} />}
        <Badge title={formatFast(day.fast, day.edition, language)} leading={<FastIcon fast={day.fast} />} />
        {nameDays !== null && <NameDayBadge title={nameDays} />}
      </XStack>
      <ServiceNotes day={day} />
    </>
  );
}
