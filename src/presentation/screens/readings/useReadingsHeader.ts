import { splitIsoDate } from '../../../core/date/isoDate';
import type { OrderedDay } from '../../../core/day/orders';
import { formatWeekdayAndDate } from '../../../core/i18n/formatDate';
import { commonMessages } from '../../../core/i18n/messages/commonMessages';
import { liturgyMessages } from '../../../core/i18n/messages/liturgyMessages';
import { readingsMessages } from '../../../core/i18n/messages/readingsMessages';
import { useSetting } from '../../hooks/useSetting';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';

/** The subtitle has the year when it is not the current one, and the order on a day that has several. */
export function useReadingsHeader({ edition, date, orderId }: OrderedDay): {
  title: string;
  subtitle: string;
} {
  const language = useSetting('language');
  const currentYear = splitIsoDate(useAppSelector(selectToday)).year;
  const { year } = splitIsoDate(date);
  const yearSuffix = year === currentYear ? '' : ` ${year}`;
  const orderSuffix = orderId
    ? ` · ${readingsMessages[language].formatOrder(liturgyMessages[edition].orderLetters[orderId])}`
    : '';
  return {
    title: commonMessages[language].tabs.Readings,
    subtitle: formatWeekdayAndDate(date, language) + yearSuffix + orderSuffix,
  };
}
