import { memo, useDeferredValue } from 'react';

import type { IsoDate } from '../../../core/date/isoDate';
import type { DaySummary } from '../../../core/day/daySummary';
import { formatWeekday } from '../../../core/i18n/formatDate';
import { calendarMessages } from '../../../core/i18n/messages/calendarMessages';
import { isListedFeast } from '../../../core/month/monthFeasts';
import { DateTile } from '../../components/DateTile';
import { FeastSignIcon } from '../../components/FeastSignIcon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useSetting } from '../../hooks/useSetting';

interface MonthFeastListProps {
  days: DaySummary[];
  onDayPress: (date: IsoDate) => void;
}

const NO_DAYS: DaySummary[] = [];

const FeastRows = memo(function FeastRows({ days, onDayPress }: MonthFeastListProps) {
  const language = useSetting('language');
  const edition = useSetting('edition');
  const feasts = days.filter((day) => isListedFeast(day, edition));
  if (feasts.length === 0) return null;
  return (
    <RowGroup label={calendarMessages[language].feasts}>
      {feasts.map((day) => (
        <ListRow
          key={day.date}
          leading={<DateTile date={day.date} />}
          title={day.shortTitle ?? day.feastTitle}
          summary={`${formatWeekday(day.date, language)} · ${day.serviceRank}`}
          trailing={<FeastSignIcon feast={day} />}
          onPress={() => onDayPress(day.date)}
        />
      ))}
    </RowGroup>
  );
});

/** Renders after the grid has appeared, so that it delays neither opening the calendar nor a change of month. */
export function MonthFeastList({ days, onDayPress }: MonthFeastListProps) {
  return <FeastRows days={useDeferredValue(days, NO_DAYS)} onDayPress={onDayPress} />;
}
