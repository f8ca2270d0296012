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
const MAX_TILE_SCALE = 1.15;

export function DateTile({ date }: { date: IsoDate | MonthDay }) {
  const language = useSetting('language');
  const size = TILE_SIZE * Math.min(useInterfaceScale(), MAX_TILE_SCALE);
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
      <AppText
        variant="label"
        baseSize={11}
        maxScale={MAX_TILE_SCALE}
        letterSpacing={0.2}
        color="$rubricText"
        marginBottom={-3}
      >
        {dateMessages[language].shortMonths[month - 1]}
      </AppText>
      <AppText variant="title" baseSize={20} maxScale={MAX_TILE_SCALE}>
        {day}
      </AppText>
    </YStack>
  );
}
