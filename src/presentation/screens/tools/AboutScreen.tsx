import { YStack } from 'tamagui';

import { aboutMessages } from '../../../core/i18n/messages/aboutMessages';
import { commonMessages } from '../../../core/i18n/messages/commonMessages';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useDependencies } from '../../hooks/useDependencies';
import { useMessages } from '../../hooks/useMessages';

export function AboutScreen() {
  const messages = useMessages(aboutMessages);
  const { appName } = useMessages(commonMessages);
  const { appVersion } = useDependencies();
  return (
    <Screen title={messages.title}>
      <YStack alignItems="center" paddingVertical="$sm">
        <AppLogo size={80} />
        <AppText variant="feastTitle" baseSize={26} marginTop="$md">
          {appName}
        </AppText>
        <AppText variant="summary" color="$secondaryText">
          {messages.formatVersion(appVersion)}
        </AppText>
      </YStack>
      <RowGroup>
        <ListRow icon="feather-alt" {...messages.independent} />
        <ListRow icon="hand-holding-heart" {...messages.free} />
        <ListRow icon="shield-alt" {...messages.privacy} />
      </RowGroup>
      <RowGroup label={messages.summary}>
        {messages.sources.map((source) => (
          <ListRow key={source.title} {...source} />
        ))}
      </RowGroup>
    </Screen>
  );
}
