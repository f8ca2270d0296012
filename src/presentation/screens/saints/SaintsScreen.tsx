import { useState } from 'react';

import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import { toolsMessages } from '../../../core/i18n/messages/toolsMessages';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useMessages } from '../../hooks/useMessages';
import { DateSearch } from './DateSearch';
import { NameSearch } from './NameSearch';

export function SaintsScreen() {
  const messages = useMessages(saintsMessages);
  const { title } = useMessages(toolsMessages).saints;
  const [mode, setMode] = useState<'name' | 'date'>('name');
  const modeControl = (
    <SegmentedControl
      label={messages.searchMode}
      options={[
        { value: 'name', title: messages.byName },
        { value: 'date', title: messages.byDate },
      ]}
      value={mode}
      onChange={setMode}
    />
  );
  return (
    <Screen title={title} isScrollable={false}>
      {mode === 'name' ? <NameSearch header={modeControl} /> : <DateSearch header={modeControl} />}
    </Screen>
  );
}
