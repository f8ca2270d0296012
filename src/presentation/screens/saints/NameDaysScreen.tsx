import { useDeferredValue, useMemo, useState } from 'react';
import { XStack, YStack } from 'tamagui';

import { getOldStyleDate, splitIsoDate } from '../../../core/date/isoDate';
import type { IsoDate } from '../../../core/date/isoDate';
import { getIsoMonth } from '../../../core/date/isoMonth';
import { formatDayAndMonth, formatMonthAndYear } from '../../../core/i18n/formatDate';
import { dateMessages } from '../../../core/i18n/messages/dateMessages';
import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import { toolsMessages } from '../../../core/i18n/messages/toolsMessages';
import { findNameDayAfterBirthday, findNameDays, suggestNames } from '../../../core/saints/nameDays';
import type { NameDay } from '../../../core/saints/nameDays';
import { groupByKey } from '../../../core/utils/groupByKey';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { HeroCard } from '../../components/HeroCard';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';
import { DateField } from './DateField';
import { GroupedList } from './GroupedList';
import { NameField } from './NameField';
import { PersonRow } from './PersonRow';
import { SubstitutionNotice } from './SubstitutionNotice';

function NameDayCard({ nameDay: { date, persons } }: { nameDay: NameDay }) {
  const messages = useMessages(saintsMessages);
  const { formatOldStyle } = useMessages(dateMessages);
  const language = useSetting('language');
  return (
    <HeroCard
      role="region"
      aria-label={messages.nameDayAfterBirthday}
      paddingHorizontal={0}
      paddingBottom="$xs"
      gap={0}
    >
      <YStack paddingHorizontal="$gutter" paddingBottom="$xs" gap="$xs">
        <AppText variant="label" color="$accent">
          {messages.nameDayAfterBirthday}
        </AppText>
        <AppText variant="feastTitle">{formatDayAndMonth(date, language)}</AppText>
        <AppText variant="summary" color="$secondaryText">
          {formatOldStyle(formatDayAndMonth(getOldStyleDate(date), language))}
        </AppText>
      </YStack>
      {persons.map((person) => (
        <PersonRow key={person.id} person={person} />
      ))}
    </HeroCard>
  );
}

/** What to do while `query` is not a known name. */
function NamePrompt({ query, onSelect }: { query: string; onSelect: (name: string) => void }) {
  const messages = useMessages(saintsMessages);
  if (query === '') return <EmptyState icon="calendar-check" {...messages.nameDaysIntroduction} />;

  const names = suggestNames(query);
  if (names.length === 0) return <EmptyState icon="search" {...messages.unknownName} />;
  return (
    <YStack gap="$sm">
      <SectionLabel>{messages.nameSuggestions}</SectionLabel>
      <XStack flexWrap="wrap" gap="$sm">
        {names.map((name) => (
          <Chip key={name} title={name} onPress={() => onSelect(name)} />
        ))}
      </XStack>
    </YStack>
  );
}

export function NameDaysScreen() {
  const messages = useMessages(saintsMessages);
  const { title } = useMessages(toolsMessages).nameDays;
  const language = useSetting('language');
  const { year } = splitIsoDate(useAppSelector(selectToday));
  const [text, setText] = useState('');
  const [birthDate, setBirthDate] = useState<IsoDate | null>(null);

  const query = useDeferredValue(text.trim());
  const { nameDays, substitutions } = useMemo(() => findNameDays(query, year), [query, year]);
  const highlightedNameDay = birthDate === null ? null : findNameDayAfterBirthday(nameDays, birthDate);
  const rows = nameDays.flatMap(({ date, persons }) => persons.map((person) => ({ date, person })));
  const groups = [...groupByKey(rows, ({ date }) => getIsoMonth(date))].map(([month, data]) => ({
    title: formatMonthAndYear(month, language),
    data,
  }));

  return (
    <Screen title={title} isScrollable={false}>
      <GroupedList
        header={
          <>
            <NameField
              label={messages.name}
              placeholder={messages.nameExample}
              value={text}
              onChangeText={setText}
            />
            <SubstitutionNotice substitutions={substitutions} />
            {nameDays.length > 0 && (
              <DateField
                icon="birthday-cake"
                label={messages.birthday}
                date={birthDate}
                summary={birthDate === null ? messages.birthdayHint : undefined}
                onChange={setBirthDate}
                onClear={() => setBirthDate(null)}
              />
            )}
            {highlightedNameDay && <NameDayCard nameDay={highlightedNameDay} />}
          </>
        }
        groups={groups}
        getKey={({ date, person }) => `${date} ${person.id}`}
        renderRow={(row) => <PersonRow {...row} isSelected={row.date === highlightedNameDay?.date} />}
        emptyState={<NamePrompt query={query} onSelect={setText} />}
      />
    </Screen>
  );
}
