import { YStack } from 'tamagui';

import type { MonthDay } from '../../core/date/dayNumber';
import { splitIsoDate } from '../../core/date/isoDate';
import type { IsoDate } from '../../core/date/isoDate';
import { formatMonthDay } from '../../core/i18n/formatDate';
import { dateMessages } from '../../core/i18n/messages/dateMessages';
import { useInterfaceScale } from '../hooks/useInterfaceScale';
import { useSetting } from '../hooks/useSetting';
import { AppText } from './AppText';

const TILE_SIZE = 48;

export function DateTile({ date }: { date: IsoDate | MonthDay }) {
  const language = useSetting('language');
  const size = TILE_SIZE * useInterfaceScale();
  const { month, day } = typeof date === 'string' ? splitIsoDate(date) : date;
  return (
    <YStack
      role="img"
      aria-label={formatMonthDay({ month, day }, language)}
      width={size}
      minHeight={size}
      alignItems="center"
      justifyContent="center"
      backgroundColor="$pageBackground"
      borderColor="$border"
      borderWidth={1}
      borderRadius="$tile"
    >
      <AppText variant="label" baseSize={11} letterSpacing={0.2} color="$rubricText" marginBottom={-3}>
        {dateMessages[language].shortMonths[month - 1]}
      </AppText>
      <AppText variant="title" baseSize={20}>
        {day}
      </AppText>
    </YStack>
  );
}
