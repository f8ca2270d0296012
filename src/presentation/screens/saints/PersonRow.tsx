import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'tamagui';

import type { IsoDate } from '../../../core/date/isoDate';
import { formatPersonName, summarizePerson } from '../../../core/saints/describePerson';
import type { Person } from '../../../core/saints/person';
import { AppText } from '../../components/AppText';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';

interface PersonRowProps {
  person: Person;
  /** Shown instead of the initial. */
  date?: IsoDate;
  isSelected?: boolean;
  /** Called instead of opening the person. */
  onSelect?: (person: Person) => void;
}

function InitialTile({ name }: { name: string }) {
  return (
    <View
      aria-hidden
      width="$touchTarget"
      height="$touchTarget"
      borderRadius="$control"
      backgroundColor="$accentTint"
      alignItems="center"
      justifyContent="center"
    >
      <AppText variant="feastTitle" color="$accent" maxScale={1}>
        {name.charAt(0)}
      </AppText>
    </View>
  );
}

export const PersonRow = memo(function PersonRow({ person, date, isSelected, onSelect }: PersonRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={date === undefined ? <InitialTile name={person.name} /> : <DateTile date={date} />}
      title={formatPersonName(person)}
      summary={summarizePerson(person)}
      isSelected={isSelected}
      onPress={() =>
        onSelect ? onSelect(person) : navigation.navigate('SaintDetail', { personId: person.id })
      }
    />
  );
});
