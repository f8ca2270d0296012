import { useDeferredValue, useMemo, useState } from 'react';

import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import { listCommemoratedPersons } from '../../../core/saints/commemoratedPersons';
import { findPrincipalMemorialDate } from '../../../core/saints/memorialDates';
import type { Person } from '../../../core/saints/person';
import { searchSaints } from '../../../core/saints/searchSaints';
import { EmptyState } from '../../components/EmptyState';
import { useMessages } from '../../hooks/useMessages';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';
import { GroupedList } from './GroupedList';
import { NameField } from './NameField';
import { PersonRow } from './PersonRow';
import { SubstitutionNotice } from './SubstitutionNotice';

interface NameSearchProps {
  /** Called instead of opening a person. */
  onSelect?: (person: Person) => void;
}

/** Searches as the user types. Before that it lists today's saints. */
export function NameSearch({ onSelect }: NameSearchProps) {
  const messages = useMessages(saintsMessages);
  const today = useAppSelector(selectToday);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const result = useMemo(() => (query === '' ? null : searchSaints(query)), [query]);
  const group = result
    ? { title: messages.formatResultCount(result.persons.length), data: result.persons }
    : { title: messages.commemoratedToday, data: listCommemoratedPersons(today) };

  return (
    <GroupedList
      header={
        <>
          <NameField
            label={messages.saintName}
            placeholder={messages.saintNameExample}
            value={text}
            onChangeText={setText}
          />
          {result && <SubstitutionNotice substitutions={result.substitutions} />}
        </>
      }
      groups={[group]}
      getKey={({ id }) => id}
      renderRow={(person) => (
        <PersonRow
          person={person}
          date={result ? findPrincipalMemorialDate(person, today) : undefined}
          onSelect={onSelect}
        />
      )}
      emptyState={result && <EmptyState icon="search" {...messages.noResults} />}
    />
  );
}
