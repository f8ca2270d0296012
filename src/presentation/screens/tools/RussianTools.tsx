import { XStack } from 'tamagui';

import { formatDayAndMonth } from '../../../core/i18n/formatDate';
import { toolsMessages } from '../../../core/i18n/messages/toolsMessages';
import { getNextPascha } from '../../../core/paschalion/getNextPascha';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { getSelectableSurface } from '../../components/surfaces';
import { Touchable } from '../../components/Touchable';
import { useSetting } from '../../hooks/useSetting';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';
import { useMySaintsSummary } from '../saints/useMySaintsSummary';
import { getToolLink } from './toolListProps';
import type { ToolListProps } from './toolListProps';

interface ToolTileProps {
  icon: string;
  title: string;
  summary: string;
  isSelected: boolean;
  onPress: () => void;
}

function ToolTile({ icon, title, summary, isSelected, onPress }: ToolTileProps) {
  return (
    <Touchable
      flexGrow={1}
      flexBasis={0}
      borderRadius="$card"
      {...getSelectableSurface(isSelected, 16, 16)}
      isSelected={isSelected}
      onPress={onPress}
    >
      <IconTile icon={icon} isOnTint={isSelected} />
      <AppText variant="button" baseSize={17} maxScale={1.2} marginTop="$sm">
        {title}
      </AppText>
      <AppText variant="summary" color="$secondaryText">
        {summary}
      </AppText>
    </Touchable>
  );
}

/** The tools that only the Russian edition has. */
export function RussianTools(props: ToolListProps) {
  const language = useSetting('language');
  const today = useAppSelector(selectToday);
  const messages = toolsMessages[language];
  const mySaintsSummary = useMySaintsSummary() ?? messages.mySaints.summary;
  const paschaDate = formatDayAndMonth(getNextPascha(today), language).replace(' ', '\u00a0');
  return (
    <>
      <XStack gap={10}>
        <ToolTile icon="search" {...messages.saints} {...getToolLink(props, 'Saints')} />
        <ToolTile
          icon="sun"
          title={messages.paschalion}
          summary={messages.formatNextPascha(paschaDate)}
          {...getToolLink(props, 'Paschalion')}
        />
      </XStack>
      <RowGroup>
        <ListRow
          icon="heart"
          title={messages.mySaints.title}
          summary={mySaintsSummary}
          {...getToolLink(props, 'MySaints')}
        />
        <ListRow icon="calendar-check" {...messages.nameDays} {...getToolLink(props, 'NameDays')} />
        <ListRow icon="water" {...messages.baptismalName} {...getToolLink(props, 'BaptismalName')} />
      </RowGroup>
    </>
  );
}
