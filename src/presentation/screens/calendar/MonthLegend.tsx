import { YStack } from 'tamagui';

import { FEAST_SIGN } from '../../../core/day/dayEntry';
import type { DaySummary } from '../../../core/day/daySummary';
import { formatFast } from '../../../core/i18n/formatFast';
import { calendarMessages } from '../../../core/i18n/messages/calendarMessages';
import { AppText } from '../../components/AppText';
import { FastIcon } from '../../components/FastIcon';
import { FeastSignIcon } from '../../components/FeastSignIcon';
import { LegendItem, LegendRow } from '../../components/Legend';
import { useNameDays } from '../../hooks/useNameDays';
import { useSetting } from '../../hooks/useSetting';
import { NameDayMark, SeveralOrdersMark } from './DayCell';

const MARKED_FASTS = ['strict', 'fast', 'fish', 'dairy'] as const;
const MARKED_RANKS = [
  { rank: 'polyeleos', symbol: '†' },
  { rank: 'vigil', symbol: '†)' },
  { rank: 'great', symbol: '(†)' },
] as const;

/** Explains the feast signs, and those of the other marks that `days` have. */
export function MonthLegend({ days }: { days: DaySummary[] }) {
  const language = useSetting('language');
  const edition = useSetting('edition');
  const nameDays = useNameDays(days.map(({ date }) => date));
  const messages = calendarMessages[language];
  const fasts = MARKED_FASTS.filter((fast) => days.some((day) => day.fast === fast));
  return (
    <YStack role="group" aria-label={messages.legend} gap="$xs" padding="$sm">
      <LegendRow>
        {fasts.map((fast) => (
          <LegendItem
            key={fast}
            title={
              edition === 'ro' ? formatFast(fast, edition, language).toLowerCase() : messages.fastMarks[fast]
            }
          >
            <FastIcon fast={fast} size={11} />
          </LegendItem>
        ))}
      </LegendRow>
      <LegendRow>
        {MARKED_RANKS.map(({ rank, symbol }) => (
          <LegendItem key={rank} title={messages.signs[rank]}>
            <FeastSignIcon
              feast={{ feastSign: FEAST_SIGN[rank], printedSign: { symbol, colour: 'red' } }}
              size={13}
            />
          </LegendItem>
        ))}
        {days.some((day) => day.hasOrders) && (
          <LegendItem title={messages.severalOrders}>
            <SeveralOrdersMark size={10} />
          </LegendItem>
        )}
        {nameDays.size > 0 && (
          <LegendItem title={messages.nameDay}>
            <NameDayMark size={10} />
          </LegendItem>
        )}
      </LegendRow>
      <AppText variant="caption" color="$secondaryText" textAlign="center">
        {messages.colourLegend}
      </AppText>
    </YStack>
  );
}
