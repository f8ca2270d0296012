import { useState } from 'react';
import { View } from 'tamagui';

import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import { toolsMessages } from '../../../core/i18n/messages/toolsMessages';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { useMessages } from '../../hooks/useMessages';
import { DateSearch } from './DateSearch';
import { NameSearch } from './NameSearch';

export function SaintsScreen() {
  const { byName, byDate } = useMessages(saintsMessages);
  const { title } = useMessages(toolsMessages).saints;
  const [isDateSearch, setIsDateSearch] = useState(false);
  return (
    <Screen
      title={title}
      isScrollable={false}
      // In the header, the switch leaves room for results above the keyboard.
      actions={<Chip title={isDateSearch ? byName : byDate} onPress={() => setIsDateSearch(!isDateSearch)} />}
    >
      {/* It stays mounted to retain the typed name. */}
      <View flex={1} display={isDateSearch ? 'none' : 'flex'}>
        <NameSearch />
      </View>
      {isDateSearch && <DateSearch />}
    </Screen>
  );
}
