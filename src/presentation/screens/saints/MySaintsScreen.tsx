import { useNavigation } from '@react-navigation/native';

import { commonMessages } from '../../../core/i18n/messages/commonMessages';
import { mySaintsMessages } from '../../../core/i18n/messages/mySaintsMessages';
import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import { toolsMessages } from '../../../core/i18n/messages/toolsMessages';
import { formatPersonName } from '../../../core/saints/describePerson';
import { listUpcomingNameDays } from '../../../core/saints/myNameDays';
import type { UpcomingNameDay } from '../../../core/saints/myNameDays';
import { Button } from '../../components/Button';
import { DateTile } from '../../components/DateTile';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useMessages } from '../../hooks/useMessages';
import { selectToday } from '../../store/dateSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadMySaints, selectAreMySaintsLoaded, selectMySaints } from '../../store/mySaintsSlice';
import { GroupedList } from './GroupedList';
import { useFormatDaysUntil } from './useFormatDaysUntil';

function MySaintRow({ entry, memorial }: UpcomingNameDay) {
  const navigation = useNavigation();
  const relation = useMessages(mySaintsMessages).shortRelations[entry.relation];
  const { unknownSaint } = useMessages(saintsMessages);
  const formatDaysUntil = useFormatDaysUntil();
  const today = useAppSelector(selectToday);
  return (
    <ListRow
      leading={memorial ? <DateTile date={memorial.date} /> : <IconTile icon="question" />}
      caption={memorial ? `${relation} · ${formatDaysUntil(memorial.date)}` : relation}
      title={entry.personLabel}
      summary={memorial ? formatPersonName(memorial.person) : unknownSaint.title}
      isSelected={memorial?.date === today}
      onPress={() => navigation.navigate('MySaintForm', { entryId: entry.id })}
    />
  );
}

export function MySaintsScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const messages = useMessages(mySaintsMessages);
  const { retry } = useMessages(commonMessages);
  const { title } = useMessages(toolsMessages).mySaints;
  const isLoaded = useAppSelector(selectAreMySaintsLoaded);
  const nameDays = listUpcomingNameDays(useAppSelector(selectMySaints), useAppSelector(selectToday));
  const addButton = (
    <Button icon="plus" title={messages.addSaint} onPress={() => navigation.navigate('MySaintForm', {})} />
  );

  return (
    <Screen title={title} isScrollable={false} footer={nameDays.length > 0 ? addButton : undefined}>
      <GroupedList
        groups={[{ title: messages.upcomingNameDays, data: nameDays }]}
        getKey={({ entry }) => entry.id}
        renderRow={(nameDay) => <MySaintRow {...nameDay} />}
        emptyState={
          isLoaded ? (
            <EmptyState icon="heart" {...messages.empty}>
              {addButton}
            </EmptyState>
          ) : (
            <EmptyState icon="exclamation-triangle" title={messages.unreadable}>
              <Button title={retry} onPress={() => void dispatch(loadMySaints())} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
