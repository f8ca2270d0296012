import Svg, { Circle, Rect } from 'react-native-svg';
import { View, XStack, YStack } from 'tamagui';

import type { DayNumber } from '../../../core/date/dayNumber';
import { parseIsoDate } from '../../../core/date/isoDate';
import { formatIsoMonth, listMonthDates } from '../../../core/date/isoMonth';
import type { IsoMonth } from '../../../core/date/isoMonth';
import { dateMessages } from '../../../core/i18n/messages/dateMessages';
import { paschalionMessages } from '../../../core/i18n/messages/paschalionMessages';
import type { Paschalion, PaschalionPeriod } from '../../../core/paschalion/computePaschalion';
import { getPalette } from '../../../core/theme/palette';
import { AppText } from '../../components/AppText';
import { ColourSwatch } from '../../components/ColourSwatch';
import { LegendItem, LegendRow } from '../../components/Legend';
import { Card } from '../../components/surfaces';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { usePalette } from '../../theme/AccentProvider';

const MARK_COLOURS = { fast: 'violet', fastFree: 'green', feast: 'gold', pascha: 'red' } as const;
const MARKS = ['fast', 'fastFree', 'feast', 'pascha'] as const;
const ROW_HEIGHT = 18;
const BAR = { y: 4, height: 10, rx: 5 };
/** The longest month, with a day of margin on each side for a feast's circle. */
const COLUMN_COUNT = 33;

function formatColumnPercent(columnCount: number): string {
  return `${(100 * columnCount) / COLUMN_COUNT}%`;
}

function MonthStrip({ month, band }: { month: IsoMonth; band: Paschalion['band'] }) {
  const themeName = useSetting('theme');
  const { border, cardBackground } = usePalette();
  const firstDay = parseIsoDate(`${month}-01`);
  const lastDay = firstDay + listMonthDates(month).length - 1;
  const getFill = (mark: keyof typeof MARK_COLOURS) => getPalette(themeName, MARK_COLOURS[mark]).swatch;

  function renderBar(startDay: DayNumber, endDay: DayNumber, fill: string) {
    if (endDay < startDay) return null;
    return (
      <Rect
        key={startDay}
        {...BAR}
        x={formatColumnPercent(startDay - firstDay + 1)}
        width={formatColumnPercent(endDay - startDay + 1)}
        fill={fill}
      />
    );
  }

  function renderPeriods(periods: PaschalionPeriod[], fill: string) {
    return periods.map((period) =>
      renderBar(Math.max(period.firstDay, firstDay), Math.min(period.lastDay, lastDay), fill),
    );
  }

  return (
    <Svg width="100%" height={ROW_HEIGHT}>
      {renderBar(firstDay, lastDay, border)}
      {renderPeriods(band.fasts, getFill('fast'))}
      {renderPeriods(band.fastFreePeriods, getFill('fastFree'))}
      {band.feasts
        .filter(({ day }) => day >= firstDay && day <= lastDay)
        .map(({ id, day }) => (
          <Circle
            key={id}
            cx={formatColumnPercent(day - firstDay + 1.5)}
            cy={ROW_HEIGHT / 2}
            r={id === 'pascha' ? 8 : 5.5}
            fill={getFill(id === 'pascha' ? 'pascha' : 'feast')}
            stroke={cardBackground}
            strokeWidth={1.5}
          />
        ))}
    </Svg>
  );
}

/** The civil year as a band of fasts and feasts, folded into one strip for each month. */
export function YearBand({ paschalion: { year, band } }: { paschalion: Paschalion }) {
  const messages = useMessages(paschalionMessages);
  const { shortMonths } = useMessages(dateMessages);
  return (
    <Card borderRadius="$group" gap="$md">
      <YStack accessible role="img" aria-label={messages.bandLabel} gap="$xxs">
        {shortMonths.map((monthName, index) => (
          <XStack key={monthName} alignItems="center">
            <AppText
              variant="label"
              baseSize={11}
              maxScale={1.1}
              letterSpacing={0}
              width={34}
              color="$secondaryText"
            >
              {monthName}
            </AppText>
            <View flex={1}>
              <MonthStrip month={formatIsoMonth(year, index + 1)} band={band} />
            </View>
          </XStack>
        ))}
      </YStack>
      <LegendRow>
        {MARKS.map((mark) => (
          <LegendItem key={mark} title={messages.bandLegend[mark]}>
            <ColourSwatch colour={MARK_COLOURS[mark]} size={10} />
          </LegendItem>
        ))}
      </LegendRow>
    </Card>
  );
}
