import { XStack } from 'tamagui';

import type { OrderedDay } from '../../../core/day/orders';
import { liturgyMessages } from '../../../core/i18n/messages/liturgyMessages';
import { readingsMessages } from '../../../core/i18n/messages/readingsMessages';
import { groupReadings } from '../../../core/scripture/readingGroups';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { DayStepper } from '../../components/DayStepper';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useMessages } from '../../hooks/useMessages';
import { ComputedNotice } from './ComputedNotice';
import { ReadingHeading } from './ReadingHeading';
import { useReadingsHeader } from './useReadingsHeader';

const KIND_ICONS = { oldTestament: 'scroll', apostle: 'book-open', gospel: 'bible' };

function ReferenceList({ day }: { day: OrderedDay }) {
  const messages = useMessages(readingsMessages);
  const { services } = useMessages(liturgyMessages);
  return (
    <>
      {day.edition === 'ru' && (
        <Banner
          icon="info-circle"
          title={messages.referencesOnlyTitle}
          detail={messages.referencesOnlyDetail}
        />
      )}
      {groupReadings(day.readings, ({ service }) => service).map(({ id, readings }) => (
        <RowGroup key={id} label={services[id]}>
          {readings.map((reading, index) => (
            <XStack key={index} alignItems="center" gap={14} padding={14}>
              <IconTile icon={KIND_ICONS[reading.kind]} />
              <ReadingHeading reading={reading} showsKind={id === 'liturgy' || reading.label === null} />
            </XStack>
          ))}
        </RowGroup>
      ))}
      {day.edition === 'ro' && (
        <AppText variant="caption" color="$secondaryText" paddingHorizontal="$xs">
          {messages.romanianNotice}
        </AppText>
      )}
      <ComputedNotice />
    </>
  );
}

/** The Readings tab without Scripture texts: the day's references by service. */
export function ReadingReferences({ day }: { day: OrderedDay }) {
  const { emptyTitle, emptyDetail } = useMessages(readingsMessages);
  return (
    <Screen {...useReadingsHeader(day)}>
      <DayStepper />
      {day.readings.length > 0 ? (
        <ReferenceList day={day} />
      ) : (
        <EmptyState icon="book-open" title={emptyTitle} detail={emptyDetail} />
      )}
    </Screen>
  );
}
