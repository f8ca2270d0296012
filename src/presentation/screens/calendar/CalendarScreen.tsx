import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack, YStack } from 'tamagui';

import { isDateInRange } from '../../../core/date/dateRange';
import { getIsoMonth } from '../../../core/date/isoMonth';
import type { DaySummary } from '../../../core/day/daySummary';
import { formatFullDate } from '../../../core/i18n/formatDate';
import { calendarMessages } from '../../../core/i18n/messages/calendarMessages';
import { SPACE } from '../../../core/theme/metrics';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/surfaces';
import { useEditionRange } from '../../hooks/useEditionRange';
import { useMessages } from '../../hooks/useMessages';
import { useMonthSummaries } from '../../hooks/useMonthSummaries';
import { useOpenDay } from '../../hooks/useOpenDay';
import { useSetting } from '../../hooks/useSetting';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';
import { MIN_TITLED_CELL_WIDTH } from './DayCell';
import { MonthFeastList } from './MonthFeastList';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthLegend } from './MonthLegend';
import { useVisibleMonth } from './useVisibleMonth';

/** Below this width the grid extends into the gutters, so that its seven cells stay 44 dp wide. */
const MIN_GUTTERED_WIDTH = 364;
/** The screen's gutters and the card's padding and border. */
const GRID_INSETS = 54;
const MAX_FEAST_PANE_WIDTH = 390;
const SCROLL_CONTENT_STYLE = { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xl };

function OutsideEditionBanner({ days }: { days: DaySummary[] }) {
  const language = useSetting('language');
  const range = useEditionRange();
  if (days.every(({ date }) => isDateInRange(date, range))) return null;
  const { formatOutsideEdition, outsideEditionDetail } = calendarMessages[language];
  const title = formatOutsideEdition(
    formatFullDate(range.firstDate, language),
    formatFullDate(range.lastDate, language),
  );
  return <Banner icon="info-circle" title={title} detail={outsideEditionDetail} />;
}

export function CalendarScreen() {
  const messages = useMessages(calendarMessages);
  const insets = useSafeAreaInsets();
  const { contentWidth, hasDetailPane } = useWindowLayout();
  const currentMonth = getIsoMonth(useAppSelector(selectToday));
  const visibleMonth = useVisibleMonth();
  const days = useMonthSummaries(visibleMonth.month);
  const openDay = useOpenDay();
  const isNarrow = contentWidth < MIN_GUTTERED_WIDTH;
  const feastPaneWidth = hasDetailPane
    ? Math.min(MAX_FEAST_PANE_WIDTH, contentWidth - MIN_GUTTERED_WIDTH)
    : 0;
  const hasTitles = (contentWidth - feastPaneWidth - GRID_INSETS) / 7 >= MIN_TITLED_CELL_WIDTH;
  const feastList = <MonthFeastList days={days} onDayPress={openDay} />;
  return (
    <XStack
      flex={1}
      paddingTop={insets.top + SPACE.md}
      paddingBottom={insets.bottom}
      paddingLeft={insets.left}
      paddingRight={insets.right}
    >
      <YStack flex={1} flexBasis={0}>
        <View paddingHorizontal="$gutter" paddingBottom="$md">
          <MonthHeader visibleMonth={visibleMonth} isCompact={isNarrow} />
        </View>
        <ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>
          <OutsideEditionBanner days={days} />
          <Card
            paddingVertical="$sm"
            paddingHorizontal={isNarrow ? 3 : 10}
            marginHorizontal={isNarrow ? SPACE.xxs - SPACE.gutter : 0}
          >
            <MonthGrid
              days={days}
              hasTitles={hasTitles}
              onDayPress={openDay}
              onMonthStep={visibleMonth.stepMonth}
            />
            <MonthLegend days={days} />
          </Card>
          {visibleMonth.month !== currentMonth && (
            <Button
              variant="secondary"
              icon="calendar-day"
              title={messages.showToday}
              onPress={() => visibleMonth.setMonth(currentMonth)}
            />
          )}
          {!hasDetailPane && feastList}
        </ScrollView>
      </YStack>
      {hasDetailPane && (
        <View width={feastPaneWidth}>
          <ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>{feastList}</ScrollView>
        </View>
      )}
    </XStack>
  );
}
