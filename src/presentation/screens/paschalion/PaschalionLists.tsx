import type { DayNumber } from '../../../core/date/dayNumber';
import { getCivilDate, getJulianDate, getWeekday } from '../../../core/date/dayNumber';
import { formatMonthDay } from '../../../core/i18n/formatDate';
import { dateMessages } from '../../../core/i18n/messages/dateMessages';
import { fastSeasonMessages } from '../../../core/i18n/messages/fastSeasonMessages';
import { paschalionMessages } from '../../../core/i18n/messages/paschalionMessages';
import type { Paschalion, PaschalionDay, PaschalionPeriod } from '../../../core/paschalion/computePaschalion';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useSetting } from '../../hooks/useSetting';
import { useDayPressHandler } from './useDayPressHandler';

/** The year's feasts, fasts and memorial days. A row opens Day when its date is one that Day shows. */
export function PaschalionLists({ paschalion }: { paschalion: Paschalion }) {
  const language = useSetting('language');
  const getPressHandler = useDayPressHandler();
  const messages = paschalionMessages[language];
  const { formatDayCount, formatShortOldStyle, weekdays } = dateMessages[language];

  /** Names the year only when it differs from the Paschalion's. */
  function formatCivilDay(day: DayNumber): string {
    const civilDate = getCivilDate(day);
    const monthDay = formatMonthDay(civilDate, language);
    return civilDate.year === paschalion.year ? monthDay : `${monthDay} ${civilDate.year}`;
  }

  function renderDay({ id, day }: PaschalionDay<keyof typeof messages.dayNames>) {
    const oldStyleDate = formatShortOldStyle(formatMonthDay(getJulianDate(day), language));
    return (
      <ListRow
        key={id}
        leading={<DateTile date={getCivilDate(day)} />}
        title={messages.dayNames[id]}
        summary={`${weekdays[getWeekday(day)]} · ${oldStyleDate}`}
        onPress={getPressHandler(day)}
      />
    );
  }

  function renderPeriod(
    { id, firstDay, lastDay, dayCount }: PaschalionPeriod<keyof typeof fastSeasonMessages.ru>,
    icon: string,
  ) {
    const summary = `${formatCivilDay(firstDay)} — ${formatCivilDay(lastDay)} · ${formatDayCount(dayCount)}`;
    return (
      <ListRow
        key={id}
        icon={icon}
        title={fastSeasonMessages[language][id]}
        summary={summary}
        onPress={getPressHandler(firstDay)}
      />
    );
  }

  return (
    <>
      <RowGroup label={messages.movableFeasts}>{paschalion.movableFeasts.map(renderDay)}</RowGroup>
      <RowGroup label={messages.fasts}>
        {paschalion.fasts.map((period) => renderPeriod(period, 'leaf'))}
        {paschalion.oneDayFasts.map(renderDay)}
      </RowGroup>
      <RowGroup label={messages.fastFreePeriods}>
        {paschalion.fastFreePeriods.map((period) =>
          renderPeriod(period, period.id === 'cheesefareWeek' ? 'cheese' : 'utensils'),
        )}
      </RowGroup>
      <RowGroup label={messages.memorialDays}>{paschalion.memorialDays.map(renderDay)}</RowGroup>
    </>
  );
}
