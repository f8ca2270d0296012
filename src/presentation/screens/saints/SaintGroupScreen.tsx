import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import { toolsMessages } from '../../../core/i18n/messages/toolsMessages';
import { findPersons } from '../../../core/saints/loadPersons';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { HeroCard } from '../../components/HeroCard';
import { Screen } from '../../components/Screen';
import { useMessages } from '../../hooks/useMessages';
import type { ScreenProps } from '../screenProps';
import { GroupedList } from './GroupedList';
import { PersonRow } from './PersonRow';

/** The persons of one commemoration. */
export function SaintGroupScreen({ route: { params } }: ScreenProps<'SaintGroup'>) {
  const messages = useMessages(saintsMessages);
  const { title } = useMessages(toolsMessages).saints;
  return (
    <Screen title={title} isScrollable={false}>
      <GroupedList
        header={
          <HeroCard>
            <AppText variant="feastTitle" baseSize={18} numberOfLines={4}>
              {params.title}
            </AppText>
          </HeroCard>
        }
        groups={[{ title: messages.commemoratedTogether, data: findPersons(params.personIds) }]}
        getKey={({ id }) => id}
        renderRow={(person) => <PersonRow person={person} />}
        emptyState={<EmptyState icon="question" {...messages.unknownSaint} />}
      />
    </Screen>
  );
}
