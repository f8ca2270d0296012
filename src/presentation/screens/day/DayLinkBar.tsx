import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack } from 'tamagui';

import type { IsoDate } from '../../../core/date/isoDate';
import type { DayId } from '../../../core/day/dayKey';
import { formatSectionTitle } from '../../../core/document/sectionHeading';
import { formatDayAndMonth } from '../../../core/i18n/formatDate';
import { dayMessages } from '../../../core/i18n/messages/dayMessages';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import type { useDayLinks } from './useDayLinks';
import { useTonightService } from './useTonightService';

interface DismissibleLinkProps {
  icon: string;
  title: string;
  onPress: () => void;
  onDismiss: () => void;
}

function DismissibleLink({ icon, title, onPress, onDismiss }: DismissibleLinkProps) {
  const { dismissLink } = useMessages(dayMessages);
  const { bottom } = useSafeAreaInsets();
  return (
    <XStack
      alignItems="center"
      paddingRight="$sm"
      paddingBottom={bottom}
      borderTopWidth={1}
      borderColor="$border"
      backgroundColor="$accentTint"
    >
      <Touchable
        role="link"
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="$md"
        paddingLeft="$lg"
        paddingVertical="$xs"
        onPress={onPress}
      >
        <Icon name={icon} size={15} color="accent" />
        <AppText variant="control" maxScale={1.2} flex={1}>
          {title}
        </AppText>
      </Touchable>
      <IconButton
        icon="times"
        label={dismissLink}
        borderWidth={0}
        backgroundColor="transparent"
        onPress={onDismiss}
      />
    </XStack>
  );
}

/** Below the text: the way back from a followed link, or else the link to tonight's service. */
export function DayLinkBar({ day, links }: { day: DayId; links: ReturnType<typeof useDayLinks> }) {
  const language = useSetting('language');
  const messages = dayMessages[language];
  const tonight = useTonightService(day);
  const [dismissedDate, setDismissedDate] = useState<IsoDate | null>(null);

  if (links.originDate) {
    return (
      <DismissibleLink
        icon="arrow-left"
        title={messages.formatReturn(formatDayAndMonth(links.originDate, language))}
        onPress={links.returnToOrigin}
        onDismiss={links.clearHistory}
      />
    );
  }
  if (!tonight || tonight.date === dismissedDate) return null;
  const serviceTitle = tonight.section
    ? formatSectionTitle(tonight.section, language)
    : messages.tomorrowService;
  return (
    <DismissibleLink
      icon="moon"
      title={`${messages.tonight}: ${serviceTitle}`}
      onPress={() => links.followLink(tonight.date, tonight.getTarget())}
      onDismiss={() => setDismissedDate(tonight.date)}
    />
  );
}
