import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { mySaintsMessages } from '../../../core/i18n/messages/mySaintsMessages';
import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import { findPerson } from '../../../core/saints/loadPersons';
import { RELATIONS } from '../../../core/saints/mySaint';
import type { Person } from '../../../core/saints/person';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RadioGroup } from '../../components/RadioGroup';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { TextField } from '../../components/TextField';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useMessages } from '../../hooks/useMessages';
import type { ScreenProps } from '../screenProps';
import { NameSearch } from './NameSearch';
import { PersonRow } from './PersonRow';
import { useMySaintForm } from './useMySaintForm';

function DeleteButton({ personLabel, onDelete }: { personLabel: string; onDelete: () => void }) {
  const messages = useMessages(mySaintsMessages);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <IconButton icon="trash-alt" label={messages.deleteEntry} onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        {...messages.deleteDialog}
        isOpen={isDialogOpen}
        icon="trash-alt"
        message={messages.formatDeleteMessage(personLabel)}
        onCancel={() => setIsDialogOpen(false)}
        onConfirm={() => {
          setIsDialogOpen(false);
          onDelete();
        }}
      />
    </>
  );
}

function SaintRows({ saintId, onChange }: { saintId: string; onChange: () => void }) {
  const { patronSaint, changeSaint } = useMessages(mySaintsMessages);
  const { unknownSaint } = useMessages(saintsMessages);
  const person = findPerson(saintId);
  return (
    <RowGroup label={patronSaint}>
      {person ? (
        <PersonRow person={person} />
      ) : (
        <ListRow icon="question" title={unknownSaint.title} summary={unknownSaint.detail} />
      )}
      <ListRow icon="search" title={changeSaint} onPress={onChange} />
    </RowGroup>
  );
}

/** Adds or edits an entry of My saints. Without a saint it starts with the search. */
export function MySaintFormScreen({ route: { params } }: ScreenProps<'MySaintForm'>) {
  const messages = useMessages(mySaintsMessages);
  const { draft, ...form } = useMySaintForm(params);
  const [isChangingSaint, setIsChangingSaint] = useState(false);
  const closeSearch = () => setIsChangingSaint(false);
  const isNewEntry = params.entryId === undefined;
  useHardwareBack(useIsFocused() && isChangingSaint, closeSearch);

  function selectSaint(person: Person) {
    form.updateDraft({ saintId: person.id });
    closeSearch();
  }

  return (
    <>
      {isChangingSaint || draft.saintId === '' ? (
        <Screen
          title={messages.chooseSaint}
          isScrollable={false}
          onBack={isChangingSaint ? closeSearch : undefined}
        >
          <NameSearch onSelect={selectSaint} />
        </Screen>
      ) : (
        <Screen
          title={isNewEntry ? messages.newEntry : messages.editEntry}
          actions={
            !isNewEntry && (
              <DeleteButton personLabel={form.initialDraft.personLabel} onDelete={form.deleteEntry} />
            )
          }
          footer={<Button icon="check" title={messages.save} onPress={form.saveDraft} />}
        >
          <TextField
            label={messages.label}
            placeholder={messages.labelExample}
            value={draft.personLabel}
            error={form.error && messages.errors[form.error]}
            enterKeyHint="done"
            onChangeText={(personLabel) => form.updateDraft({ personLabel })}
          />
          <SectionLabel>{messages.relation}</SectionLabel>
          <RadioGroup
            label={messages.relation}
            options={RELATIONS.map((relation) => ({ value: relation, title: messages.relations[relation] }))}
            value={draft.relation}
            onChange={(relation) => form.updateDraft({ relation })}
          />
          <SaintRows saintId={draft.saintId} onChange={() => setIsChangingSaint(true)} />
        </Screen>
      )}
      <ConfirmDialog
        {...messages.discardDialog}
        isOpen={form.isDiscardPending}
        icon="pen"
        onCancel={form.cancelDiscard}
        onConfirm={form.confirmDiscard}
      />
    </>
  );
}
