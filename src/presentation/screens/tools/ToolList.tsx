import { useNavigation } from '@react-navigation/native';

import { commonMessages } from '../../../core/i18n/messages/commonMessages';
import { toolsMessages } from '../../../core/i18n/messages/toolsMessages';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { RussianTools } from './RussianTools';
import { SettingsRows } from './SettingsRows';
import type { ToolListProps } from './toolListProps';

export function ToolList(props: ToolListProps) {
  const messages = useMessages(toolsMessages);
  const { tabs } = useMessages(commonMessages);
  const navigation = useNavigation();
  const edition = useSetting('edition');
  return (
    <Screen title={tabs.Tools}>
      {edition === 'ru' ? (
        <RussianTools {...props} />
      ) : (
        <RowGroup>
          <ListRow
            icon="info"
            title={messages.russianOnlyTitle}
            summary={messages.russianOnlyDetail}
            onPress={() => props.onOpen('Region')}
          />
        </RowGroup>
      )}
      <RowGroup>
        <ListRow icon="moon" {...messages.bedside} onPress={() => navigation.navigate('Bedside')} />
      </RowGroup>
      <SettingsRows {...props} />
    </Screen>
  );
}
