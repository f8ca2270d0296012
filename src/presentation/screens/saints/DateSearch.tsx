import { useState } from 'react';

import { convertOldStyleToCivil } from '../../../core/date/convertOldStyleToCivil';
import { getOldStyleDate } from '../../../core/date/isoDate';
import { FIRST_ARCHIVE_DATE } from '../../../core/day/manifest';
import { formatDayAndMonth } from '../../../core/i18n/formatDate';
import { dateMessages } from '../../../core/i18n/messages/dateMessages';
import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import { listCommemoratedPersons } from '../../../core/saints/commemoratedPersons';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useMessages } from '../../hooks/useMessages';
import { useOpenDay } from '../../hooks/useOpenDay';
import { useSetting } from '../../hooks/useSetting';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';
import { DateField } from './DateField';
import { GroupedList } from './GroupedList';
import { PersonRow } from './PersonRow';

/** The saints of a date that the user gives in either style. */
export function DateSearch() {
  const messages = useMessages(saintsMessages);
  const { formatOldStyle } = useMessages(dateMessages);
  const language = useSetting('language');
  const openDay = useOpenDay();
  const [pickedDate, setPickedDate] = useState(useAppSelector(selectToday));
  const [isOldStyle, setIsOldStyle] = useState(false);

  const civilDate = isOldStyle ? convertOldStyleToCivil(pickedDate) : pickedDate;
  const persons = listCommemoratedPersons(civilDate);
  const dateInOtherStyle = isOldStyle
    ? messages.formatNewStyle(formatDayAndMonth(civilDate, language))
    : formatOldStyle(formatDayAndMonth(getOldStyleDate(civilDate), language));

  return (
    <GroupedList
      header={
        <>
          <DateField
            icon="calendar-day"
            label={isOldStyle ? messages.oldStyleDate : messages.newStyleDate}
            date={pickedDate}
            summary={dateInOtherStyle}
            onChange={setPickedDate}
          />
          <SegmentedControl
            label={messages.dateStyle}
            options={[
              { value: false, title: messages.newStyle },
              { value: true, title: messages.oldStyle },
            ]}
            value={isOldStyle}
            onChange={setIsOldStyle}
          />
        </>
      }
      groups={[{ title: messages.formatResultCount(persons.length), data: persons }]}
      getKey={({ id }) => id}
      renderRow={(person) => <PersonRow person={person} />}
      emptyState={
        <EmptyState icon="church" {...messages.noSaintsOnDate}>
          {civilDate >= FIRST_ARCHIVE_DATE && (
            <Button title={messages.openDay} onPress={() => openDay(civilDate)} />
          )}
        </EmptyState>
      }
    />
  );
}
