import { useState } from 'react';

import type { IsoDate } from '../../../core/date/isoDate';
import { formatDayAndMonth } from '../../../core/i18n/formatDate';
import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import { toolsMessages } from '../../../core/i18n/messages/toolsMessages';
import { listBaptismalDays } from '../../../core/saints/baptismalNames';
import type { Gender } from '../../../core/saints/person';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { DateField } from './DateField';
import { GroupedList } from './GroupedList';
import { PersonRow } from './PersonRow';

export function BaptismalNameScreen() {
  const messages = useMessages(saintsMessages);
  const { title } = useMessages(toolsMessages).baptismalName;
  const language = useSetting('language');
  const [birthDate, setBirthDate] = useState<IsoDate | null>(null);
  const [gender, setGender] = useState<Gender | null>(null);
  const days = birthDate === null ? [] : listBaptismalDays(birthDate, gender);

  return (
    <Screen title={title} isScrollable={false}>
      <GroupedList
        header={
          <>
            <DateField icon="baby" label={messages.birthDate} date={birthDate} onChange={setBirthDate} />
            <SegmentedControl<Gender | null>
              label={messages.childGender}
              options={[
                { value: null, title: messages.anyGender },
                { value: 'male', title: messages.boy },
                { value: 'female', title: messages.girl },
              ]}
              value={gender}
              onChange={setGender}
              maxTextScale={1.2}
            />
          </>
        }
        groups={days.map(({ date, daysAfterBirth, persons }) => ({
          title: `${messages.formatDayAfterBirth(daysAfterBirth)} · ${formatDayAndMonth(date, language)}`,
          data: persons,
        }))}
        getKey={({ id }) => id}
        renderRow={(person) => <PersonRow person={person} />}
        emptyState={<EmptyState icon="water" {...messages.baptismalIntroduction} />}
      />
    </Screen>
  );
}
