import { Fragment, useEffect } from 'react';

import { regionMessages } from '../../../core/i18n/messages/regionMessages';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useMessages } from '../../hooks/useMessages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectServerStatus } from '../../store/serverSlice';
import { checkServers } from '../../store/settingsThunks';
import { REGION_SETTING_KEYS, RegionChoice } from './RegionChoice';

function ServerStatusBanner() {
  const messages = useMessages(regionMessages);
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectServerStatus);
  useEffect(() => void dispatch(checkServers()), [dispatch]);

  if (status === 'unknown') return <Banner icon="hourglass-half" title={messages.checking} />;
  const checkButton = (
    <IconButton icon="redo" label={messages.checkAgain} onPress={() => void dispatch(checkServers())} />
  );
  if (status === 'unreachable') {
    return (
      <Banner
        isError
        icon="unlink"
        title={messages.unreachable}
        detail={messages.unreachableDetail}
        trailing={checkButton}
      />
    );
  }
  return (
    <Banner
      icon="signal"
      title={messages.formatAnswering(messages.servers[status].title)}
      trailing={checkButton}
    />
  );
}

export function RegionScreen() {
  const messages = useMessages(regionMessages);
  return (
    <Screen title={messages.title}>
      {REGION_SETTING_KEYS.map((settingKey) => (
        <Fragment key={settingKey}>
          <SectionLabel>{messages[settingKey]}</SectionLabel>
          {settingKey === 'server' && <ServerStatusBanner />}
          <RegionChoice settingKey={settingKey} />
        </Fragment>
      ))}
    </Screen>
  );
}
