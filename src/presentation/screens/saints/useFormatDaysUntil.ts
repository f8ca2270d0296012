import { parseIsoDate } from '../../../core/date/isoDate';
import type { IsoDate } from '../../../core/date/isoDate';
import { mySaintsMessages } from '../../../core/i18n/messages/mySaintsMessages';
import { useMessages } from '../../hooks/useMessages';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';

/** Returns a function that says how soon a date is: «сегодня», «через 12 дней». */
export function useFormatDaysUntil(): (date: IsoDate) => string {
  const { formatDaysUntil } = useMessages(mySaintsMessages);
  const today = useAppSelector(selectToday);
  return (date) => formatDaysUntil(parseIsoDate(date) - parseIsoDate(today));
}
