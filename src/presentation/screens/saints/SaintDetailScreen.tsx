import { useNavigation } from '@react-navigation/native';

import { mySaintsMessages } from '../../../core/i18n/messages/mySaintsMessages';
import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import { describePerson, formatPersonName, getSanctityTitle } from '../../../core/saints/describePerson';
import { findPerson } from '../../../core/saints/loadPersons';
import { listNextMemorials } from '../../../core/saints/memorialDates';
import { SPACE } from '../../../core/theme/metrics';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeroCard } from '../../components/HeroCard';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useMessages } from '../../hooks/useMessages';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';
import { selectMySaints } from '../../store/mySaintsSlice';
import type { ScreenProps } from '../screenProps';
import { MemorialRow } from './MemorialRow';

export function SaintDetailScreen({ route: { params } }: ScreenProps<'SaintDetail'>) {
  const navigation = useNavigation();
  const minLineWidth = useWindowLayout().minPaneWidth - 4 * SPACE.gutter;
  const messages = useMessages(saintsMessages);
  const { addToMySaints, inMySaints, relations } = useMessages(mySaintsMessages);
  const today = useAppSelector(selectToday);
  const entries = useAppSelector(selectMySaints).filter(({ saintId }) => saintId === params.personId);
  const person = findPerson(params.personId);

  if (!person) {
    return (
      <Screen title={messages.detailTitle.male}>
        <EmptyState icon="question" {...messages.unknownSaint} />
      </Screen>
    );
  }

  return (
    <Screen
      title={messages.detailTitle[person.gender]}
      footer={
        <Button
          icon="heart"
          title={addToMySaints}
          onPress={() => navigation.navigate('MySaintForm', { saintId: person.id })}
        />
      }
    >
      <HeroCard>
        <AppText variant="label" color="$accent">
          {getSanctityTitle(person)}
        </AppText>
        <AppText variant="feastTitle" role="heading" minLineWidth={minLineWidth}>
          {formatPersonName(person)}
        </AppText>
        <AppText color="$secondaryText" minLineWidth={minLineWidth}>
          {describePerson(person)}
        </AppText>
      </HeroCard>
      {entries.length > 0 && (
        <RowGroup label={inMySaints}>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              icon="heart"
              title={entry.personLabel}
              summary={relations[entry.relation]}
              onPress={() => navigation.navigate('MySaintForm', { entryId: entry.id })}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup label={messages.memorials}>
        {listNextMemorials(person, today).map((memorial) => (
          <MemorialRow key={memorial.commemoration.id} memorial={memorial} />
        ))}
      </RowGroup>
    </Screen>
  );
}
